import { i18n } from '../../i18n/i18n';
import { Screen } from '../../components/Screen';

export const AlertsScreen = () => <Screen title={i18n.t('tabs.alerts')}>{null}</Screen>;
