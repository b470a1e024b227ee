import { i18n } from '../../i18n/i18n';
import { Screen } from '../../components/Screen';

export const MarketsScreen = () => <Screen title={i18n.t('tabs.markets')}>{null}</Screen>;
