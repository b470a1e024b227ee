import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { SAMPLE_COINS } from '../../market/sample/figures';
import { hasSharedData, sharedData } from '../../testing/sharedData';
import { labelArticle } from './labelArticle';

const listed = new Map(
  [
    { id: 'harmony', symbol: 'ONE', name: 'Harmony' },
    { id: 'copycat', symbol: 'ETH', name: 'Copycat' },
  ].map((coin) => [coin.id, coin]),
);
const label = (title: string) => labelArticle({ title, excerpt: '' }, listed);

test.each([
  ['Bitcoin’s rally lifts ETH', ['bitcoin', 'ethereum']],
  ['Bitcoin Cash and Ethereum Classic fall', ['bitcoin-cash', 'ethereum-classic']],
  ['Курс биткоина обогнал Солану', ['bitcoin', 'solana']],
  ['Bitcoin-Kurs: Was Anleger wissen müssen', ['bitcoin']],
  ['El sol sale para bitcóin', ['bitcoin']],
  ['ارتفاع سعر البيتكوين والإيثريوم', ['bitcoin', 'ethereum']],
  ['This ONE chart is NEAR a top: LINK inside', []],
  ['ONE COIN IS NEAR A TON OF HYPE', []],
  ['A stellar week brings optimism', []],
  ['$ONE and NEAR price climb with Chainlink', ['chainlink', 'harmony', 'near']],
  ['Stellar network adds contracts', ['stellar']],
])('%s', (title, coinIds) => {
  expect(label(title).coinIds).toEqual(coinIds);
});

test.each([
  ['Hackers drain a DeFi bridge', ['security', 'defi']],
  ['Суд запретил майнинг', ['regulation', 'technology']],
  ['BaFin prüft Ethereum', ['ethereum', 'regulation']],
  ['El precio de Cardano sube', ['altcoins', 'markets']],
  ['الشركة تعلن عن الاختراق', ['business', 'security']],
  ['A quiet day', []],
])('the categories of "%s"', (title, categoryIds) => {
  expect(label(title).categoryIds).toEqual(categoryIds);
});

// The recorded tags come from whole stories, so a coin counts only where the title spells it.
test.skipIf(!hasSharedData)('tags of the 50 best-known coins match recorded headlines', () => {
  const rows = parse(readFileSync(sharedData('news/headlines.csv')), { columns: true });
  const count = { right: 0, wrong: 0, missed: 0 };
  for (const { title, coins } of rows) {
    const { coinIds } = label(title);
    for (const [id, symbol, name] of SAMPLE_COINS.slice(0, 50)) {
      const isNamed = new RegExp(`\\b(${symbol}|${name})\\b`, 'i').test(title);
      const isTagged = coins.split(' ').includes(symbol);
      if (coinIds.includes(id)) count[isTagged ? 'right' : 'wrong']++;
      else if (isNamed && isTagged) count.missed++;
    }
  }
  expect(count.right / (count.right + count.wrong)).toBeGreaterThanOrEqual(0.95);
  expect(count.right / (count.right + count.missed)).toBeGreaterThanOrEqual(0.95);
});
