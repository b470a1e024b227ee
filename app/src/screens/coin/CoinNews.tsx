import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { ArticleCard } from '../feed/ArticleCard';
import { ListEnd } from '../feed/ListEnd';
import { useArticlePages } from '../feed/useArticlePages';
import { useReaderFilter } from '../feed/useReaderFilter';

export function CoinNews({ coinId }: { coinId: string }) {
  const { t } = useTranslation('coin');
  const query = { coin: coinId, ...useReaderFilter() };
  const pages = useArticlePages('/articles', query, { isSaved: true });

  if (pages.status === 'loading') return <Skeleton />;
  if (pages.status === 'failed') {
    return (
      <ErrorState
        title={t('news.failed')}
        onRetry={pages.refresh}
        isRetrying={pages.isRefreshing}
      />
    );
  }
  if (pages.articles.length === 0) {
    return <Empty icon={Newspaper} title={t('news.none')} message={t('news.empty')} />;
  }
  return (
    <>
      {pages.isBehind && (
        <Text variant="caption" tone="warning">
          {t('news.saved')}
        </Text>
      )}
      {pages.articles.map((article) => (
        <ArticleCard key={article.id} article={article} />
      ))}
      {pages.hasMore && !pages.hasMoreFailed ? (
        <Button variant="quiet" label={t('news.more')} onPress={pages.loadMore} />
      ) : (
        <ListEnd pages={pages} />
      )}
    </>
  );
}
