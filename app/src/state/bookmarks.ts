import { articleSchema, type Article } from '@crypto-news/core/api/articles';
import { timeSchema } from '@crypto-news/core/api/common';
import { useMemo } from 'react';
import { z } from 'zod';
import { clock } from '../platform/clock';
import { createRecordStore } from './records';

/** Its id is its article's. It keeps a copy of the article, which the server forgets in time. */
const bookmarkSchema = z.object({ id: z.uuid(), savedAt: timeSchema, article: articleSchema });
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const bookmarkRecords = createRecordStore('bookmarks', bookmarkSchema);

/** The last saved first. */
export function useBookmarks(): Bookmark[] {
  const bookmarks = bookmarkRecords.useItems();
  return useMemo(
    () => [...bookmarks].sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt)),
    [bookmarks],
  );
}

export const useBookmark = (articleId: string): Bookmark | undefined =>
  bookmarkRecords.useItems().find(({ id }) => id === articleId);

export const addBookmark = (article: Article): Promise<boolean> =>
  bookmarkRecords.save({ id: article.id, savedAt: new Date(clock.now()).toISOString(), article });
