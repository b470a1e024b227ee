import {
  parseFeed,
  type AtomFeed,
  type JsonFeed,
  type MediaNs,
  type RdfFeed,
  type RssFeed,
} from 'feedsmith';
import { readHtml, readLooseTitle } from './markup';
import { SourceError } from './sourceError';

const MOST_ELEMENTS = 50_000;

type Candidates = (string | undefined)[];

/** An item of any format, as written. Each list is in order of preference. */
export interface Entry {
  id?: string;
  title: string;
  links: Candidates;
  dates: Candidates;
  images: Candidates;
  /** Reading HTML is the costly part, so it waits until the item is wanted. */
  readBodies(): ReturnType<typeof readHtml>[];
  /** `xml:base`, from the outermost inwards. */
  bases: Candidates;
}

const plain = (text = '') => ({ text, images: [] });

function imagesAmong(files: { url?: string; type?: string; medium?: string }[] = []) {
  const isImage = ({ url = '', type, medium }: (typeof files)[number]) =>
    (medium ?? type)?.startsWith('image') ?? !/\.(mp[34]|m4a|m3u8|webm|pdf)(\?|$)/i.test(url);
  return files.filter(isImage).map(({ url }) => url);
}

const mediaImages = (media: MediaNs.ItemOrFeed = {}) =>
  [media, ...(media.groups ?? [])].flatMap(({ contents = [], thumbnails }) => [
    ...imagesAmong(contents.toSorted((a, b) => (b.width ?? 0) - (a.width ?? 0))),
    ...imagesAmong(thumbnails),
    ...contents.flatMap((content) => imagesAmong(content.thumbnails)),
  ]);

function fromRss(
  item: RssFeed.Item<string> & Pick<RdfFeed.Item<string>, 'rdf'>,
  base?: string,
): Entry {
  const id = item.guid?.value ?? item.rdf?.about;
  const permalink = item.guid?.isPermaLink !== false && id?.startsWith('http') ? id : undefined;
  return {
    id,
    title: readLooseTitle(item.title),
    links: [item.feedburner?.origLink, item.link, permalink],
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    images: [...mediaImages(item.media), ...imagesAmong(item.enclosures)],
    readBodies: () => [item.description, item.content?.encoded].map((html) => readHtml(html)),
    bases: [base, item.xml?.base],
  };
}

function fromAtom(entry: AtomFeed.Entry<string>, base?: string): Entry {
  const linksOf = (kind: string) =>
    (entry.links ?? []).filter(({ rel = 'alternate' }) => rel === kind);
  const read = ({ type, value }: AtomFeed.Content = {}) =>
    type?.includes('html') ? readHtml(value) : plain(value);
  const enclosures = linksOf('enclosure').map(({ href, type }) => ({ url: href, type }));
  return {
    id: entry.id,
    title: read(entry.title).text,
    links: [entry.feedburner?.origLink, ...linksOf('alternate').map(({ href }) => href)],
    dates: [entry.published, entry.updated],
    images: [...mediaImages(entry.media), ...imagesAmong(enclosures)],
    readBodies: () => [read(entry.summary), read(entry.content)],
    bases: [base, entry.xml?.base],
  };
}

function fromJson(item: JsonFeed.Item<string>): Entry {
  const files = item.attachments?.map(({ url, mime_type: type }) => ({ url, type }));
  return {
    id: item.id,
    title: item.title ?? '',
    links: [item.url, item.external_url],
    dates: [item.date_published, item.date_modified],
    images: [item.image, item.banner_image, ...imagesAmong(files)],
    readBodies: () => [plain(item.summary), plain(item.content_text), readHtml(item.content_html)],
    bases: [],
  };
}

/** Parsing holds up the whole server, for a time that goes by the number of elements. */
function refuseSprawl(text: string) {
  let elements = 0;
  for (const [found] of text.matchAll(/<!\[CDATA\[.*?(?:\]\]>|$)|<\w/gs)) {
    if (found.length === 2 && ++elements > MOST_ELEMENTS) {
      throw new SourceError(`Holds over ${MOST_ELEMENTS.toLocaleString('en')} elements`);
    }
  }
}

function parse(text: string, maxItems: number) {
  if (!text.trimStart().startsWith('{')) refuseSprawl(text);
  try {
    return parseFeed(text, { maxItems });
  } catch (error) {
    const isPage = /^\s*<(!doctype )?html/i.test(text);
    throw new SourceError(`Not a feed: ${isPage ? 'a web page' : (error as Error).message}`);
  }
}

export function readEntries(text: string, most: number): Entry[] {
  const { format, feed } = parse(text, most);
  if (format === 'json') return (feed.items ?? []).map(fromJson);
  if (format === 'atom') return (feed.entries ?? []).map((item) => fromAtom(item, feed.xml?.base));
  return (feed.items ?? []).map((item) => fromRss(item, feed.xml?.base));
}
