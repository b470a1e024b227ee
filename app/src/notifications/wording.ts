import type { Alert } from '@crypto-news/core/api/alerts';
import type { Notification } from '@crypto-news/core/api/notifications';
import type { Language } from '@crypto-news/core/api/common';
import { moneyFormat, type Figure } from '@crypto-news/core/money/format';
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
  const format = moneyFormat(language);
  const { coinId } = notification;
  const coin = useMarket.getState().coins.get(coinId ?? '')?.symbol ?? coinId;
  if (notification.kind === 'marketEvent') {
    const { event } = notification;
    if (event.type === 'article') return { title: event.title, body: time };
    return {
      title: t('move', { coin, change: format.signedPercent(event.change1h).text }),
      body: t('crossing', { value: format.price(event.price, 'USD'), time }),
    };
  }

  const { alertType: type, side, currency, isSample } = notification;
  const bound = format.exact(notification.bound, unitOf({ type, currency }));
  const value = formatWatched(notification.value, { type, currency }, language);
  return {
    title: t(`${type}.${side}`, { coin, bound }),
    body: t(isSample ? 'sampleCrossing' : 'crossing', { value, time }),
  };
}
