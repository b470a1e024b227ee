import { HOUR } from '@crypto-news/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';
import { ADMIN_TOKEN } from '../testing/storage';

let now = Date.now();
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock: { now: () => now } });
});
afterAll(() => server.close());

const signIn = (fields = {}, headers = {}) =>
  server.post('/admin/sign-in', { token: ADMIN_TOKEN, ...fields }, headers);
const statusWith = async (cookie: string) =>
  (await server.get('/admin', undefined, { cookie })).status;

test('a visitor gets the sign-in form, under a policy that runs no script', async () => {
  const { status, body, headers } = await server.get('/admin');
  expect(status).toBe(401);
  expect(body).toContain('Admin token');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('content-security-policy')).not.toContain('script-src');
});

test('the admin token lets staff in, and a device’s token does not', async () => {
  expect((await server.staff.get('/admin')).status).toBeLessThan(400);
  expect((await (await server.newDevice()).get('/admin')).status).toBe(403);
  expect((await server.as('wrong').get('/admin')).status).toBe(401);
});

test('signing in sets a strict cookie that hides the token and lasts 12 hours', async () => {
  const setCookie = (await signIn()).headers.get('set-cookie');
  expect(setCookie).toMatch(/HttpOnly; SameSite=Strict/);
  expect(setCookie).not.toContain(ADMIN_TOKEN);
  const [cookie] = setCookie.split(';');
  expect(await statusWith(cookie)).toBeLessThan(400);
  expect(await statusWith('staff=made.up.value')).toBe(401);
  now += 12 * HOUR;
  expect(await statusWith(cookie)).toBe(401);
});

test('signing in leads only to staff pages', async () => {
  const target = async (next) => (await signIn({ next })).headers.get('location');
  expect(await target('/admin/ads?a=1')).toBe('/admin/ads?a=1');
  expect(await target('//example.com/admin/')).toBe('/admin');
});

test.each([
  { 'sec-fetch-site': 'cross-site' },
  { 'sec-fetch-site': 'same-site' },
  { origin: 'https://example.com' },
  { origin: 'null' },
])('a form sent with %o is refused', async (headers) => {
  expect((await signIn({}, headers)).status).toBe(403);
});

test('a reader’s own token is refused, and never locks staff out', async () => {
  await server.restart();
  const reader = await server.newDevice();
  for (let attempt = 0; attempt < 12; attempt++)
    expect((await reader.get('/admin/api/ads/report')).status).toBe(403);
  expect((await server.staff.get('/admin/api/ads/report')).status).toBe(200);
});

test('after ten wrong tokens, even the right one must wait', async () => {
  await server.restart();
  for (let attempt = 0; attempt < 10; attempt++)
    expect((await signIn({ token: 'wrong' })).status).toBe(401);
  expect((await signIn()).status).toBe(429);
  expect((await server.staff.get('/admin')).status).toBe(429);
});
