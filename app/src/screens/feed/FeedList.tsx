import type { Article, CategoryId } from '@crypto-news/core/api/articles';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdRows } from '../../ads/useAdRows';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { ArticleCard } from './ArticleCard';
import { pagingProps } from './ArticleList';
import type { ArticlePages } from './useArticlePages';

interface Props {
  pages: ArticlePages;
  category: CategoryId | null;
  onOpenSettings: () => void;
}

const renderArticle = (article: Article) => <ArticleCard article={article} />;

export function FeedList({ pages, category, onOpenSettings }: Props) {
  const { t } = useTranslation('feed');
  const { articles, hasMore } = pages;
  const rows = useAdRows({ articles, hasMore, category, renderArticle });
  useScrollToTop(rows.ref);

  // The list holds its visible rows in place, which would hide new articles above the old top.
  const newestId = articles[0]?.id;
  const lastNewestId = useRef(newestId);
  const revealNewest = useEffectEvent(() => {
    const list = rows.ref.current;
    const oldTop = rows.data.findIndex(
      (row) => row.kind === 'article' && row.article.id === lastNewestId.current,
    );
    if (oldTop >= 0 && list && list.getFirstVisibleIndex() > oldTop) return;
    list?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  });
  useEffect(() => {
    if (lastNewestId.current && lastNewestId.current !== newestId) revealNewest();
    lastNewestId.current = newestId;
  }, [newestId]);

  const empty = (
    <Empty
      icon={Newspaper}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: onOpenSettings }}
    >
      <Button
        variant="quiet"
        label={t('empty.refresh')}
        isBusy={pages.isRefreshing}
        onPress={pages.refresh}
      />
    </Empty>
  );
  return <FlashList testID="feed" {...pagingProps({ pages, empty })} {...rows} />;
}
