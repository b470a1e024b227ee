import { LANGUAGES, type Language } from '@crypto-news/core/api/common';
import type { Database } from '../db/database';
import { adCampaigns, ads } from './tables';

interface HouseCampaign {
  id: string;
  name: string;
  link: string;
  texts: Record<Language, [title: string, body: string, button: string]>;
}

const HOUSE_CAMPAIGNS: HouseCampaign[] = [
  {
    id: '6f1c2a54-0b7e-4d39-9a41-3c5e8d20a001',
    name: 'House: PRO trial',
    link: 'app:Paywall',
    texts: {
      en: [
        'Try PRO free for 7 days',
        'No ads, and no limit on alerts or portfolios. The trial is for new subscribers.',
        'See PRO',
      ],
      ru: [
        '7 дней PRO бесплатно',
        'Без рекламы и без лимита на оповещения и портфели. Пробный период — для новых подписчиков.',
        'Узнать о PRO',
      ],
      de: [
        'PRO 7 Tage kostenlos testen',
        'Keine Werbung, unbegrenzt viele Alarme und Portfolios. Der Test gilt für neue Abos.',
        'PRO ansehen',
      ],
      es: [
        'Prueba PRO gratis 7 días',
        'Sin anuncios y sin límite de alertas ni carteras. La prueba es para nuevos suscriptores.',
        'Ver PRO',
      ],
      ar: [
        'جرّب PRO مجانًا لمدة 7 أيام',
        'بلا إعلانات وبلا حد للتنبيهات أو المحافظ. التجربة للمشتركين الجدد.',
        'اكتشف PRO',
      ],
    },
  },
  {
    id: '6f1c2a54-0b7e-4d39-9a41-3c5e8d20a002',
    name: 'House: set an alert',
    link: 'app:AlertForm',
    texts: {
      en: [
        'Stop checking the chart',
        'Pick a coin and a price, and we will tell you when it gets there.',
        'Set an alert',
      ],
      ru: [
        'Не нужно следить за графиком',
        'Выберите монету и цену, а мы сообщим, когда она будет достигнута.',
        'Настроить',
      ],
      de: [
        'Nicht ständig auf den Chart schauen',
        'Coin und Preis wählen: Wir melden uns, sobald er erreicht ist.',
        'Alarm anlegen',
      ],
      es: [
        'Deja de mirar el gráfico',
        'Elige una moneda y un precio, y te avisaremos cuando lo alcance.',
        'Crear alerta',
      ],
      ar: ['لا داعي لمراقبة الرسم البياني', 'اختر عملة وسعرًا وسنخبرك عند بلوغه.', 'أنشئ تنبيهًا'],
    },
  },
  {
    id: '6f1c2a54-0b7e-4d39-9a41-3c5e8d20a003',
    name: 'House: start a portfolio',
    link: 'app:Portfolios',
    texts: {
      en: [
        'Know where you stand',
        'Enter your trades and see your profit and loss in your own currency.',
        'Get started',
      ],
      ru: [
        'Узнайте свой результат',
        'Внесите сделки и смотрите прибыль и убыток в своей валюте.',
        'К портфелю',
      ],
      de: [
        'Gewinn und Verlust im Blick',
        'Trades eintragen und das Ergebnis in der eigenen Währung sehen.',
        'Zum Portfolio',
      ],
      es: [
        'Descubre cómo vas',
        'Anota tus operaciones y consulta tus ganancias y pérdidas en tu divisa.',
        'Crear cartera',
      ],
      ar: ['اعرف وضع محفظتك', 'سجّل صفقاتك وتابع أرباحك وخسائرك بعملتك.', 'أنشئ محفظة'],
    },
  },
];

/** Once: the ids are fixed, so what staff have edited or archived stays as they left it. */
export const addHouseCampaigns = (db: Database) =>
  db.transaction(async (tx) => {
    for (const { id, name, link, texts } of HOUSE_CAMPAIGNS) {
      const added = await tx
        .insert(adCampaigns)
        .values({ id, name, sponsor: 'Crypto News', state: 'active', priority: 0 })
        .onConflictDoNothing()
        .returning({ id: adCampaigns.id });
      if (added.length === 0) continue;
      await tx.insert(ads).values(
        LANGUAGES.map((language) => {
          const [title, body, button] = texts[language];
          return { campaignId: id, language, title, body, button, link };
        }),
      );
    }
  });
