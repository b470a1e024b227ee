import type { Coin } from '@crypto-news/core/api/market';
import { SAMPLE_COINS } from '../../market/sample/figures';
import { AMBIGUOUS_TICKERS, COIN_ALIASES, COIN_CUES, EVERYDAY_WORDS } from './coinVocabulary';
import { Phrases } from './phrases';
import type { Word } from './words';

export type ListedCoins = ReadonlyMap<string, Pick<Coin, 'id' | 'symbol' | 'name'>>;

/** Further down a list, coins take any word as a name or ticker, and count only as `$TICKER`. */
const LISTED_COINS_FOUND_BY_NAME = 200;

interface CoinIndex {
  names: Phrases<{ id: string; needsCue: boolean }>;
  tickers: Map<string, { id: string; needs: 'nothing' | 'cue' | 'mark' }>;
}

const indexes = new WeakMap<ListedCoins, CoinIndex>();

/** The well-known coins come first: they win a shared ticker, and are found before any poll. */
function buildIndex(listed: ListedCoins): CoinIndex {
  const index: CoinIndex = { names: new Phrases(), tickers: new Map() };
  for (const [id, symbol, name] of SAMPLE_COINS) {
    const isAmbiguous = symbol.length < 3 || AMBIGUOUS_TICKERS.has(symbol);
    index.tickers.set(symbol, { id, needs: isAmbiguous ? 'cue' : 'nothing' });
    index.names.add(name, { id, needsCue: EVERYDAY_WORDS.has(name.toLowerCase()) });
  }
  for (const [id, aliases] of Object.entries(COIN_ALIASES)) {
    for (const alias of aliases) index.names.add(alias, { id, needsCue: false });
  }
  for (const [place, { id, symbol, name }] of [...listed.values()].entries()) {
    if (index.tickers.has(symbol)) continue;
    const isKnown = place < LISTED_COINS_FOUND_BY_NAME;
    index.tickers.set(symbol, { id, needs: isKnown ? 'cue' : 'mark' });
    if (isKnown) index.names.add(name, { id, needsCue: true });
  }
  return index;
}

export function findCoins(words: Word[], listed: ListedCoins): string[] {
  const index = indexes.get(listed) ?? buildIndex(listed);
  indexes.set(listed, index);
  const isCue = (position: number) => COIN_CUES.has(words[position]?.stem ?? '');
  const isShouted = words.every(({ text }) => text === text.toUpperCase());

  const ids = new Set<string>();
  for (const { meaning, end } of index.names.find(words)) {
    if (!meaning.needsCue || isCue(end)) ids.add(meaning.id);
  }
  for (const [position, { text, stem, isMarked }] of words.entries()) {
    const ticker = index.tickers.get(text);
    // "$100" is an amount, whichever coin has that ticker.
    if (!ticker || /^\d+[KMBT]?$/.test(text)) continue;
    const needsCue = ticker.needs === 'cue' || (isShouted && EVERYDAY_WORDS.has(stem));
    const hasCue = !isShouted && (isCue(position + 1) || isCue(position - 1));
    const isMeant = ticker.needs !== 'mark' && (!needsCue || hasCue);
    if (isMarked || isMeant) ids.add(ticker.id);
  }
  return [...ids];
}
