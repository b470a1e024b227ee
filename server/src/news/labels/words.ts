export interface Word {
  text: string;
  /** Lower case, without Arabic's attached article or Russian's case ending. */
  stem: string;
  /** Written as `$ONE` or `(ONE)`. */
  isMarked: boolean;
}

const WORD = /([$(]?)([\p{L}\p{N}][\p{L}\p{N}\p{M}]*)(\)?)/gu;
const ARABIC_ARTICLE = /^(?:[وف]?[بك]?ال|لل)(?=..)/;
const RUSSIAN_ENDING = /(?<=[а-я]{3})(?:ами|ями|ов|ом|ой|ей|ах|ях|ия|ии|ию|[аяыиеую])$/;

function stemOf(text: string): string {
  const lower = text.toLowerCase();
  if (lower.charCodeAt(0) < 0x400) return lower;
  return lower
    .replace(/\p{M}|ـ/gu, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(ARABIC_ARTICLE, '')
    .replace(RUSSIAN_ENDING, '');
}

export const wordsOf = (text: string): Word[] =>
  Array.from(text.matchAll(WORD), ([, before, word = '', after]) => ({
    text: word,
    stem: stemOf(word),
    isMarked: before === '$' || (before === '(' && after === ')'),
  }));

export const stemsOf = (text: string): string[] => wordsOf(text).map(({ stem }) => stem);
