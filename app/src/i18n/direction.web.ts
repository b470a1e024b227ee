import type { Language } from '@crypto-news/core/api/common';
import { isRightToLeft } from './language';

/** react-native-web mirrors start and end below a view that has `dir`. */
export const directionProps = (language: Language): object => ({
  dir: isRightToLeft(language) ? 'rtl' : 'ltr',
  lang: language,
});

export function setDirection(language: Language): boolean {
  Object.assign(document.documentElement, directionProps(language));
  return false;
}

export const reloadForDirection = async (): Promise<void> => location.reload();
