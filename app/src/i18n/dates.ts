import type { Language } from '@crypto-news/core/api/common';
import { SECOND } from '@crypto-news/core/time';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ru } from 'date-fns/locale/ru';

const LOCALES = { en: enUS, ru, de, es, ar };

/** An ISO 8601 string, milliseconds since 1970, or a date. All are shown in local time. */
type Instant = string | number | Date;

export const formatDate = (time: Instant, language: Language): string =>
  format(time, 'PP', { locale: LOCALES[language] });

export const formatTime = (time: Instant, language: Language): string =>
  format(time, 'p', { locale: LOCALES[language] });

export const formatDateTime = (time: Instant, language: Language): string =>
  format(time, 'PPp', { locale: LOCALES[language] });

/** The time alone for today, and with its date otherwise. */
export const formatMoment = (time: Instant, language: Language, now: number): string =>
  isSameDay(time, now) ? formatTime(time, language) : formatDateTime(time, language);

/** "5 minutes ago". A phone whose clock runs behind never shows an age in the future. */
export function formatAge(time: Instant, language: Language, now: number): string {
  const past = Math.min(new Date(time).getTime(), now - SECOND);
  return formatDistanceStrict(past, now, {
    locale: LOCALES[language],
    addSuffix: true,
    roundingMethod: 'floor',
  });
}
