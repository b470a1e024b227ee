import { readerAddress, resolveAddress, type ListedOrigins } from './addresses';
import { readDate } from './dates';
import { readEntries, type Entry } from './formats';
import { toLine } from './markup';
import { SourceError } from './sourceError';

const MOST_ENTRIES = 2000;
const MOST_ITEMS = 200;
const MOST_ADDRESSES_TRIED = 5;
const TITLE_LENGTH = 300;
const BORROWED_TITLE_LENGTH = 100;
const EXCERPT_LENGTH = 400;

export interface Item {
  id?: string;
  title: string;
  excerpt: string;
  url: string;
  imageUrl: string | null;
  /** As the feed states it, which may be in the future. */
  time?: number;
}

type DatedEntry = Entry & Pick<Item, 'time'>;

function toItem(entry: DatedEntry, feedUrl: string, listed: ListedOrigins): Item | undefined {
  const base = entry.bases.reduce<string>(
    (outer, inner) => resolveAddress(inner, outer)?.href ?? outer,
    feedUrl,
  );
  const firstUsable = (addresses: Entry['links']) =>
    addresses
      .filter(Boolean)
      .slice(0, MOST_ADDRESSES_TRIED)
      .map((address) => readerAddress(address, base, listed))
      .find(Boolean);
  const bodies = entry.readBodies();
  const excerpt = bodies.map(({ text }) => toLine(text, EXCERPT_LENGTH)).find(Boolean) ?? '';
  const title = toLine(entry.title, TITLE_LENGTH) || toLine(excerpt, BORROWED_TITLE_LENGTH);
  const url = firstUsable(entry.links);
  if (!title || !url) return undefined;
  const imageUrl = firstUsable([...entry.images, ...bodies.flatMap(({ images }) => images)]);
  return { id: entry.id, title, excerpt, url, imageUrl: imageUrl ?? null, time: entry.time };
}

function newest(entries: Entry[]) {
  const dated = entries.map((entry) => ({
    ...entry,
    time: entry.dates.map((date) => readDate(date)).find(Boolean),
  }));
  const timeOf = ({ time = Number.MAX_SAFE_INTEGER }: DatedEntry) => time;
  const kept = new Set(dated.toSorted((a, b) => timeOf(b) - timeOf(a)).slice(0, MOST_ITEMS));
  return dated.filter((entry) => kept.has(entry));
}

/** The items that have words and a link, in the feed's order. `url` is where it was found. */
export function readFeed({ text, url }: { text: string; url: string }, listed: ListedOrigins) {
  const entries = newest(readEntries(text, MOST_ENTRIES));
  const items = entries.flatMap((entry) => toItem(entry, url, listed) ?? []);
  if (entries.length > 0 && items.length === 0) {
    throw new SourceError('No item has both text and a public http(s) link');
  }
  return items;
}
