import type { Language } from '@crypto-news/core/api/common';
import { useTranslation } from 'react-i18next';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ru: 'Русский',
  de: 'Deutsch',
  es: 'Español',
  ar: 'العربية',
};

export const isRightToLeft = (language: Language): boolean => language === 'ar';

/** The language that the interface is drawn in now. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
