import { sourceListSchema, type Source } from '@crypto-news/core/api/search';
import { eq } from 'drizzle-orm';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { readSources } from './collect/sourcesFile';
import { articles } from './tables';

type Feed = Omit<Source, 'languages'> & { language: Source['languages'][number] };

/** A publisher with several feeds is one source. */
function bySource(feeds: Feed[]): Source[] {
  const sources = new Map<string, Source>();
  for (const { id, name, homeUrl, language } of feeds) {
    const source = sources.get(id) ?? { id, name, homeUrl, languages: [] };
    if (!source.languages.includes(language)) source.languages.push(language);
    sources.set(id, source);
  }
  return [...sources.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Lists what a reader can mute: the sources of any sample articles, then those collected. */
export function registerSourceList(http: Http, { db, settings }: Services): void {
  const collected = settings.isSample ? [] : bySource(readSources(settings.SOURCES_FILE));
  const { sourceId: id, sourceName: name, language } = articles;

  http.get('/sources', { schema: { response: { 200: sourceListSchema } } }, async () => {
    const samples = await db
      .selectDistinct({ id, name, language })
      .from(articles)
      .where(eq(articles.isSample, true));
    const sampled = bySource(samples.map((feed) => ({ ...feed, homeUrl: null })));
    return { sources: [...sampled, ...collected] };
  });
}
