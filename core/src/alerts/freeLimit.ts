import type { Alert } from '../api/alerts';
import { FREE_LIMITS } from '../limits';

/**
 * Brings an owner's alerts, given oldest first, in line with their plan. An alert that its owner
 * paused is never resumed.
 */
export function fitToPlan<Item extends Pick<Alert, 'state' | 'isPausedByLimit'>>(
  alerts: Item[],
  isPro: boolean,
): { pause: Item[]; resume: Item[] } {
  const limit = isPro ? Infinity : FREE_LIMITS.activeAlerts;
  const active = alerts.filter(({ state }) => state === 'active');
  const held = alerts.filter(({ isPausedByLimit }) => isPausedByLimit);
  return { pause: active.slice(limit), resume: held.slice(0, Math.max(0, limit - active.length)) };
}
