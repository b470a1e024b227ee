import { stemsOf } from './words';

/** Other spellings of coins, in the five languages. */
export const COIN_ALIASES: Record<string, string[]> = {
  bitcoin: ['bitcoins', 'bitcóin', 'биткоин', 'биткойн', 'بيتكوين', 'بتكوين'],
  ethereum: ['ether', 'эфириум', 'إيثريوم', 'إيثيريوم', 'إيثر'],
  ripple: ['рипл', 'риппл', 'ريبل'],
  solana: ['солана', 'سولانا'],
  dogecoin: ['догикоин', 'доджкоин', 'دوجكوين'],
  cardano: ['кардано', 'كاردانو'],
  litecoin: ['лайткоин', 'لايتكوين'],
  tether: ['тезер', 'تيثر'],
  binancecoin: ['binance coin'],
  'usd-coin': ['usd coin'],
  near: ['near protocol'],
};

/** Tickers and names that everyday writing also uses. */
export const EVERYDAY_WORDS = new Set(
  `one near link dot ton uni leo dai etc sol ada atom vet op ar sand mana flow gala ape ray rune
  hype pi cake core beam comp snx gas sun not om ens jup tia dash neo trump pump sky bonk pepe
  avalanche polygon stellar stacks mantle render immutable maker optimism cosmos jupiter compound
  helium quant axie sonic story gate curve oasis amp bat ldo apt fil`.split(/\s+/),
);

/** Of those, the tickers that are also commonly written in capitals as words or abbreviations. */
export const AMBIGUOUS_TICKERS = new Set(
  'ONE NEAR LINK DOT ETC FLOW GAS SUN NOT CORE TRUMP PUMP SKY SAND BAT AMP APT VET RAY'.split(' '),
);

/** After an everyday word, one of these shows that the coin is meant. */
export const COIN_CUES = new Set(
  stemsOf(`price token tokens coin network blockchain protocol holders whales etf staking chain
    foundation usd usdt kurs preis netzwerk precio moneda цена курс токен монета сеть سعر عملة`),
);
