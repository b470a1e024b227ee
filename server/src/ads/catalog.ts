import { adSchema, type Ad } from '@crypto-news/core/api/ads';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { isoTime, MINUTE } from '@crypto-news/core/time';
import { prepareJson } from '../market/prepared';
import type { Services } from '../services';
import { loadCampaigns, loadViews } from './campaigns';
import { CATALOG_LIFETIME, isListed, toCatalogAds } from './listing';

const RESTAMP_AFTER = 10 * MINUTE;

async function buildEdition({ db, clock, log }: Services) {
  const campaigns = await loadCampaigns(db);
  const builtAt = clock.now();
  const isSound = (ad: Ad) => {
    const { error } = adSchema.safeParse(ad);
    if (error) log.warn({ adId: ad.id, issues: error.issues }, 'An ad was left out as invalid');
    return !error;
  };
  const listed = new Set(campaigns.filter((campaign) => isListed(campaign, builtAt)));
  const all = [...listed].flatMap(toCatalogAds).filter(isSound);
  const expiresAt = isoTime(builtAt + CATALOG_LIFETIME);
  const replies = await Promise.all(
    [undefined, ...LANGUAGES].map(async (language) => {
      const ads = all.filter((ad) => !language || ad.language === language);
      return [language, await prepareJson({ ads, expiresAt })] as const;
    }),
  );
  return { builtAt, campaigns, listed, content: JSON.stringify(all), replies: new Map(replies) };
}

/** Each process keeps the catalogue as prepared bytes, and tells its own sockets when it changes. */
export async function createCatalog(services: Services) {
  const { db, clock, bus, sockets } = services;
  const changes = bus.channel<string>('ads');
  const ownId = crypto.randomUUID();
  let edition = await buildEdition(services);
  let lastRebuild: Promise<unknown> = Promise.resolve();
  let restamping: Promise<void> | undefined;

  // One at a time, so that an older reading never replaces a newer one.
  function rebuild() {
    const rebuilt = Promise.allSettled([lastRebuild]).then(async () => {
      const { content } = edition;
      edition = await buildEdition(services);
      if (edition.content !== content) void sockets.toAllHere({ type: 'changed', subject: 'ads' });
    });
    lastRebuild = rebuilt;
    return rebuilt;
  }

  async function refresh() {
    changes.publish(ownId);
    await rebuild();
  }

  changes.subscribe((senderId) => senderId !== ownId && rebuild());
  bus.onGap(rebuild);

  return {
    /** Call it after committing any edit to a campaign or an ad. */
    refresh,
    /** Lists and unlists campaigns as views come in and time passes. */
    async pace() {
      const { campaigns, listed } = edition;
      const hasGoals = campaigns.some((each) => each.goalViews !== null && each.state === 'active');
      const views = hasGoals ? await loadViews(db) : undefined;
      const hasMoved = campaigns.some(
        (each) =>
          listed.has(each) !== isListed({ ...each, views: views?.get(each.id) ?? 0 }, clock.now()),
      );
      if (hasMoved) await refresh();
    },
    async replies() {
      if (Math.abs(clock.now() - edition.builtAt) >= RESTAMP_AFTER) {
        await (restamping ??= rebuild().finally(() => (restamping = undefined)));
      }
      return edition.replies;
    },
  };
}
