import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { MarketSnapshot } from '../../market/market';
import { labelArticle } from '../labels/labelArticle';
import { articles, storyKeys } from '../tables';
import type { Item } from './readFeed';
import type { Source } from './sourcesFile';
import { withStoryKeys } from './storyKeys';

interface Collection {
  source: Source;
  items: Item[];
  coins: MarketSnapshot['coins'];
  now: number;
  isBacklog: boolean;
}

/** Adds the new stories and takes over the source's edits. Returns how many were new. */
export async function storeItems(db: Database, collection: Collection): Promise<number> {
  const { source, coins, now, isBacklog } = collection;
  const items = withStoryKeys(source, collection.items);
  if (items.length === 0) return 0;
  const known = await db
    .select({ key: storyKeys.key, articleId: storyKeys.articleId, title: articles.title })
    .from(storyKeys)
    .leftJoin(articles, and(eq(articles.id, storyKeys.articleId), eq(articles.sourceId, source.id)))
    .where(
      inArray(
        storyKeys.key,
        items.flatMap(({ keys }) => keys),
      ),
    );
  const articleIds = new Map(known.map(({ key, articleId }) => [key, articleId]));
  const ownTitles = new Map(known.map(({ articleId, title }) => [articleId, title]));
  const added: (typeof articles.$inferInsert)[] = [];

  for (const { keys, title, excerpt, url, imageUrl, time = now } of items) {
    const knownId = keys.map((key) => articleIds.get(key)).find(Boolean);
    const id = knownId ?? randomUUID();
    const content = () => ({
      title,
      excerpt,
      url,
      imageUrl,
      ...labelArticle({ title, excerpt }, coins),
    });
    if (!knownId) {
      added.push({
        ...content(),
        id,
        sourceId: source.id,
        sourceName: source.name,
        language: source.language,
        publishedAt: new Date(Math.min(time, now)),
        collectedAt: new Date(now),
        isBacklog,
      });
    } else if ((ownTitles.get(id) ?? title) !== title) {
      await db.update(articles).set(content()).where(eq(articles.id, id));
    }
    // Of a story listed twice, the first listing counts.
    ownTitles.delete(id);
    for (const key of keys) if (!articleIds.has(key)) articleIds.set(key, id);
  }

  if (added.length > 0) await db.insert(articles).values(added);
  const seen = { feedUrl: source.feedUrl, seenAt: new Date(now) };
  await db
    .insert(storyKeys)
    .values([...articleIds].map(([key, articleId]) => ({ key, articleId, ...seen })))
    .onConflictDoUpdate({ target: storyKeys.key, set: seen });
  return added.length;
}
