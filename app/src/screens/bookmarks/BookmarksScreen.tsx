import { i18n } from '../../i18n/i18n';
import { Screen } from '../../components/Screen';

export const BookmarksScreen = () => <Screen title={i18n.t('menu.bookmarks')}>{null}</Screen>;
