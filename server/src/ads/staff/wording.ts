import type { Language } from '@crypto-news/core/api/common';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ru: 'Russian',
  de: 'German',
  es: 'Spanish',
  ar: 'Arabic',
};

export const formatCount = (count: number) => count.toLocaleString('en');

export const formatRate = (rate: number | null) =>
  rate === null ? '–' : `${(rate * 100).toFixed(1)}%`;

export const formatTime = (time: Date) => time.toISOString().slice(0, 16).replace('T', ' ');

export const capitalized = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export const categoryName = (id: string) => ({ defi: 'DeFi', nft: 'NFT' })[id] ?? capitalized(id);
