import { z } from 'zod';
import { createCache } from './cache';
import { installDisk, problems } from './testing/disk';

jest.mock('../platform/crashReporter');

const open = () => createCache('closes', z.string(), 250);
const text = 'x'.repeat(100);

test('the entry written longest ago makes room, across restarts', async () => {
  installDisk();
  for (const id of ['a', 'b', 'a', 'c']) await open().set(id, text);
  expect(await Promise.all(['a', 'b', 'c'].map(open().get))).toEqual([text, null, text]);
});

test('an entry larger than the cache is a miss, and evicts no other', async () => {
  installDisk();
  const cache = open();
  await cache.set('a', text);
  await cache.set('b', text);
  await cache.set('b', text.repeat(3));
  expect(await Promise.all(['a', 'b'].map(cache.get))).toEqual([text, null]);
});

test('damage and a full disk are misses that the user is not troubled with', async () => {
  const disk = installDisk();
  const cache = open();
  disk.values.set('v1/cache/closes/a', '{');
  expect(await cache.get('a')).toBeNull();
  disk.capacity = 50;
  await cache.set('b', text);
  expect(await cache.get('b')).toBeNull();
  expect(problems()).toEqual([]);
});
