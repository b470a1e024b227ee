import { LANGUAGES, type Language } from '@crypto-news/core/api/common';
import { sql, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

const STEMMERS: Record<Language, string> = {
  en: 'english',
  ru: 'russian',
  de: 'german',
  es: 'spanish',
  ar: 'arabic',
};

/** Applied in order, to articles and queries alike. Changing them needs a migration. */
const REWRITES = [
  // PostgreSQL would take "BTC/USD" for one file name, and "Bitcoin-ETF" for a word of its own.
  ['[[:punct:]\\u00A0-\\u00BF\\u060C\\u061B\\u061F\\u2000-\\u206F]', ' '],
  // Arabic vowel marks and the stretching stroke, which people rarely type.
  ['[\\u064B-\\u0652\\u0640]', ''],
  ['[أإآ]', 'ا'],
  // The Arabic article, alone or after a preposition, which the stemmer leaves on many words.
  ['(^|\\s)(?:[وف]?(?:[بك]?ال|لل))(?=\\S\\S)', ' '],
  // The Spanish stemmer of older PostgreSQL knows -ación and -ución only with their accent.
  ['(?i)([au])cion\\M', '\\1ción'],
];

const stemmerOf = (language: Language) => sql.raw(`'${STEMMERS[language]}'::regconfig`);

const plain = (text: SQL) =>
  REWRITES.reduce(
    (inner, [pattern, replacement]) =>
      sql`regexp_replace(${inner}, ${sql.raw(`'${pattern}', '${replacement}'`)}, 'g')`,
    text,
  );

/** The column of an article's words, each stemmed in the article's own language. */
export function searchWords() {
  const cases = LANGUAGES.map((code) => sql`when ${sql.raw(`'${code}'`)} then ${stemmerOf(code)}`);
  const stemmer = sql`case "language" ${sql.join(cases, sql` `)} end`;
  return customType<{ data: string }>({ dataType: () => 'tsvector' })().generatedAlwaysAs(
    sql`strip(to_tsvector(${stemmer}, ${plain(sql`"title" || ' ' || "excerpt"`)}))`,
  );
}

/** All of the typed words. No character is an operator, so a pasted headline finds itself. */
export const typedWords = (text: string, language: Language): SQL =>
  sql`plainto_tsquery(${stemmerOf(language)}, ${plain(sql`${text}::text`)})`;
