import type { Article } from '@crypto-news/core/api/articles';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast';
import { openLink, shareLink } from '../../platform/articleLinks';
import { reportError } from '../../platform/crashReporter';
import { addBookmark, useBookmark } from '../../state/bookmarks';
import { space } from '../../theme/metrics';
import { removeBookmark } from '../bookmarks/removeBookmark';

export function ArticleActions({ article }: { article: Article }) {
  const { t } = useTranslation('article');
  const bookmark = useBookmark(article.id);

  const failed = (activity: 'open' | 'share') => (error: unknown) => {
    reportError(error, `trying to ${activity} an article`);
    showToast(t(`failed.${activity}`));
  };
  async function share() {
    if ((await shareLink(article)) === 'copied') showToast(t('copied'));
  }
  async function toggleBookmark() {
    if (bookmark) await removeBookmark(bookmark);
    else if (await addBookmark(article)) showToast(t('bookmarks.added'));
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('readFull')}
        icon={ExternalLink}
        onPress={() => openLink(article.url).catch(failed('open'))}
        style={styles.main}
      />
      <IconButton
        isInset
        icon={Bookmark}
        isFilled={bookmark !== undefined}
        tone={bookmark ? 'link' : 'text'}
        label={t(bookmark ? 'bookmarks.remove' : 'bookmarks.add')}
        onPress={toggleBookmark}
      />
      <IconButton
        isInset
        icon={Share2}
        tone="text"
        label={t('share')}
        onPress={() => share().catch(failed('share'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1, paddingHorizontal: space.md },
});
