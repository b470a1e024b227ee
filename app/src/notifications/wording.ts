import type { Language } from '@crypto-news/core/api/common';
import { moneyFormat, type Figure } from '@crypto-news/core/money/format';
import type { Alert } from '../api/alerts';
import type { Notification } from '../api/notifications';
import { formatDateTime } from '../i18n/dates';
import { i18n } from '../i18n/i18n';
import { useMarket } from '../state/market/store';

type Measure = Pick<Alert, 'type' | 'currency'>;

export const unitOf = ({ type, currency }: Measure) => (type === 'btcDominance' ? '%' : currency);

export function formatWatched(value: Figure, { type, currency }: Measure, language: Language) {
  const format = moneyFormat(language);
  if (type === 'btcDominance') return format.percent(value);
  return type === 'price' ? format.price(value, currency) : format.compact(value, currency);
}

/** The same words for the banner, the log and the system's notification. */
export function describe(notification: Notification, language: Language) {
  const t = i18n.getFixedT(language, 'notifications');
  const time = formatDateTime(notification.createdAt, language);
  if (notification.kind !== 'alert') return { title: notification.title, body: time };

  const { alertType: type, coinId, side, currency, isSample } = notification;
  const coin = useMarket.getState().coins.get(coinId ?? '')?.symbol ?? coinId;
  const bound = moneyFormat(language).exact(notification.bound, unitOf({ type, currency }));
  const value = formatWatched(notification.value, { type, currency }, language);
  return {
    title: t(`${type}.${side}`, { coin, bound }),
    body: t(isSample ? 'sampleCrossing' : 'crossing', { value, time }),
  };
}
