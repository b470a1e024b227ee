import type { ArticlePage } from '@crypto-news/core/api/articles';
import { LANGUAGES } from '@crypto-news/core/api/common';
import type { SearchQuery } from '@crypto-news/core/api/search';
import { and, eq, gte, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { readArticles } from './articlesQueries';
import { typedWords } from './searchWords';
import { articles } from './tables';

/** The articles whose title and excerpt hold every word, newest first. */
export function searchArticles(db: Database, query: SearchQuery): Promise<ArticlePage> {
  const { q, from, to, ...page } = query;
  // PostgreSQL refuses a NUL in text.
  const text = q.normalize('NFC').replace(/\p{Cc}/gu, ' ');
  const languages = LANGUAGES.filter(
    (code) => page.language.length === 0 || page.language.includes(code),
  );
  // Each language is asked with its own stems: German makes "eth" of "Ether".
  const matches = languages.map((code) =>
    and(eq(articles.language, code), sql`${articles.words} @@ ${typedWords(text, code)}`),
  );
  return readArticles(
    db,
    page,
    and(
      or(...matches),
      from ? gte(articles.publishedAt, new Date(from)) : undefined,
      to ? lte(articles.publishedAt, new Date(to)) : undefined,
    ),
  );
}
