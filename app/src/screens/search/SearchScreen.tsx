import { i18n } from '../../i18n/i18n';
import { Screen } from '../../components/Screen';

export const SearchScreen = () => <Screen title={i18n.t('menu.search')}>{null}</Screen>;
