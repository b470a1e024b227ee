import type { Alert } from '@crypto-news/core/api/alerts';
import { FREE_LIMITS } from '@crypto-news/core/limits';
import { isoTime } from '@crypto-news/core/time';
import { clock } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { useEntitlement } from '../entitlement';
import { alertRecords, isActive, type StoredAlert } from './records';

export type AlertRule = Pick<Alert, 'type' | 'coinId' | 'lower' | 'upper' | 'currency' | 'repeat'>;
type Outcome = 'saved' | 'past-limit' | 'failed';

async function edit(
  id: string,
  make: (old: StoredAlert | undefined) => StoredAlert | undefined,
): Promise<Outcome> {
  let isPastLimit = false;
  const isSaved = await alertRecords.edit((alerts) => {
    const made = make(alerts.find((alert) => alert.id === id));
    if (!made) return {};
    const { refusal, isPausedByLimit, ...alert } = made;
    const others = alerts.filter((other) => other.id !== id && isActive(other));
    // While the entitlement is unknown, the server decides.
    const isLimited = useEntitlement.getState().status === 'free' && isActive(alert);
    isPastLimit = isLimited && others.length >= FREE_LIMITS.activeAlerts;
    return isPastLimit ? {} : { save: [{ ...alert, editId: newId() }] };
  });
  if (!isSaved) return 'failed';
  return isPastLimit ? 'past-limit' : 'saved';
}

/** Saving sets a triggered alert going again, but leaves one that its owner paused. */
export const saveAlert = (id: string, rule: AlertRule): Promise<Outcome> =>
  edit(id, (old) => ({
    ...(old ?? { id, editId: id, createdAt: isoTime(clock.now()), lastTriggeredAt: null }),
    ...rule,
    state: old?.state === 'paused' && !old.isPausedByLimit ? 'paused' : 'active',
  }));

export const switchAlert = (id: string, isOn: boolean): Promise<Outcome> =>
  edit(id, (old) => old && { ...old, state: isOn ? 'active' : 'paused' });
