import { articlePageSchema, type Article, type ArticlePage } from '@crypto-news/core/api/articles';
import { MINUTE } from '@crypto-news/core/time';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { reportUnlessOffline } from '../../api/errors';
import type { RequestOptions } from '../../api/http';
import { queryClient } from '../../api/queryClient';
import { request } from '../../api/request';
import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n/i18n';
import { readSavedArticles, saveArticles } from './savedArticles';

const FRESH_FOR = 5 * MINUTE;

interface Options {
  isEnabled?: boolean;
  /** Keeps the first articles on the phone, to show while the server is slow or out of reach. */
  isSaved?: boolean;
}

export type ArticlePages = ReturnType<typeof useArticlePages>;

/** An article whose date was corrected can come on two pages. */
const joinPages = (pages: ArticlePage[]): Article[] => [
  ...new Map(pages.flatMap((page) => page.articles).map((one) => [one.id, one])).values(),
];

/** Past the first page, reloading unasked would move the list under the reader. */
const isOnFirstPage = ({ state }: { state: { data?: { pages: unknown[] } } }) =>
  (state.data?.pages.length ?? 0) <= 1;

/** The articles of any route that answers `{articles, nextCursor}`, a page at a time. */
export function useArticlePages(
  path: string,
  query: RequestOptions<unknown>['query'],
  { isEnabled = true, isSaved = false }: Options = {},
) {
  const listId = JSON.stringify([path, query]);
  const queryKey = ['articles', listId];
  const fetchPage = (cursor: string | null, signal?: AbortSignal) =>
    request(path, { query: { ...query, cursor }, schema: articlePageSchema, signal });

  const live = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    staleTime: FRESH_FOR,
    refetchOnReconnect: isOnFirstPage,
    refetchOnWindowFocus: isOnFirstPage,
  });
  const saved = useQuery({
    queryKey: ['saved-articles', listId],
    queryFn: () => readSavedArticles(listId),
    enabled: isEnabled && isSaved && !live.data,
    gcTime: 0,
  });

  const pages = live.data?.pages;
  const articles = useMemo(
    () => (pages ? joinPages(pages) : (saved.data ?? [])),
    [pages, saved.data],
  );
  useEffect(() => {
    if (isSaved && pages) saveArticles(listId, pages);
  }, [isSaved, listId, pages]);

  const [isRefreshing, setRefreshing] = useState(false);
  /** Starts again from the newest page. If that fails, the list stays as it is. */
  async function refresh() {
    setRefreshing(true);
    try {
      const first = await fetchPage(null);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<InfiniteData<ArticlePage>>(queryKey, {
        pages: [first],
        pageParams: [null],
      });
    } catch (error) {
      reportUnlessOffline(error, 'refreshing articles');
      showToast(i18n.t('feed:refreshFailed'));
    } finally {
      setRefreshing(false);
    }
  }

  const waiting = live.isError && !saved.isLoading ? 'failed' : 'loading';
  return {
    listId,
    articles,
    status: pages || articles.length > 0 ? ('ready' as const) : waiting,
    /** What shows is from earlier, because the server did not give the latest. */
    isBehind: pages ? live.isRefetchError : live.isError || live.failureCount > 0,
    isLive: pages !== undefined,
    hasMore: live.hasNextPage,
    hasMoreFailed: live.isFetchNextPageError && !live.isFetching,
    loadMore() {
      if (live.hasNextPage && !live.isFetchingNextPage) void live.fetchNextPage();
    },
    isRefreshing,
    refresh: () => void refresh(),
  };
}
