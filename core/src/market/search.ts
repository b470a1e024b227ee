interface Named {
  symbol: string;
  name: string;
}

/** Case, accents, spacing and the `$` of a cashtag make no difference. */
const simplify = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f\u200b-\u200f\u2066-\u2069]/g, '')
    .replace(/^\$(?=.)/, '');

/**
 * Prepares a list, given in rank order, for searching on each keystroke. Coins whose ticker or name
 * is the query come first, then those that contain it. Both groups keep their rank order, so a
 * small coin with the ticker BITCOIN does not come before Bitcoin.
 */
export function createCoinSearch<Coin extends Named>(coins: readonly Coin[]) {
  const entries = coins.map((coin) => ({
    coin,
    symbol: simplify(coin.symbol),
    name: simplify(coin.name),
  }));

  return (query: string): readonly Coin[] => {
    const wanted = simplify(query);
    if (wanted === '') return coins;
    const exact: Coin[] = [];
    const partial: Coin[] = [];
    for (const { coin, symbol, name } of entries) {
      if (symbol === wanted || name === wanted) exact.push(coin);
      else if (symbol.includes(wanted) || name.includes(wanted)) partial.push(coin);
    }
    return exact.concat(partial);
  };
}
