import { ApiError } from '../../api/errors';
import { request } from '../../api/request';
import { newId } from '../../platform/ids';
import { useEntitlement } from '../entitlement';
import { ownerFile } from '../owner';
import { saveAlert, switchAlert } from './edits';
import { alertRecords } from './records';
import { syncAlerts } from './sync';
import { installServer } from './testing/server';

jest.mock('../../api/request');

const RULE = {
  type: 'price',
  coinId: 'bitcoin',
  lower: null,
  upper: '100',
  currency: 'USD',
  repeat: 'once',
};
const recordOf = (id) => alertRecords.store.getState().content.records.get(id);
const fire = (id) => Object.assign(server.alerts.get(id), { state: 'triggered' });

async function add() {
  const id = newId();
  expect(await saveAlert(id, RULE)).toBe('saved');
  return id;
}

let server;
beforeEach(async () => {
  server = installServer();
  useEntitlement.setState({ status: 'free' });
  await ownerFile.change(() => 'device');
  await alertRecords.edit((alerts) => ({ remove: alerts.map(({ id }) => id) }));
  await syncAlerts();
});

test('edits made offline wait, and reach the server when it is back', async () => {
  const deleted = await add();
  await syncAlerts();
  server.isReachable = false;
  const id = await add();
  await alertRecords.remove(deleted);
  expect(await syncAlerts()).toBe(false);
  expect(recordOf(id).isUnsent).toBe(true);

  server.isReachable = true;
  expect(await syncAlerts()).toBe(true);
  expect([...server.alerts.keys()]).toEqual([id]);
  expect(recordOf(id).isUnsent).toBe(false);
});

test('a save whose reply was lost does not re-arm an alert that fired meanwhile', async () => {
  const id = await add();
  server.beforeReply = () => Promise.reject(new ApiError('timeout'));
  await syncAlerts();
  fire(id);
  await syncAlerts();
  expect(recordOf(id)).toMatchObject({ isUnsent: false, item: { state: 'triggered' } });
});

test('an edit made while another is on its way is not lost', async () => {
  const id = await add();
  server.beforeReply = () => saveAlert(id, { ...RULE, upper: '200' });
  expect(await syncAlerts()).toBe(false);
  await syncAlerts();
  expect(server.alerts.get(id).upper).toBe('200');
});

test('a server that lost the device gets its alerts again, but none that has fired', async () => {
  const [waiting, fired] = [await add(), await add()];
  await syncAlerts();
  fire(fired);
  await syncAlerts();

  server.alerts.clear();
  expect(await syncAlerts()).toBe(false);
  expect(await syncAlerts()).toBe(true);
  expect([...server.alerts.keys()]).toEqual([waiting]);
  expect(recordOf(fired).item.state).toBe('triggered');
});

test("an account's alert that another device deleted goes here too", async () => {
  await ownerFile.change(() => 'account-ann');
  const id = await add();
  await syncAlerts();
  server.alerts.clear();
  await syncAlerts();
  expect(recordOf(id).item).toBeNull();
});

test('only active alerts count toward the free limit', async () => {
  const [first, second] = [await add(), await add(), await add()];
  expect(await saveAlert(newId(), RULE)).toBe('past-limit');
  expect(await saveAlert(second, { ...RULE, upper: '5' })).toBe('saved');
  await switchAlert(first, false);
  await add();
  expect(await switchAlert(first, true)).toBe('past-limit');
  useEntitlement.setState({ status: 'pro' });
  expect(await switchAlert(first, true)).toBe('saved');
});

test("an alert past the server's limit is kept, and starts when there is room", async () => {
  server.activeLimit = 1;
  const [first, second] = [await add(), await add()];
  expect(await syncAlerts()).toBe(true);
  expect(recordOf(second).item.refusal).toBe('limit');

  await alertRecords.remove(first);
  await syncAlerts();
  expect([...server.alerts.keys()]).toEqual([second]);
  expect(recordOf(second).item.refusal).toBeUndefined();
});

test('an edit to an alert that was deleted elsewhere leaves the outbox', async () => {
  await add();
  request.mockRejectedValueOnce(new ApiError('refused', { status: 410 }));
  expect(await syncAlerts()).toBe(true);
  expect(alertRecords.getItems()).toEqual([]);
});
