import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n/i18n';
import { bookmarkRecords, type Bookmark } from '../../state/bookmarks';

/** Offers to undo it, since the bookmark may hold the article's last copy. */
export async function removeBookmark(bookmark: Bookmark): Promise<boolean> {
  const isRemoved = await bookmarkRecords.remove(bookmark.id);
  if (isRemoved) {
    showToast(i18n.t('article:bookmarks.removed'), {
      label: i18n.t('undo'),
      onPress: () => void bookmarkRecords.save(bookmark),
    });
  }
  return isRemoved;
}
