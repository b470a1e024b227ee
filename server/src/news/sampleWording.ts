import type { CategoryId } from '@crypto-news/core/api/articles';
import type { Language } from '@crypto-news/core/api/common';

type Wording = Record<Language, string>;

/** Explainers only: a sample that is read out of context must claim nothing about a real coin. */
export const SAMPLE_TOPICS: { categoryId: CategoryId; title: Wording }[] = [
  {
    categoryId: 'markets',
    title: {
      en: 'What moves the price of {coin}, and what only seems to',
      ru: 'Что на самом деле движет ценой {coin}',
      de: 'Was den Kurs von {coin} wirklich bewegt',
      es: 'Qué mueve de verdad el precio de {coin}',
      ar: 'ما الذي يحرّك سعر {coin} حقًا؟',
    },
  },
  {
    categoryId: 'security',
    title: {
      en: 'Five habits that keep your {coin} wallet safe',
      ru: 'Пять привычек, которые защитят ваш кошелёк {coin}',
      de: 'Fünf Gewohnheiten, die deine Wallet für {coin} schützen',
      es: 'Cinco hábitos que protegen tu cartera de {coin}',
      ar: 'خمس عادات تحمي محفظة {coin} الخاصة بك',
    },
  },
  {
    categoryId: 'regulation',
    title: {
      en: 'The questions that regulators ask about {coin}',
      ru: 'Какие вопросы регуляторы задают о {coin}',
      de: 'Welche Fragen Aufsichtsbehörden zu {coin} stellen',
      es: 'Las preguntas que los reguladores se hacen sobre {coin}',
      ar: 'الأسئلة التي تطرحها الجهات التنظيمية عن {coin}',
    },
  },
  {
    categoryId: 'defi',
    title: {
      en: 'Lending {coin} in DeFi: where the yield comes from, and who bears the risk',
      ru: 'Займы в {coin} через DeFi: откуда берётся доходность и кто несёт риск',
      de: '{coin} über DeFi verleihen: Woher die Rendite kommt und wer das Risiko trägt',
      es: 'Prestar {coin} en DeFi: de dónde sale el rendimiento y quién asume el riesgo',
      ar: 'إقراض {coin} في التمويل اللامركزي: من أين يأتي العائد ومن يتحمل المخاطر',
    },
  },
  {
    categoryId: 'technology',
    title: {
      en: 'How a {coin} transfer gets confirmed',
      ru: 'Как подтверждается перевод {coin}',
      de: 'Wie eine Überweisung mit {coin} bestätigt wird',
      es: 'Cómo se confirma una transferencia de {coin}',
      ar: 'كيف يتم تأكيد تحويل {coin}',
    },
  },
  {
    categoryId: 'business',
    title: {
      en: 'What a small shop should weigh before accepting {coin}',
      ru: 'Что учесть небольшому магазину, прежде чем принимать {coin}',
      de: 'Was kleine Läden bedenken sollten, bevor sie {coin} annehmen',
      es: 'Qué debe valorar un comercio antes de aceptar {coin}',
      ar: 'ما الذي ينبغي لمتجر صغير مراعاته قبل قبول {coin}',
    },
  },
  {
    categoryId: 'nft',
    title: {
      en: 'Paying for an NFT with {coin}: what you own afterwards',
      ru: 'Покупка NFT за {coin}: чем вы владеете на самом деле',
      de: 'Ein NFT mit {coin} bezahlen: Was dir danach gehört',
      es: 'Pagar un NFT con {coin}: qué es tuyo después',
      ar: 'شراء رمز غير قابل للاستبدال بعملة {coin}: ماذا تملك بعد ذلك؟',
    },
  },
  {
    categoryId: 'markets',
    title: {
      en: 'How to read a {coin} candle chart',
      ru: 'Как читать свечной график {coin}',
      de: 'So liest du den Kerzenchart von {coin}',
      es: 'Cómo leer un gráfico de velas de {coin}',
      ar: 'كيف تقرأ مخطط الشموع لعملة {coin}',
    },
  },
  {
    categoryId: 'security',
    title: {
      en: 'How to spot a fake {coin} giveaway',
      ru: 'Как распознать фальшивую раздачу {coin}',
      de: 'So erkennst du falsche Gewinnspiele mit {coin}',
      es: 'Cómo detectar un falso sorteo de {coin}',
      ar: 'كيف تكتشف عروض توزيع {coin} المزيفة',
    },
  },
  {
    categoryId: 'regulation',
    title: {
      en: 'Which records to keep for tax when you sell {coin}',
      ru: 'Какие записи сохранить для налоговой при продаже {coin}',
      de: 'Welche Belege du beim Verkauf von {coin} für die Steuer brauchst',
      es: 'Qué registros guardar para los impuestos al vender {coin}',
      ar: 'ما السجلات التي تحتفظ بها للضرائب عند بيع {coin}',
    },
  },
  {
    categoryId: 'technology',
    title: {
      en: 'Why network fees for {coin} rise and fall',
      ru: 'Почему комиссии за переводы {coin} то растут, то падают',
      de: 'Warum die Netzwerkgebühren bei {coin} schwanken',
      es: 'Por qué suben y bajan las comisiones de red de {coin}',
      ar: 'لماذا ترتفع رسوم شبكة {coin} وتنخفض',
    },
  },
];

export const SAMPLE_EXCERPT: Wording = {
  en: 'This is a sample article about {coin}, written to show how the app works. It is not news or advice. Articles from real sources appear here once the server collects them.',
  ru: 'Это пример статьи о {coin}, написанный для показа работы приложения. Это не новость и не совет. Статьи из настоящих источников появятся здесь, когда сервер их соберёт.',
  de: 'Dies ist ein Beispielartikel über {coin}, der zeigt, wie die App funktioniert. Er ist weder Nachricht noch Beratung. Artikel aus echten Quellen erscheinen hier, sobald der Server sie sammelt.',
  es: 'Este es un artículo de ejemplo sobre {coin}, escrito para mostrar cómo funciona la app. No es una noticia ni un consejo. Los artículos de fuentes reales aparecerán aquí cuando el servidor los recopile.',
  ar: 'هذه مقالة تجريبية عن {coin} كُتبت لعرض طريقة عمل التطبيق، وليست خبرًا ولا نصيحة. تظهر هنا مقالات المصادر الحقيقية بعد أن يجمعها الخادم.',
};

export const SAMPLE_SOURCE_NAMES: Record<Language, [string, string, string]> = {
  en: ['Sample Daily', 'Sample Wire', 'Sample Review'],
  ru: ['Пример: Вестник', 'Пример: Лента', 'Пример: Обзор'],
  de: ['Beispiel-Kurier', 'Beispiel-Ticker', 'Beispiel-Rundschau'],
  es: ['Diario de Ejemplo', 'Agencia de Ejemplo', 'Revista de Ejemplo'],
  ar: ['صحيفة تجريبية', 'وكالة تجريبية', 'مجلة تجريبية'],
};
