import type { Language } from '../api/common';
import { CURRENCY_SIGNS, displayPlaces } from './currencies';
import { Decimal, type DecimalValue } from './decimal';
import { NO_BREAK_SPACE, NOTATIONS } from './notation';

const UNKNOWN = '—';
const MINUS = '\u2212';
const PRICE_DIGITS = 4;
const QUANTITY_PLACES = 8;
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';

/** Null and undefined are unknown, and are written as a dash. */
export type Figure = DecimalValue | null | undefined;

/** Decided after rounding, so that the sign, the colour and the digits always agree. */
export type Trend = 'gain' | 'loss' | 'flat' | 'unknown';
export interface SignedText {
  text: string;
  trend: Trend;
}

/** Gives plain digits for a size, such as `1234.50`, and what follows them, such as `M`. */
type Rounding = (size: Decimal) => string | [digits: string, scale: string];
type Labelling = (number: string) => string;

const unlabelled: Labelling = (number) => number;
const toPlaces = (places: number) => (size: Decimal) => size.toFixed(places);

const toPriceDigits = (currency: string) => (size: Decimal) => {
  const significant = size.precision(PRICE_DIGITS);
  const power = significant.e ?? 0;
  return power < 0
    ? significant.toFixed(PRICE_DIGITS - 1 - power)
    : size.toFixed(displayPlaces(currency));
};

const foldZeros = (digits: string) =>
  digits.replace(/^0\.(0{6,})(?=[1-9])/, (_, zeros: string) => {
    const count = String(zeros.length).replace(/\d/g, (digit) => SUBSCRIPTS.charAt(Number(digit)));
    return `0.0${count}`;
  });

function toQuantityDigits(size: Decimal) {
  const rounded = size.decimalPlaces(QUANTITY_PLACES);
  return (rounded.isZero() ? size : rounded).toFixed();
}

function createMoneyFormat(language: Language) {
  const { groupMark, decimalMark, isTight, scales } = NOTATIONS[language];

  // Left-to-right isolation keeps sign, digits and unit in order inside a right-to-left sentence.
  const isolate = (text: string) => (language === 'ar' ? `\u2066${text}\u2069` : text);

  function localize(digits: string) {
    const [whole = '', fraction] = digits.split('.');
    const grouped = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, groupMark) : whole;
    return fraction ? grouped + decimalMark + fraction : grouped;
  }

  function write(figure: Figure, round: Rounding, label: Labelling, plus = ''): SignedText {
    const value = figure == null ? undefined : new Decimal(figure);
    if (!value?.isFinite()) return { text: UNKNOWN, trend: 'unknown' };
    const rounded = round(value.abs());
    const [digits, scale] = typeof rounded === 'string' ? [rounded, ''] : rounded;
    const text = label(localize(digits) + scale);
    if (!/[1-9]/.test(digits)) return { text: isolate(text), trend: 'flat' };
    return value.isNegative()
      ? { text: isolate(MINUS + text), trend: 'loss' }
      : { text: isolate(plus + text), trend: 'gain' };
  }

  const inUnit = (unit?: string): Labelling =>
    unit ? (number) => number + NO_BREAK_SPACE + unit : unlabelled;
  const inPercent: Labelling = isTight ? (number) => `${number}%` : inUnit('%');

  function inCurrency(currency: string): Labelling {
    const sign = CURRENCY_SIGNS[currency];
    return sign && isTight ? (number) => sign + number : inUnit(sign ?? currency);
  }

  const toScale = (size: Decimal): [string, string] => {
    // Rounding first carries 999,999 over to 1.00M.
    const steps = Math.min(Math.floor((size.precision(5).e ?? 0) / 3), scales.length);
    if (steps <= 0) return [size.toFixed(2), ''];
    return [size.shiftedBy(-3 * steps).toFixed(2), scales[steps - 1] ?? ''];
  };

  const amount = (figure: Figure, currency: string, plus?: string) =>
    write(figure, toPlaces(displayPlaces(currency)), inCurrency(currency), plus);

  return {
    /** `$1,234.50`, `0.50000000 BTC`. */
    money: (figure: Figure, currency: string) => amount(figure, currency).text,

    /** `+$12.00`, `−$3.10`, `$0.00`. */
    signedMoney: (figure: Figure, currency: string) => amount(figure, currency, '+'),

    /** A unit price: `$64,210.55`, `$0.00002310`. */
    price: (figure: Figure, currency: string) =>
      write(figure, toPriceDigits(currency), inCurrency(currency)).text,

    /** A unit price for a narrow cell, with a long run of zeros counted: `$0.0₁₇3840`. */
    shortPrice: (figure: Figure, currency: string) =>
      write(figure, (size) => foldZeros(toPriceDigits(currency)(size)), inCurrency(currency)).text,

    /** `1.5 BTC`. Dust that would round to 0 keeps all its digits. */
    quantity: (figure: Figure, ticker?: string) =>
      write(figure, toQuantityDigits, inUnit(ticker)).text,

    /** `54.20%`, from 54.2. */
    percent: (figure: Figure) => write(figure, toPlaces(2), inPercent).text,

    /** `+1.20%`, `−0.35%`, `0.00%`. */
    signedPercent: (figure: Figure) => write(figure, toPlaces(2), inPercent, '+'),

    /** A market cap or volume, `$1.23T`; without a currency a supply, `19.80M`. */
    compact: (figure: Figure, currency?: string) =>
      write(figure, toScale, currency ? inCurrency(currency) : unlabelled).text,

    /** Every digit of an amount that someone typed. `unit` is a currency, a ticker or `%`. */
    exact(figure: Figure, unit?: string) {
      const isFiat = unit !== undefined && unit in CURRENCY_SIGNS;
      const round = (size: Decimal) =>
        isFiat && size.decimalPlaces() === 1 ? size.toFixed(2) : size.toFixed();
      const label = unit === '%' ? inPercent : isFiat ? inCurrency(unit) : inUnit(unit);
      return write(figure, round, label).text;
    },

    /** The text for an input field, which `parseAmount` reads back as the same value. */
    editable: (value: DecimalValue) => new Decimal(value).toFixed().replace('.', decimalMark),
  };
}

export type MoneyFormat = ReturnType<typeof createMoneyFormat>;

const formats: Partial<Record<Language, MoneyFormat>> = {};

/** The same object for each call with a language, so it is safe as a hook dependency. */
export const moneyFormat = (language: Language): MoneyFormat =>
  (formats[language] ??= createMoneyFormat(language));
