import type { Article, CategoryId } from '@crypto-news/core/api/articles';
import type { AdPosition } from './slotTypes';

const ARTICLES_PER_AD = 8;

export type FeedRow =
  { kind: 'article'; key: string; article: Article } | ({ kind: 'ad' } & AdPosition);

export const articleRow = (article: Article): FeedRow => ({
  kind: 'article',
  key: article.id,
  article,
});

/** A place at the end of a page waits for the next, since what may go in it depends on both sides. */
export function interleave(
  articles: Article[],
  hasMore: boolean,
  category: CategoryId | null,
): FeedRow[] {
  return articles.flatMap((article, index) => {
    const next = articles.at(index + 1);
    if ((index + 1) % ARTICLES_PER_AD !== 0 || (!next && hasMore)) return articleRow(article);
    const isBesideImportant = article.important || next?.important === true;
    const key = `ad/${category}/${article.id}/${isBesideImportant}`;
    return [articleRow(article), { kind: 'ad', key, category, isBesideImportant }];
  });
}
