import { expect, test } from 'vitest';
import { createCoinSearch } from './search';

const COINS = [
  ['BTC', 'Bitcoin'],
  ['USDT', 'Tether'],
  ['ETH', 'Ethereum'],
  ['BCH', 'Bitcoin Cash'],
  ['ETC', 'Ethereum Classic'],
  ['BITCOIN', 'Meme (old)'],
  ['$WIF', 'dogwifhat'],
  ['POKE', 'Pokémon'],
].map(([symbol, name]) => ({ symbol, name }));

const search = createCoinSearch(COINS);

test.each([
  ['eth', ['ETH', 'USDT', 'ETC']],
  ['ethereum', ['ETH', 'ETC']],
  ['bitcoin', ['BTC', 'BITCOIN', 'BCH']],
  ['  Bitcoin   CASH ', ['BCH']],
  ['$btc', ['BTC']],
  ['wif', ['$WIF']],
  ['pokemon', ['POKE']],
  ['ＢＴＣ', ['BTC']],
  ['\u200fbtc', ['BTC']],
  ['(', ['BITCOIN']],
  ['.*', []],
])('%j finds %j', (query, symbols) => {
  expect(search(query).map(({ symbol }) => symbol)).toEqual(symbols);
});

test('a blank query gives the whole list', () => {
  expect(search('  ')).toBe(COINS);
});
