import type { Article, ArticlePage, ArticleQuery } from '@crypto-news/core/api/articles';
import {
  and,
  arrayContains,
  arrayOverlaps,
  desc,
  eq,
  getTableColumns,
  inArray,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../db/database';
import { invalidField } from '../http/errors';
import { articles, type ArticleRow } from './tables';

const { words: _words, ...columns } = getTableColumns(articles);

const toArticle = (row: Omit<ArticleRow, 'words'>): Article => ({
  id: row.id,
  sourceId: row.sourceId,
  sourceName: row.sourceName,
  title: row.title,
  excerpt: row.excerpt,
  url: row.url,
  imageUrl: row.imageUrl,
  language: row.language,
  categoryIds: row.categoryIds,
  coinIds: row.coinIds,
  publishedAt: row.publishedAt.toISOString(),
  reactionCounts: row.reactionCounts,
  commentCount: row.commentCount,
  important: row.important,
  isSample: row.isSample,
});

const cursorSchema = z.tuple([
  z.iso.datetime().refine((time) => !time.startsWith('0000')),
  z.uuid(),
]);

/** A cursor names the last article's place, so news that arrives meanwhile shifts no page. */
function olderThan(cursor: string): SQL {
  const place = cursorSchema.safeParse(cursor.split('_'));
  if (!place.success) throw invalidField('cursor', 'must be the nextCursor of an earlier page');
  const [time, id] = place.data;
  return sql`(${articles.publishedAt}, ${articles.id}) < (${time}::timestamptz, ${id}::uuid)`;
}

/** Newest first. `also` narrows the page further, as a search does. */
export async function readArticles(
  db: Database,
  { language = [], category = [], muted = [], coin, cursor, limit }: PageQuery,
  also?: SQL,
): Promise<ArticlePage> {
  const rows = await db
    .select(columns)
    .from(articles)
    .where(
      and(
        language.length > 0 ? inArray(articles.language, language) : undefined,
        category.length > 0 ? arrayOverlaps(articles.categoryIds, category) : undefined,
        muted.length > 0 ? notInArray(articles.sourceId, muted) : undefined,
        coin ? arrayContains(articles.coinIds, [coin]) : undefined,
        cursor ? olderThan(cursor) : undefined,
        also,
      ),
    )
    .orderBy(desc(articles.publishedAt), desc(articles.id))
    .limit(limit + 1);
  const page = rows.slice(0, limit).map(toArticle);
  const last = rows.length > limit ? page.at(-1) : undefined;
  return { articles: page, nextCursor: last ? `${last.publishedAt}_${last.id}` : null };
}

type PageQuery = Partial<ArticleQuery> & Pick<ArticleQuery, 'limit'>;

export async function findArticle(db: Database, id: string): Promise<Article | undefined> {
  return (await readArticles(db, { limit: 1 }, eq(articles.id, id))).articles[0];
}
