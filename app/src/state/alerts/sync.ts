import type { Alert } from '@crypto-news/core/api/alerts';
import { deleteAlert, fetchAlerts, putAlert } from '../../api/alerts';
import { hasStatus, isTemporary, reportUnlessOffline } from '../../api/errors';
import { keepFresh } from '../../api/keepFresh';
import { reportError } from '../../platform/crashReporter';
import { coalesce } from '../../platform/queues';
import type { RecordFile, StoredRecord } from '../../storage/recordFile';
import { useEntitlement } from '../entitlement';
import { currentOwner, onOwnerChange } from '../owner';
import { alertRecords, type StoredAlert } from './records';

type AlertRecord = StoredRecord<StoredAlert>;
type AlertRecords = ReadonlyMap<string, AlertRecord>;

const recordsOf = (file: RecordFile<StoredAlert>) => file.store.getState().content.records;

/** Sends one edit, and gives the record as it then stands. Rejects if it is worth trying again. */
async function deliver(record: AlertRecord): Promise<AlertRecord> {
  const { id, item } = record;
  try {
    await (item ? putAlert(item) : deleteAlert(id));
    return { ...record, isUnsent: false, item: item && { ...item, refusal: undefined } };
  } catch (error) {
    // Another of the owner's devices has deleted it.
    if (hasStatus(error, 410)) return { ...record, isUnsent: false, item: null };
    if (!item && hasStatus(error, 404)) return { ...record, isUnsent: false };
    if (!item || isTemporary(error) || hasStatus(error, 401)) throw error;
    const refusal = hasStatus(error, 402) ? 'limit' : 'invalid';
    if (refusal === 'invalid') reportError(error, 'sending an alert');
    return { ...record, item: { ...item, refusal } };
  }
}

/** Deleting and pausing go first, since they make room under the free limit. Then oldest first. */
function outboxOf(records: AlertRecords): AlertRecord[] {
  const place = ({ item }: AlertRecord) =>
    item?.state === 'active' ? Date.parse(item.createdAt) : 0;
  return [...records.values()]
    .filter(({ isUnsent }) => isUnsent)
    .sort((a, b) => place(a) - place(b));
}

/** What the server's list changes here. Only this phone edits a signed-out user's alerts. */
function reconcile(records: AlertRecords, listed: Alert[], isSignedOut: boolean): AlertRecord[] {
  const remote = new Map(listed.map((alert) => [alert.id, alert]));
  return [...new Set([...records.keys(), ...remote.keys()])].flatMap((id) => {
    const record = records.get(id);
    const item = remote.get(id) ?? null;
    if (!record) return { id, revision: 0, isUnsent: false, item };
    if (record.isUnsent || JSON.stringify(item) === JSON.stringify(record.item)) return [];
    if (!isSignedOut || (item && record.item)) return { ...record, item };
    // The server has lost what we sent. An alert that has fired needs no watching, nor a second go.
    return record.item?.state === 'triggered' ? [] : { ...record, isUnsent: true };
  });
}

/** Empties the outbox, then takes each alert's state from the server. False means try again. */
export const syncAlerts: () => Promise<boolean> = coalesce(async () => {
  if (!(await alertRecords.load())) return false;
  const owner = currentOwner();
  const file = alertRecords.fileOf(owner);
  try {
    for (const record of outboxOf(recordsOf(file))) {
      if (owner !== currentOwner()) return false;
      const sent = await deliver(record);
      // An edit made while this one was on its way stays in the outbox.
      await file.change(({ records }) => (records.get(record.id) === record ? [sent] : []));
    }
    const listed = await fetchAlerts();
    if (owner !== currentOwner()) return false;
    await file.change(({ records }) => reconcile(records, listed, owner === 'device'));
    return outboxOf(recordsOf(file)).every(({ item }) => item?.refusal);
  } catch (error) {
    reportUnlessOffline(error, 'syncing alerts');
    return false;
  }
});

export function startAlerts(): void {
  const sync = keepFresh(syncAlerts, 'alerts');
  onOwnerChange(sync);
  useEntitlement.subscribe(({ status }, previous) => {
    if (previous.status !== 'loading' && status !== previous.status) void sync();
  });
  alertRecords.store.subscribe(({ content }, previous) => {
    // The user's edits go at once. What a sync puts back waits for the backoff, so it cannot loop.
    const isEdit = ({ id, item }: AlertRecord) =>
      item?.editId !== previous.content.records.get(id)?.item?.editId;
    if (outboxOf(content.records).some(isEdit)) void sync();
  });
}
