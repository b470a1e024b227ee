import { i18n } from '../../i18n/i18n';
import { Screen } from '../../components/Screen';

export const SettingsScreen = () => <Screen title={i18n.t('menu.settings')}>{null}</Screen>;
