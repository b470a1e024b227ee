import { articleSchema } from '@crypto-news/core/api/articles';
import { useQuery } from '@tanstack/react-query';
import { hasStatus } from '../../api/errors';
import { request } from '../../api/request';
import { useBookmark } from '../../state/bookmarks';

async function fetchArticle(id: string, signal: AbortSignal) {
  try {
    return await request(`/articles/${encodeURIComponent(id)}`, { schema: articleSchema, signal });
  } catch (error) {
    // Old news is removed in time, and a link can be cut short. Neither is a fault to report.
    if (hasStatus(error, 404) || hasStatus(error, 400)) return null;
    throw error;
  }
}

/** The server's article or, failing that, its bookmark's copy. */
export function useArticle(id: string) {
  const bookmark = useBookmark(id);
  const query = useQuery({
    queryKey: ['article', id],
    queryFn: ({ signal }) => fetchArticle(id, signal),
  });
  return { article: query.data ?? bookmark?.article, query };
}
