import type { AlertEdit } from '@crypto-news/core/api/alerts';
import { FREE_LIMITS } from '@crypto-news/core/limits';
import { Decimal } from '@crypto-news/core/money/decimal';
import { and, eq } from 'drizzle-orm';
import { hasPro } from '../billing/entitlement';
import type { Database } from '../db/database';
import { ApiError, invalidField } from '../http/errors';
import { applyFreeLimit, type AlertServices } from './freeLimit';
import { lockForEdit } from './locks';
import { isAlert } from './queries';
import { startWatching } from './series';
import { alertEdits, alerts, deletedAlerts, type AlertRow } from './tables';

const MOST_PER_OWNER = 10_000;
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

function toRule({ editId, type, coinId, currency, lower, upper, repeat }: AlertEdit) {
  const watched = { type, coinId: type === 'btcDominance' ? null : coinId };
  return { editId, ...watched, currency: currency ?? 'USD', lower, upper, repeat };
}
type Rule = ReturnType<typeof toRule>;

const isSameBound = (a: string | null, b: string | null) =>
  a && b ? new Decimal(a).eq(b) : a === b;

const watchesTheSame = (old: AlertRow, rule: Rule) =>
  (['type', 'coinId', 'currency'] as const).every((field) => old[field] === rule[field]) &&
  isSameBound(old.lower, rule.lower) &&
  isSameBound(old.upper, rule.upper);

async function requireActiveRoom(services: AlertServices, tx: Database, ownerId: string) {
  if (await hasPro(services, ownerId, tx)) return;
  const isActive = and(eq(alerts.ownerId, ownerId), eq(alerts.state, 'active'));
  const { activeAlerts } = FREE_LIMITS;
  if ((await tx.$count(alerts, isActive)) < activeAlerts) return;
  throw new ApiError(402, 'alert-limit', `More than ${activeAlerts} active alerts need PRO.`);
}

async function requireNewAlert(tx: Database, ownerId: string, id: string) {
  const isDeleted = and(eq(deletedAlerts.ownerId, ownerId), eq(deletedAlerts.alertId, id));
  if (await tx.$count(deletedAlerts, isDeleted)) {
    throw new ApiError(410, 'deleted', 'This alert was deleted. Save a new one under a new id.');
  }
  if ((await tx.$count(alerts, eq(alerts.ownerId, ownerId))) >= MOST_PER_OWNER) {
    throw new ApiError(409, 'too-many-alerts', `Delete some first: the most is ${MOST_PER_OWNER}.`);
  }
}

async function stateAfter(
  services: AlertServices,
  tx: Database,
  {
    ownerId,
    old,
    rule,
    asked,
  }: { ownerId: string; old?: AlertRow; rule: Rule; asked: AlertRow['state'] },
) {
  const isKept = asked === 'triggered' && old !== undefined;
  const state = isKept ? old.state : asked;
  if (state !== 'active') return { state, isPausedByLimit: isKept && old.isPausedByLimit };
  if (old?.state !== 'active') await requireActiveRoom(services, tx, ownerId);
  // Keeping the side keeps a crossing that is about to be notified.
  else if (watchesTheSame(old, rule)) return { state };
  return startWatching(tx, rule, services.market.snapshot());
}

/** Returns the alert as it then stands, which after a repeated `editId` is as it stood. */
export function saveAlert(services: AlertServices, ownerId: string, id: string, edit: AlertEdit) {
  const { db, clock, market } = services;
  const rule = toRule(edit);
  if (!CURRENCIES.has(rule.currency) && !(rule.currency in market.snapshot().rates.rates)) {
    throw invalidField('currency', 'is not a known fiat currency');
  }

  return db.transaction(async (tx) => {
    await lockForEdit(tx, ownerId);
    const now = clock.now();
    const [old] = await tx.select().from(alerts).where(isAlert(ownerId, id));
    if (!old) await requireNewAlert(tx, ownerId, id);
    const [firstTime] = await tx
      .insert(alertEdits)
      .values({ ownerId, alertId: id, editId: edit.editId, at: new Date(now) })
      .onConflictDoNothing()
      .returning();
    if (old && (!firstTime || old.editId === edit.editId)) return old;

    const asked = edit.state ?? 'active';
    const set = { ...rule, ...(await stateAfter(services, tx, { ownerId, old, rule, asked })) };
    // The phone's time keeps the order of alerts that were made offline, or are sent again.
    const madeAt = edit.createdAt ? Math.max(0, Math.min(Date.parse(edit.createdAt), now)) : now;
    const [saved] = await tx
      .insert(alerts)
      .values({ ownerId, id, createdAt: new Date(madeAt), ...set })
      .onConflictDoUpdate({ target: [alerts.ownerId, alerts.id], set })
      .returning();
    return saved as AlertRow;
  });
}

/** Marks an unknown id too, since its save may still be on the way. */
export const deleteAlert = (services: AlertServices, ownerId: string, id: string) =>
  services.db.transaction(async (tx) => {
    await lockForEdit(tx, ownerId);
    const at = new Date(services.clock.now());
    await tx.insert(deletedAlerts).values({ ownerId, alertId: id, at }).onConflictDoNothing();
    const [gone] = await tx.delete(alerts).where(isAlert(ownerId, id)).returning();
    if (gone?.state === 'active' && !(await hasPro(services, ownerId, tx))) {
      await applyFreeLimit(services, tx, ownerId);
    }
  });
