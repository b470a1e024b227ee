import { i18n } from '../../i18n/i18n';
import { Screen } from '../../components/Screen';

export const CoinScreen = () => <Screen title={i18n.t('appName')}>{null}</Screen>;
