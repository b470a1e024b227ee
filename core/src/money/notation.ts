import type { Language } from '../api/common';

export interface Notation {
  groupMark: string;
  decimalMark: string;
  /** `$5` and `5%`, against `5 $` and `5 %`. */
  isTight: boolean;
  /** Thousands, millions, billions and trillions. */
  scales: [string, string, string, string];
}

export const NO_BREAK_SPACE = '\u00a0';
const spaced = (word: string) => NO_BREAK_SPACE + word;
const LETTERS: Notation['scales'] = ['K', 'M', 'B', 'T'];

/**
 * Written out, because `Intl.NumberFormat` takes floats on Hermes, lacks compact notation on iOS,
 * and differs between phones. Arabic takes Western digits and letters, as exchanges write them.
 */
export const NOTATIONS: Record<Language, Notation> = {
  en: { groupMark: ',', decimalMark: '.', isTight: true, scales: LETTERS },
  ar: { groupMark: ',', decimalMark: '.', isTight: true, scales: LETTERS },
  de: {
    groupMark: '.',
    decimalMark: ',',
    isTight: false,
    scales: [spaced('Tsd.'), spaced('Mio.'), spaced('Mrd.'), spaced('Bio.')],
  },
  es: {
    groupMark: '.',
    decimalMark: ',',
    isTight: false,
    scales: [spaced('mil'), spaced('M'), spaced('mil') + spaced('M'), spaced('B')],
  },
  ru: {
    groupMark: NO_BREAK_SPACE,
    decimalMark: ',',
    isTight: false,
    scales: [spaced('тыс.'), spaced('млн'), spaced('млрд'), spaced('трлн')],
  },
};
