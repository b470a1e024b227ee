import { z } from 'zod';
import { articleQuerySchema } from './articles';
import { languageSchema, timeSchema } from './common';

export const MAX_QUERY_LENGTH = 200;

const boundSchema = timeSchema.refine((time) => time >= '1970', 'must be in 1970 or later');

/** `from` and `to` bound the time of publication, and both are included. */
export const searchQuerySchema = articleQuerySchema
  .pick({ language: true, cursor: true, limit: true })
  .extend({
    q: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
    from: boundSchema.optional(),
    to: boundSchema.optional(),
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const sourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  homeUrl: z.string().nullable(),
  languages: z.array(languageSchema),
});
export type Source = z.infer<typeof sourceSchema>;

export const sourceListSchema = z.object({ sources: z.array(sourceSchema) });
