import { entitlementSchema, type Entitlement } from '@crypto-news/core/api/entitlement';
import { isPro } from '@crypto-news/core/limits';
import { HOUR, SECOND } from '@crypto-news/core/time';
import { create } from 'zustand';
import { reportUnlessOffline } from '../api/errors';
import { keepFresh } from '../api/keepFresh';
import { billing } from '../billing/billing';
import { clock } from '../platform/clock';
import { coalesce } from '../platform/queues';
import { onOwnerChange } from './owner';
import { createOwnedValue } from './storedValue';

const FREE: Entitlement = { plan: 'free', expiresAt: null };

interface EntitlementState {
  /** `loading` is not free: until it ends, show neither ads nor the Paywall. */
  status: 'loading' | 'free' | 'pro';
  entitlement: Entitlement | null;
}

export const useEntitlement = create<EntitlementState>(() => ({
  status: 'loading',
  entitlement: null,
}));

const stored = createOwnedValue('entitlement', entitlementSchema.nullable(), null);
/** Counts purchases and changes of owner. A reply asked for before the latest is out of date. */
let generation = 0;
let expiryTimer: ReturnType<typeof setTimeout> | undefined;

function show(entitlement: Entitlement | null): void {
  const now = clock.now();
  const status = entitlement === null ? 'loading' : isPro(entitlement, now) ? 'pro' : 'free';
  useEntitlement.setState({ status, entitlement });
  clearTimeout(expiryTimer);
  if (status !== 'pro' || !entitlement?.expiresAt) return;
  // At least hourly: a timer cannot span a year, and the grace after expiry has to end too.
  const left = Date.parse(entitlement.expiresAt) + SECOND - now;
  expiryTimer = setTimeout(refreshEntitlement, left > 0 ? Math.min(left, HOUR) : HOUR);
}

/** Takes the server's answer to a purchase or restore. It counts even if it cannot be saved. */
export async function setEntitlement(entitlement: Entitlement): Promise<void> {
  generation += 1;
  show(entitlement);
  await stored.change((old) =>
    old?.plan === entitlement.plan && old.expiresAt === entitlement.expiresAt
      ? undefined
      : entitlement,
  );
}

/** If the server cannot say, the last known entitlement stands, and with none the user is free. */
export const refreshEntitlement: () => Promise<boolean> = coalesce(async () => {
  const asked = generation;
  try {
    const entitlement = await billing.entitlement();
    if (asked === generation) await setEntitlement(entitlement);
    return true;
  } catch (error) {
    reportUnlessOffline(error, 'fetching the entitlement');
    if (asked === generation) show(useEntitlement.getState().entitlement ?? stored.get() ?? FREE);
    return false;
  }
});

export async function loadEntitlement(): Promise<void> {
  await stored.load();
  if (useEntitlement.getState().status === 'loading') show(stored.get());
}

export function startEntitlement(): void {
  const refresh = keepFresh(refreshEntitlement, 'entitlement');
  onOwnerChange(() => {
    generation += 1;
    show(null);
    void loadEntitlement().then(refresh);
  });
}
