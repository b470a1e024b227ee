import { DAY, HOUR } from '@crypto-news/core/time';
import { and, asc, eq, gt, inArray, or } from 'drizzle-orm';
import { articles } from '../news/tables';
import type { Push } from '../push/registerPush';
import type { Services } from '../services';
import { takeAllowance } from './allowance';
import { groupIntoStories } from './stories';

const FEWEST_SOURCES = 4;
const AT_ONCE = 2 * HOUR;

/** Marks stories that several sources carry at once as important, and pushes each once. */
export async function pushBigStories(push: Push, { db, clock }: Services) {
  const now = clock.now();
  const { id, title, language, sourceId, important, isBacklog, publishedAt } = articles;
  // Yesterday's important articles come along, so that late coverage joins their story.
  const candidates = await db
    .select({ id, title, language, sourceId, important, isBacklog })
    .from(articles)
    .where(
      and(
        eq(articles.isSample, false),
        gt(publishedAt, new Date(now - DAY)),
        or(important, gt(publishedAt, new Date(now - AT_ONCE))),
      ),
    )
    .orderBy(asc(publishedAt), asc(id));

  for (const story of groupIntoStories(candidates)) {
    const isKnown = story.some((article) => article.important);
    const unmarked = story.filter((article) => !article.important);
    const sources = new Set(story.map((article) => article.sourceId));
    if (unmarked.length === 0 || (!isKnown && sources.size < FEWEST_SOURCES)) continue;
    const lead = isKnown ? undefined : story.find((article) => !article.isBacklog);
    await push.notify(async (tx) => {
      const ids = unmarked.map((article) => article.id);
      await tx.update(articles).set({ important: true }).where(inArray(id, ids));
      if (!lead) return [];
      const allowance = { channel: lead.language, subject: lead.id, restMs: DAY };
      if (!(await takeAllowance(tx, allowance, now))) return [];
      const event = {
        type: 'article',
        articleId: lead.id,
        title: lead.title,
        language: lead.language,
      } as const;
      return [
        { ownerId: null, facts: { kind: 'marketEvent', alertId: null, coinId: null, event } },
      ];
    });
  }
}
