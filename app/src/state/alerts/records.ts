import { alertSchema } from '@crypto-news/core/api/alerts';
import { z } from 'zod';
import { createRecordStore } from '../records';

const storedAlertSchema = alertSchema.extend({
  /** Why the server turned this edit down. It stays unsent, and is offered again at each sync. */
  refusal: z.enum(['limit', 'invalid']).optional(),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

/** The unsent records are the outbox. */
export const alertRecords = createRecordStore('alerts', storedAlertSchema);

export const isActive = ({ state, refusal, isPausedByLimit }: StoredAlert): boolean =>
  state === 'active' && !refusal && !isPausedByLimit;
