import { createHash } from 'node:crypto';
import type { CategoryId } from '@crypto-news/core/api/articles';
import { LANGUAGES, type Language } from '@crypto-news/core/api/common';
import { isoTime, MINUTE } from '@crypto-news/core/time';
import { eq, sql } from 'drizzle-orm';
import { SAMPLE_COINS } from '../market/sample/figures';
import type { Services } from '../services';
import { SAMPLE_EXCERPT, SAMPLE_SOURCE_NAMES, SAMPLE_TOPICS } from './sampleWording';
import { articles } from './tables';

/** Shares no factor with the number of topics, so stepping through both makes each pair once. */
const COIN_COUNT = 25;
const INTERVAL = 23 * MINUTE;
const IMPORTANT_EVERY = 19;

function stableId(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

const coinCategory = (coinId: string): CategoryId =>
  coinId === 'bitcoin' || coinId === 'ethereum' ? coinId : 'altcoins';

function composeSamples(language: Language, now: number) {
  return Array.from({ length: COIN_COUNT * SAMPLE_TOPICS.length }).flatMap((_, index) => {
    const topic = SAMPLE_TOPICS[index % SAMPLE_TOPICS.length];
    const [coinId, , coinName = ''] = SAMPLE_COINS[index % COIN_COUNT] ?? [];
    if (!topic || !coinId) return [];
    const source = index % SAMPLE_SOURCE_NAMES[language].length;
    return {
      id: stableId(`sample/${language}/${index}`),
      source_id: `sample-${language}-${source + 1}`,
      source_name: SAMPLE_SOURCE_NAMES[language][source],
      title: topic.title[language].replace('{coin}', coinName),
      excerpt: SAMPLE_EXCERPT[language].replace('{coin}', coinName),
      url: `https://example.com/sample/${language}/${index + 1}`,
      language,
      category_ids: [topic.categoryId, coinCategory(coinId)],
      coin_ids: [coinId],
      published_at: isoTime(now - 4 * MINUTE - index * INTERVAL),
      important: index % IMPORTANT_EVERY === 2,
    };
  });
}

/**
 * Samples are there with `--sample`, and otherwise only on a local set-up that has no real
 * article yet. Call it at start, and after storing real articles.
 */
export async function settleSamples({ db, clock, settings }: Services): Promise<void> {
  const hasAny = async (isSample: boolean) =>
    (
      await db
        .select({ id: articles.id })
        .from(articles)
        .where(eq(articles.isSample, isSample))
        .limit(1)
    ).length > 0;

  if (!settings.isSample && (!settings.isLocal || (await hasAny(false)))) {
    await db.delete(articles).where(eq(articles.isSample, true));
    return;
  }
  if (await hasAny(true)) return;

  const now = clock.now();
  const rows = JSON.stringify(LANGUAGES.flatMap((language) => composeSamples(language, now)));
  // One JSON parameter, since twenty thousand separate ones would slow every first start.
  const columns = sql`id, source_id, source_name, title, excerpt, url, language, category_ids,
    coin_ids, published_at, important`;
  await db.execute(sql`
    insert into ${articles} (${columns}, collected_at, is_sample)
    select ${columns}, ${isoTime(now)}::timestamptz, true
    from json_populate_recordset(null::${articles}, ${rows}::json)
    on conflict do nothing`);
}
