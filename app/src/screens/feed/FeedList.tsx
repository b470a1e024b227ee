import type { Article, CategoryId } from '@crypto-news/core/api/articles';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Newspaper from 'lucide-react-native/icons/newspaper';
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
