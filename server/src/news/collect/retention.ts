import { DAY } from '@crypto-news/core/time';
import { and, eq, inArray, lt, notExists } from 'drizzle-orm';
import type { Services } from '../../services';
import { articles, sourceHealth, storyKeys } from '../tables';
import type { Source } from './sourcesFile';

const KEPT_FOR = 90 * DAY;

export async function removeOldNews({ db, clock }: Services, sources: Source[]) {
  const cutoff = new Date(clock.now() - KEPT_FOR);
  await db
    .delete(articles)
    .where(
      and(
        lt(articles.collectedAt, cutoff),
        eq(articles.commentCount, 0),
        eq(articles.isSample, false),
      ),
    );

  // A key stays while its feed still lists the item, or the story would come back as new.
  const listing = db
    .select()
    .from(sourceHealth)
    .where(
      and(
        eq(sourceHealth.feedUrl, storyKeys.feedUrl),
        eq(sourceHealth.readAt, storyKeys.seenAt),
        inArray(
          sourceHealth.feedUrl,
          sources.map(({ feedUrl }) => feedUrl),
        ),
      ),
    );
  const article = db.select().from(articles).where(eq(articles.id, storyKeys.articleId));
  await db
    .delete(storyKeys)
    .where(and(lt(storyKeys.seenAt, cutoff), notExists(listing), notExists(article)));
}
