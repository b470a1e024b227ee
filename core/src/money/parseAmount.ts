import type { Language } from '../api/common';
import { AMOUNT_RULES, MAX_WHOLE_DIGITS, type AmountKind } from './amountSchemas';
import { signsOf } from './currencies';
import { Decimal } from './decimal';
import { NOTATIONS, type Notation } from './notation';

export type AmountFault =
  | 'empty'
  | 'not-a-number'
  | 'bad-grouping'
  | 'other-currency'
  | 'negative'
  | 'zero'
  | 'too-many-decimals'
  | 'too-large';

/** Values are plain decimal strings that pass the schema of their kind. */
export type AmountReading =
  { ok: true; value: string; otherReading?: string } | { ok: false; reason: AmountFault };

export interface AmountContext {
  language: Language;
  kind: AmountKind;
  /** What the amount counts: a currency code, a ticker or `%`. Its signs may be typed along. */
  unit?: string;
}

const MAX_EXPONENT = 100;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Arabic-Indic, Persian and full-width. Each run starts at a multiple of 16. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const ONLY_EVER_GROUPING = /[\s'’\u066c]/g;
const ARABIC_DECIMAL_MARK = '\u066b';
const ANY_CURRENCY = /[$£¥฿﷼￥\u20a0-\u20c1]|\d\s*[A-Z]{3,5}$|^[A-Z]{3,5}\s*\d/;
const NUMBER = /^\+?(?=[.,\u066b]?\d)([\d.,\u066b ]+)(?:e([+-]?\d+))?$/i;

const refuse = (reason: AmountFault): AmountReading => ({ ok: false, reason });

function withoutUnit(text: string, unit: string): string {
  const lowerText = text.toLowerCase();
  for (const sign of signsOf(unit).sort((a, b) => b.length - a.length)) {
    // A ticker such as 1INCH or API3 needs a space, or it would take digits from the number.
    const prefix = sign.toLowerCase().replace(/\d$/, '$& ');
    const suffix = sign.toLowerCase().replace(/^\d/, ' $&');
    if (lowerText.endsWith(suffix)) return text.slice(0, -suffix.length).trim();
    if (/\D/.test(sign) && lowerText.startsWith(prefix)) return text.slice(prefix.length).trim();
  }
  return text;
}

/** `decimalMark` may be absent from the text. Every other mark must group in threes. */
function readDigits(text: string, decimalMark: string): string | undefined {
  const [whole = '', fraction = '', ...rest] = text.split(decimalMark);
  const isWholeValid = /^\d*$|^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/.test(whole);
  if (!isWholeValid || /\D/.test(fraction) || rest.length > 0) return undefined;
  return `0${whole.replace(/\D/g, '')}.${fraction}0`;
}

/** The reading to take, and then the other one where the text has two. */
function readings(text: string, notation: Notation, isScientific: boolean) {
  const marks = text.match(/[.,]/g) ?? [];
  const lastMark = marks[marks.length - 1];
  const asGrouping = readDigits(text, ARABIC_DECIMAL_MARK);
  if (!lastMark || text.includes(ARABIC_DECIMAL_MARK)) return [asGrouping];

  const asDecimal = readDigits(text, lastMark);
  if (!asDecimal || !asGrouping) return [asDecimal ?? asGrouping];
  if (isScientific || lastMark === notation.decimalMark) return [asDecimal];
  return lastMark === notation.groupMark ? [asGrouping, asDecimal] : [asDecimal, asGrouping];
}

function checked(value: Decimal, kind: AmountKind): AmountReading {
  const { places, allowsZero } = AMOUNT_RULES[kind];
  if (value.isZero() && !allowsZero) return refuse('zero');
  if ((value.e ?? 0) >= MAX_WHOLE_DIGITS) return refuse('too-large');
  if ((value.decimalPlaces() ?? 0) > places) return refuse('too-many-decimals');
  return { ok: true, value: value.toFixed() };
}

/** Reads an amount as people type or paste it, in the notation of any language. */
export function parseAmount(typed: string, { language, kind, unit }: AmountContext): AmountReading {
  const plain = typed
    .replace(DIRECTION_MARKS, '')
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(ONLY_EVER_GROUPING, ' ')
    .replace(/\u060c/g, ',')
    .replace(/[\u2212\u2013]/g, '-')
    .trim();
  if (plain === '') return refuse('empty');

  const bare = unit ? withoutUnit(plain, unit) : plain;
  if (/^-.*\d/.test(bare)) return refuse('negative');
  const [, digits, exponent] = NUMBER.exec(bare) ?? [];
  if (!digits) return refuse(ANY_CURRENCY.test(bare) ? 'other-currency' : 'not-a-number');

  const [first, second] = readings(digits, NOTATIONS[language], exponent !== undefined);
  if (!first) return refuse('bad-grouping');
  const power = Number(exponent ?? 0);
  if (Math.abs(power) > MAX_EXPONENT) return refuse(power > 0 ? 'too-large' : 'too-many-decimals');

  const reading = checked(new Decimal(first).shiftedBy(power), kind);
  return reading.ok && second
    ? { ...reading, otherReading: new Decimal(second).toFixed() }
    : reading;
}
