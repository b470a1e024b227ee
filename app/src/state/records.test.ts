import { z } from 'zod';
import { installDisk } from '../storage/testing/disk';
import { ownerFile } from './owner';
import { createRecordStore } from './records';

const open = () => createRecordStore('portfolios', z.object({ id: z.string(), name: z.string() }));
const becomeOwner = (owner) => ownerFile.change(() => owner);
const savings = { id: '1', name: 'Savings' };

let disk;
beforeEach(async () => {
  disk = installDisk();
  await becomeOwner('device');
});

test('an edit keeps the server revision and marks the record unsent', async () => {
  const portfolios = open();
  await portfolios.change(() => [{ id: '1', revision: 7, isUnsent: false, item: savings }]);
  await portfolios.remove('1');
  expect(portfolios.getItems()).toEqual([]);
  expect(portfolios.store.getState().content.records.get('1')).toEqual({
    id: '1',
    revision: 7,
    isUnsent: true,
    item: null,
  });
});

test("one owner's records are never shown to, or saved for, the next", async () => {
  const portfolios = open();
  const saving = portfolios.save(savings);
  await becomeOwner('account-ann');
  await saving;
  expect(portfolios.getItems()).toEqual([]);
  expect(disk.keys('portfolios')).toEqual(['v1/owner/device/portfolios']);

  await becomeOwner('device');
  expect(portfolios.getItems()).toEqual([savings]);
});

test('nothing is read until the store is used', async () => {
  await open().save(savings);
  const portfolios = open();
  await becomeOwner('account-ann');
  await becomeOwner('device');
  expect(portfolios.store.getState().status).toBe('loading');
  await portfolios.load();
  expect(portfolios.getItems()).toEqual([savings]);
});
