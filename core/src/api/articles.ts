import { z } from 'zod';
import { coinIdSchema, languageSchema, timeSchema } from './common';

export const CATEGORY_IDS = [
  'bitcoin',
  'ethereum',
  'altcoins',
  'markets',
  'defi',
  'nft',
  'regulation',
  'security',
  'business',
  'technology',
] as const;
export const categoryIdSchema = z.enum(CATEGORY_IDS);
export type CategoryId = z.infer<typeof categoryIdSchema>;

const webLinkSchema = z.string().regex(/^https?:\/\//i, 'must be an http or https address');

export const articleSchema = z.object({
  id: z.uuid(),
  sourceId: z.string(),
  sourceName: z.string(),
  title: z.string(),
  excerpt: z.string(),
  url: webLinkSchema,
  imageUrl: webLinkSchema.nullable(),
  language: languageSchema,
  categoryIds: z.array(categoryIdSchema),
  coinIds: z.array(z.string()),
  publishedAt: timeSchema,
  /** By emoji. */
  reactionCounts: z.record(z.string(), z.int()),
  commentCount: z.int(),
  important: z.boolean(),
  /** Written to show the app, and not news. */
  isSample: z.boolean(),
});
export type Article = z.infer<typeof articleSchema>;

export const articlePageSchema = z.object({
  articles: z.array(articleSchema),
  nextCursor: z.string().nullable(),
});
export type ArticlePage = z.infer<typeof articlePageSchema>;

/** In a query string: `a,b`, or the name repeated. Left out or empty, it filters nothing. */
const listOf = <Item extends z.ZodType>(item: Item, most: number) =>
  z.preprocess(
    (given) => [given ?? []].flat().join(',').split(',').filter(Boolean),
    z.array(item).max(most),
  );

const unlessEmpty = <Value extends z.ZodType>(value: Value) =>
  z.preprocess((given) => (given === '' ? undefined : given), value);

/** An article matches when it has any of the languages and any of the categories. */
export const articleQuerySchema = z.object({
  language: listOf(languageSchema, 20),
  category: listOf(categoryIdSchema, 20),
  coin: unlessEmpty(coinIdSchema.optional()),
  /** Ids of sources to leave out. */
  muted: listOf(z.string().regex(/^\P{Cc}{1,200}$/u, 'must be a source id'), 1000),
  cursor: unlessEmpty(z.string().max(100).optional()),
  limit: unlessEmpty(z.coerce.number().int().min(1).max(100).default(24)),
});
export type ArticleQuery = z.infer<typeof articleQuerySchema>;
