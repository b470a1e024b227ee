import { FlashList } from '@shopify/flash-list';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Empty } from '../../components/Empty';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { bookmarkRecords, useBookmarks } from '../../state/bookmarks';
import { space } from '../../theme/metrics';
import { BookmarkRow } from './BookmarkRow';

export function BookmarksScreen({ navigation }: ScreenProps<'Bookmarks'>) {
  const { t } = useTranslation(['article', 'common', 'notifications']);
  const bookmarks = useBookmarks();
  const status = bookmarkRecords.useStatus();
  const title = t('common:menu.bookmarks');

  if (bookmarks.length > 0) {
    return (
      <Screen title={title} caption={t('bookmarks.swipe')} isScrollable={false}>
        <FlashList
          data={bookmarks}
          keyExtractor={({ id }) => id}
          // Keyed, or a reused row would come back swiped open.
          renderItem={({ item }) => <BookmarkRow key={item.id} bookmark={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {status === 'loading' && <Skeleton />}
      {status === 'failed' && (
        <ErrorState
          message={t('notifications:storage.loadFailed.message')}
          onRetry={bookmarkRecords.load}
        />
      )}
      {status === 'ready' && (
        <Empty
          icon={BookmarkIcon}
          title={t('bookmarks.empty.title')}
          message={t('bookmarks.empty.message')}
          action={{
            label: t('toFeed'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg } });
