import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { hasSharedData, sharedData } from '../../testing/sharedData';
import { setUpCollectingServer } from '../testing/collectingServer';

interface Recording {
  language: string;
  item_count: number;
  first: { title: string; link: string; utc: string };
  images?: string[];
}
const read = (name: string) => readFileSync(sharedData(`news/feeds/${name}`));

describe.skipIf(!hasSharedData)('recorded feeds', async () => {
  const recordings = hasSharedData
    ? Object.entries<Recording>(JSON.parse(read('expected.json').toString()))
    : [];
  const languages = Object.fromEntries(recordings.map(([name, { language }]) => [name, language]));
  const { feeds, collectAfter, stored } = await setUpCollectingServer(languages);

  it('each give their expected items, and a second collection adds none', async () => {
    for (const [name] of recordings) feeds.serve(name, read(name));
    await collectAfter();
    const all = await stored();

    for (const [name, { item_count: count, first, images, language }] of recordings) {
      const own = all.filter(({ sourceName }) => sourceName === name);
      expect.soft(own.length, name).toBe(count);
      const article = own.find(({ url }) => url === new URL(first.link, feeds.url).href);
      expect.soft(article, name).toMatchObject({
        title: first.title || expect.stringMatching(/^\p{L}/u),
        publishedAt: new Date(first.utc),
        language,
      });
      const hasImages = own.some(({ imageUrl }) => imageUrl);
      if (images) expect.soft(hasImages, name).toBe(images.length > 0);
    }
    const garbled = /\uFFFD|<\/?(p|a|img|div|br)\b|&(#\d+|[a-z]+);/;
    expect(all.filter(({ title, excerpt }) => garbled.test(title + excerpt))).toEqual([]);

    await collectAfter();
    expect(feeds.requests).toHaveLength(2 * recordings.length);
    expect(await stored()).toEqual(all);
  });
});
