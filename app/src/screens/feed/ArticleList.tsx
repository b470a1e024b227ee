import type { Article } from '@crypto-news/core/api/articles';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { KEYBOARD_DISMISS_MODE } from '../../components/keyboard';
import { Skeleton } from '../../components/Skeleton';
import { space } from '../../theme/metrics';
import { ArticleCard } from './ArticleCard';
import { ListEnd } from './ListEnd';
import type { ArticlePages } from './useArticlePages';

interface Props {
  pages: ArticlePages;
  /** Shown when the server has no article for this list. */
  empty: ReactElement | null;
  header?: ReactElement | null;
}

const keyOf = ({ id }: Article) => id;
const renderRow = ({ item }: { item: Article }) => <ArticleCard article={item} />;
const Gap = () => <View style={styles.gap} />;

function standIn({ pages, empty }: Props) {
  if (pages.status === 'ready') return empty;
  if (pages.status === 'loading') return <Skeleton count={5} />;
  return <ErrorState onRetry={pages.refresh} isRetrying={pages.isRefreshing} />;
}

/** All that a FlashList of articles needs but its rows: the four states, paging and refresh. */
export const pagingProps = (props: Props) => ({
  ListHeaderComponent: props.header,
  ListEmptyComponent: standIn(props),
  ListFooterComponent: <ListEnd pages={props.pages} />,
  ItemSeparatorComponent: Gap,
  onEndReached: props.pages.loadMore,
  onEndReachedThreshold: 2,
  refreshing: props.pages.isRefreshing,
  onRefresh: props.pages.refresh,
  contentContainerStyle: styles.content,
});

export function ArticleList(props: Props) {
  return (
    <FlashList
      {...pagingProps(props)}
      data={props.pages.articles}
      keyExtractor={keyOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
    />
  );
}

/** The list would otherwise hold its first row in place, and hide what is put above it. */
const UNANCHORED = { disabled: true };

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  gap: { height: space.md },
});
