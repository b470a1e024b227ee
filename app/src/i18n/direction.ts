import type { Language } from '@crypto-news/core/api/common';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { isRightToLeft } from './language';

/** Returns whether the app must reload: a phone reads the direction only at launch. */
export function setDirection(language: Language): boolean {
  const isRtl = isRightToLeft(language);
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  return I18nManager.isRTL !== isRtl;
}

export const reloadForDirection = (): Promise<void> => reloadAppAsync('Text direction changed');

/** For a view at the root of a window. Only the web needs any. */
export const directionProps: (language: Language) => object = () => ({});
