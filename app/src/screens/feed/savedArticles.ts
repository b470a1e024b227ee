import { articleSchema, type ArticlePage } from '@crypto-news/core/api/articles';
import { z } from 'zod';
import { idFromName } from '../../platform/ids';
import { createCache } from '../../storage/cache';

const SAVED_PAGES = 3;
/** The saved pages of about ten feeds. */
const MAX_CACHED_LENGTH = 700_000;

const cache = createCache('feed', z.array(articleSchema), MAX_CACHED_LENGTH);

export const readSavedArticles = (listId: string) => cache.get(idFromName(listId));

export function saveArticles(listId: string, pages: ArticlePage[]): void {
  if (pages.length > SAVED_PAGES) return;
  const articles = pages.flatMap((page) => page.articles);
  void cache.set(idFromName(listId), articles);
}
