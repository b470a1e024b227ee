import { z } from 'zod';
import { createCache } from './cache';
import { createRecordFile } from './recordFile';
import { installDisk, problems } from './testing/disk';

jest.mock('../platform/crashReporter');

const KEY = 'v1/owner/device/trades';
const open = () => createRecordFile(KEY, z.object({ note: z.string() }));
const record = (id, note = 'a') => ({
  id: String(id),
  revision: 0,
  isUnsent: true,
  item: { note: note.repeat(250) },
});
const range = (count, from = 0) => Array.from({ length: count }, (_, index) => from + index);
const held = (file) => Object.fromEntries(file.store.getState().content.records);

async function afterRestart() {
  const file = open();
  await file.load();
  return held(file);
}

async function fileWith(count) {
  const file = open();
  await file.change(() => range(count).map((id) => record(id)));
  return file;
}

let disk;
beforeEach(() => {
  disk = installDisk();
});

test('100,000 records come back from small values, and an edit rewrites at most two', async () => {
  disk.used = () => 0;
  const file = await fileWith(100_000);
  disk.changesLeft = 2;
  expect(await file.change(() => [record(5, 'b')])).toBe(true);
  expect(disk.changesLeft).toBe(0);

  const stored = await afterRestart();
  expect(Object.keys(stored)).toHaveLength(100_000);
  expect(stored[5]).toEqual(record(5, 'b'));
  expect(Math.max(...[...disk.values.values()].map((text) => text.length))).toBeLessThan(65_000);
});

test('edits made at the same moment each see the one before', async () => {
  const file = open();
  await Promise.all(range(20).map(() => file.change(({ items }) => [record(items.length)])));
  expect(Object.keys(await afterRestart())).toHaveLength(20);
});

test('a deleted record leaves its marker on disk, and none of its content', async () => {
  const file = open();
  await file.change(() => [record('secret', 'x'), ...range(500).map((id) => record(id))]);
  await file.change(() => [{ ...record('secret'), item: null }]);
  expect((await afterRestart()).secret.item).toBeNull();
  expect([...disk.values.values()].join()).not.toContain('xxx');
});

test.each([0, 500])('a kill at any point saves all of an edit or none, over %i', async (count) => {
  const edit = range(700, 100).map((id) => record(id, 'b'));
  const outcomes = new Set();
  for (const changes of range(12)) {
    disk = installDisk();
    const file = await fileWith(count);
    const before = held(file);
    disk.changesLeft = changes;
    const isSaved = await file.change(() => edit);
    disk.changesLeft = Infinity;

    const edited = Object.fromEntries(edit.map((one) => [one.id, one]));
    const expected = isSaved ? { ...before, ...edited } : before;
    expect(held(file)).toEqual(expected);
    const restarted = open();
    await restarted.change(() => [record('next')]);
    expect(await afterRestart()).toEqual({ ...expected, next: record('next') });
    outcomes.add(isSaved);
  }
  expect(outcomes.size).toBe(2);
});

test('on a full disk the caches give way', async () => {
  const cache = createCache('feed', z.string(), 10_000);
  await cache.set('top', 'news'.repeat(1000));
  const file = await fileWith(3);
  disk.capacity = disk.used();

  expect(await file.change(() => [record('new')])).toBe(true);
  expect(await cache.get('top')).toBeNull();
  expect(problems()).toEqual([]);
});

test('with no cache left, the save fails, is shown, and changes nothing', async () => {
  const file = await fileWith(300);
  const before = { records: held(file), values: new Map(disk.values) };
  disk.capacity = disk.used() + 70_000;

  expect(await file.change(() => range(900, 200).map((id) => record(id, 'b')))).toBe(false);
  expect(problems()).toEqual(['saveFailed']);
  expect({ records: held(file), values: disk.values }).toEqual(before);
});

test.each([KEY, `${KEY}/0`])('damage to %s is set aside, and the rest is read', async (key) => {
  await fileWith(500);
  const lost = JSON.parse(disk.values.get(key)).rows.length;
  const damaged = disk.values.get(key).slice(0, -40);
  disk.values.set(key, damaged);

  await open().change(() => [record('new')]);
  expect(problems()).toEqual(['setAside']);
  expect(disk.keys('set-aside').map((name) => disk.values.get(name))).toEqual([damaged]);
  expect(Object.keys(await afterRestart())).toHaveLength(500 - lost + 1);
});

test('one bad record does not take its neighbours with it', async () => {
  await fileWith(3);
  disk.values.set(KEY, disk.values.get(KEY).replace('"revision":0', '"revision":"?"'));
  expect(Object.keys(await afterRestart())).toEqual(['1', '2']);
  expect(disk.keys('set-aside')).toHaveLength(1);
});

test('damage that cannot be set aside for lack of space is not written over', async () => {
  disk.values.set(KEY, '{"rows":[{"id"'.padEnd(1000));
  disk.capacity = disk.used();
  const before = new Map(disk.values);
  expect(await open().change(() => [record('new')])).toBe(false);
  expect(disk.values).toEqual(before);
});

test('a failed read blocks saving, and the next try reads again', async () => {
  await fileWith(3);
  const file = open();
  disk.unreadable.add(KEY);
  expect(await file.change(() => [record('new')])).toBe(false);
  expect(file.store.getState().status).toBe('failed');
  expect(problems()).toEqual(['loadFailed']);

  disk.unreadable.clear();
  await file.change(() => [record('new')]);
  expect(Object.keys(await afterRestart())).toHaveLength(4);
});

test('a record that the next start could not read is refused', async () => {
  const file = await fileWith(1);
  expect(await file.change(() => [{ ...record(1), item: { note: 5 } }])).toBe(false);
  expect(await file.change(() => [record(1, 'long'.repeat(1000))])).toBe(false);
  expect(Object.keys(await afterRestart())).toEqual(['0']);
});
