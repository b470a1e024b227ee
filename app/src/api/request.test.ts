import { z } from 'zod';

jest.mock('../platform/crashReporter');
jest.mock('./serverAddress', () => ({ serverAddress: () => 'https://server.test' }));
jest.mock('../platform/secureStorage', () => ({ secureStorage: {} }));

const json = (status, body) => ({
  status,
  ok: status < 300,
  text: async () => JSON.stringify(body),
});
const refusal = (status, more) => json(status, { error: { code: 'no', message: 'No', ...more } });

function setUp(storedToken, answer) {
  jest.resetModules();
  const keychain = { token: storedToken };
  const secureStorage = Object.assign(require('../platform/secureStorage').secureStorage, {
    read: async () => keychain.token,
    write: async (_key, token) => void (keychain.token = token),
    remove: async () => void (keychain.token = null),
  });
  let devices = 0;
  globalThis.fetch = async (address, init) =>
    address.endsWith('/devices')
      ? json(201, { token: `new-${++devices}` })
      : answer({ address, token: init.headers.authorization?.slice(7), signal: init.signal });
  return { request: require('./request').request, keychain, secureStorage };
}

const echoToken = ({ token }) => json(200, token ?? 'none');
const schema = z.string();

test('a lost device registers again once, however many calls find out', async () => {
  const { request, keychain } = setUp('lost', (call) =>
    call.token === 'lost' ? refusal(401) : echoToken(call),
  );
  const replies = await Promise.all([1, 2, 3].map(() => request('/alerts', { schema })));
  expect(replies).toEqual(['new-1', 'new-1', 'new-1']);
  expect(keychain.token).toBe('new-1');
});

test('a keychain that fails costs neither the token nor the open routes', async () => {
  const { request, secureStorage } = setUp('mine', echoToken);
  jest.spyOn(secureStorage, 'read').mockRejectedValueOnce(new Error('locked'));
  expect(await request('/coins', { schema })).toBe('none');
  expect(await request('/coins', { schema })).toBe('mine');
});

test("a proxy's 401 does not cost the token", async () => {
  const { request, keychain } = setUp('mine', () => json(401, 'Sign in to the hotel wifi'));
  await expect(request('/alerts')).rejects.toMatchObject({ kind: 'bad-reply', status: 401 });
  expect(keychain.token).toBe('mine');
});

test('query values stay text', async () => {
  const { request } = setUp('mine', ({ address }) => json(200, address));
  expect(await request('/search', { query: { q: 'a&b=c #', cursor: null }, schema })).toBe(
    'https://server.test/search?q=a%26b%3Dc%20%23',
  );
});

test.each([
  [() => refusal(429, { retryAfterSeconds: 9 }), { kind: 'refused', retryAfterSeconds: 9 }],
  [() => json(200, { not: 'a string' }), { kind: 'bad-reply' }],
  [() => Promise.reject(new TypeError('Network request failed')), { kind: 'offline' }],
  [({ signal }) => new Promise((_, reject) => (signal.onabort = reject)), { kind: 'timeout' }],
])('failure %# is typed', async (answer, expected) => {
  const { request } = setUp('mine', answer);
  await expect(request('/coins', { schema, timeout: 20 })).rejects.toMatchObject(expected);
});
