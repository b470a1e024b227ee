import { CATEGORY_IDS } from '@crypto-news/core/api/articles';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { searchWords } from './searchWords';

export const articles = pgTable(
  'articles',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Holds no comma, since the feed's query lists muted sources with commas. */
    sourceId: text().notNull(),
    sourceName: text().notNull(),
    title: text().notNull(),
    excerpt: text().notNull(),
    url: text().notNull(),
    imageUrl: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    categoryIds: text({ enum: CATEGORY_IDS }).array().notNull().default([]),
    coinIds: text().array().notNull().default([]),
    publishedAt: instant().notNull(),
    collectedAt: instant().notNull(),
    reactionCounts: jsonb().$type<Record<string, number>>().notNull().default({}),
    commentCount: integer().notNull().default(0),
    important: boolean().notNull().default(false),
    isSample: boolean().notNull().default(false),
    words: searchWords(),
    /** From its feed's first collection, so it may be old news whatever its date. */
    isBacklog: boolean().notNull().default(false),
  },
  (table) => [
    index('articles_newest').on(table.publishedAt, table.id),
    index('articles_newest_in_language').on(table.language, table.publishedAt, table.id),
    index('articles_categories').using('gin', table.categoryIds),
    index('articles_coins').using('gin', table.coinIds),
    index('articles_words').using('gin', table.words),
    index('articles_samples').on(table.isSample),
  ],
);
export type ArticleRow = typeof articles.$inferSelect;

/** What the last request to each feed showed. The feeds themselves are in the sources file. */
export const sourceHealth = pgTable('source_health', {
  feedUrl: text().primaryKey(),
  checkedAt: instant().notNull(),
  dueAt: instant().notNull(),
  originRestsUntil: instant().notNull(),
  /** In a row. */
  failures: integer().notNull(),
  error: text(),
  succeededAt: instant(),
  /** When the feed's items were last read, which an answer of "unchanged" does not move. */
  readAt: instant(),
  itemCount: integer(),
  etag: text(),
  lastModified: text(),
});

/** What tells a story that was seen before. A key may outlive its article. */
export const storyKeys = pgTable('story_keys', {
  key: text().primaryKey(),
  articleId: uuid().notNull(),
  /** The feed that listed it last, and when. */
  feedUrl: text().notNull(),
  seenAt: instant().notNull(),
});
