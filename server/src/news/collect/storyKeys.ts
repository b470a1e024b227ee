import { createHash } from 'node:crypto';
import { unescape } from 'node:querystring';
import type { Item } from './readFeed';
import type { Source } from './sourcesFile';

const TRACKING =
  /^(utm_.*|wt_.*|mc_.*|at_.*|pk_.*|mtm_.*|ns_.*|_hs.*|_ga|.*clid|igshid|ref|ref_src|referrer|source|src|rss|cmp|cmpid|ncid|ocid|xtor|maca)$/i;

/** The same for every spelling of one page's address. */
function pageOf(address: string) {
  const { host, pathname, searchParams, hash } = new URL(address);
  const query = [...searchParams].filter(([name]) => !TRACKING.test(name)).sort();
  // A plain fragment may name one entry of a change log; "#ref=rss" only tracks.
  const fragment = hash.includes('=') ? '' : hash;
  const path = unescape(pathname).replace(/\/$/, '') + unescape(fragment);
  return JSON.stringify([host.replace(/^www\./, ''), path, query]).normalize();
}

const wordsOf = (title: string) =>
  title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{P}\p{Cf}\s]+/gu, ' ')
    .trim();

const digest = (parts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url').slice(0, 22);

/**
 * Gives each item the keys that tell its story: its page, its id, and its title with its date.
 * Sharing any one makes two items one story. A value that this feed puts on plainly different
 * items, such as one id or one link for all, tells nothing and is left out.
 */
export function withStoryKeys({ feedUrl, language }: Source, items: Item[]) {
  const facts = items.map((item) => ({ item, page: pageOf(item.url), words: wordsOf(item.title) }));
  return facts.map(({ item, page, words }) => {
    const { id, time, url } = item;
    const titlesOnPage = new Set(facts.filter((f) => f.page === page).map((f) => f.words));
    const isFrontPage = pageOf(new URL(url).origin) === page;
    // Two titles are a story and its edit.
    const isPageShared = isFrontPage || titlesOnPage.size > 2;
    const others = facts.filter((other) => isPageShared || other.page !== page);
    const isIdShared = others.some((other) => other.item.id === id && other.words !== words);
    const isTitleShared = facts.some(
      (other) => other.page !== page && other.words === words && other.item.time === time,
    );
    const keys = [
      isPageShared ? ['page', language, page, words] : ['page', language, page],
      id && !isIdShared && ['id', feedUrl, id],
      time && !isTitleShared && ['title', feedUrl, words, time],
    ];
    return { ...item, keys: keys.filter((key) => Array.isArray(key)).map(digest) };
  });
}
