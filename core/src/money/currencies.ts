/** The coins that totals can be shown in, with their ids. */
export const DISPLAY_COINS: Record<string, string> = { BTC: 'bitcoin', ETH: 'ethereum' };

export const displayPlaces = (currency: string): number => (currency in DISPLAY_COINS ? 8 : 2);

/** No two are alike. Any other currency is written with its code. */
export const CURRENCY_SIGNS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  RUB: '₽',
  INR: '₹',
  KRW: '₩',
  TRY: '₺',
  UAH: '₴',
  ILS: '₪',
  PHP: '₱',
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  HKD: 'HK$',
  MXN: 'MX$',
  NZD: 'NZ$',
};

const DOLLAR_SIGN_USERS = ['ARS', 'AUD', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD'];

const LOCAL_SIGNS: Record<string, string[]> = {
  ...Object.fromEntries(DOLLAR_SIGN_USERS.map((currency) => [currency, ['$']])),
  USD: ['US$', '$US'],
  RUB: ['руб.', 'руб', 'р.'],
  CNY: ['¥', '￥', '元'],
  JPY: ['￥', '円'],
  AED: ['د.إ.', 'د.إ'],
  SAR: ['ر.س.', 'ر.س', '﷼'],
  EGP: ['ج.م.', 'ج.م', 'E£'],
  CZK: ['Kč'],
  PLN: ['zł'],
  THB: ['฿'],
  BTC: ['₿'],
  ETH: ['Ξ'],
  '%': ['٪'],
};

/** Every way that people mark an amount as being in `unit`: a currency, a ticker or `%`. */
export const signsOf = (unit: string): string[] =>
  [unit, CURRENCY_SIGNS[unit] ?? []].concat(LOCAL_SIGNS[unit] ?? []).flat();
