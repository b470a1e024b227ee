import { eq, sql } from 'drizzle-orm';
import { notifications } from '../push/tables';
import { applyFreeLimit, type AlertServices } from './freeLimit';
import { lockForEdit } from './locks';
import { alerts } from './tables';

/**
 * Moves a device's alerts and notifications to the account that signed in on it. Where both know
 * an id, the account's alert, or its deletion, stands. It is safe to repeat.
 */
export const adoptAlerts = (services: AlertServices, deviceId: string, accountId: string) =>
  services.db.transaction(async (tx) => {
    await lockForEdit(tx, accountId, deviceId);
    await tx.execute(sql`
      update alerts set owner_id = ${accountId}
      where owner_id = ${deviceId} and id not in (
        select id from alerts where owner_id = ${accountId}
        union select alert_id from deleted_alerts where owner_id = ${accountId})`);
    await tx.delete(alerts).where(eq(alerts.ownerId, deviceId));
    await tx.execute(sql`
      insert into alert_edits (owner_id, alert_id, edit_id, at)
      select ${accountId}, alert_id, edit_id, at from alert_edits where owner_id = ${deviceId}
      on conflict do nothing`);
    await tx.execute(sql`
      insert into deleted_alerts (owner_id, alert_id, at)
      select ${accountId}, alert_id, at from deleted_alerts where owner_id = ${deviceId}
      on conflict do nothing`);
    await tx
      .update(notifications)
      .set({ ownerId: accountId })
      .where(eq(notifications.ownerId, deviceId));
    await applyFreeLimit(services, tx, accountId);
  });
