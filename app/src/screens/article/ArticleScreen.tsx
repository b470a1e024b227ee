import type { Article } from '@crypto-news/core/api/articles';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/Empty';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { ArticleActions } from './ArticleActions';
import { ArticleBody } from './ArticleBody';
import { useArticle } from './useArticle';

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>) {
  const { articleId } = route.params;
  const { t } = useTranslation('article');
  const { article: found, query } = useArticle(articleId);

  // What is being read stays on screen, even if its last copy goes with its bookmark.
  const [shown, setShown] = useState<Article>();
  if (found && found !== shown) setShown(found);
  const article = found ?? (shown?.id === articleId ? shown : undefined);

  if (article) {
    return (
      <Screen title={t('title')} footer={<ArticleActions article={article} />}>
        <ArticleBody article={article} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      {query.isPending && <Skeleton count={1} />}
      {query.isError && <ErrorState onRetry={query.refetch} isRetrying={query.isFetching} />}
      {query.isSuccess && (
        <Empty
          icon={FileX}
          title={t('gone.title')}
          message={t('gone.message')}
          action={{
            label: t('toFeed'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
          }}
        />
      )}
    </Screen>
  );
}
