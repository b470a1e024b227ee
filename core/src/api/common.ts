import { z } from 'zod';

export const LANGUAGES = ['en', 'ru', 'de', 'es', 'ar'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** ISO 8601 in UTC. */
export const timeSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const coinIdSchema = z.string().regex(/^[a-z0-9][a-z0-9._-]{0,127}$/, 'must be a coin id');
export const fiatSchema = z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code');

/** `code` is for programs. `field` and `retryAfterSeconds` come with the errors that have them. */
export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    retryAfterSeconds: z.number().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const tokenSchema = z.object({ token: z.string() });
