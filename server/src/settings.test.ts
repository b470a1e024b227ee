import { expect, test } from 'vitest';
import { isStandInOn, parseSettings } from './settings';

const provider = { MARKET_URL: 'http://127.0.0.1:9' };

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'example.org'],
  ['STAND_INS', 'signin'],
  ['DATABASE_URL', 'mysql://localhost/db'],
  ['MARKET_POLL_SECONDS', '0'],
  ['TRUST_PROXY', 'true'],
])('a wrong %s is named', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(new RegExp(`^${name}: `));
});

test('an empty setting means its default', () => {
  expect(parseSettings({ PORT: '', HOST: ' ' })).toMatchObject({ PORT: 8080, HOST: '127.0.0.1' });
});

test('stand-ins are on by themselves only on loopback with no public address', () => {
  const isOn = (env) => isStandInOn(parseSettings({ ...provider, ...env }), 'billing');
  expect(isOn({})).toBe(true);
  expect(isOn({ HOST: '0.0.0.0' })).toBe(false);
  expect(isOn({ PUBLIC_URL: 'https://example.org' })).toBe(false);
  expect(isOn({ HOST: '0.0.0.0', STAND_INS: 'market, billing' })).toBe(true);
});

test('a reachable server with no provider refuses to invent prices', () => {
  expect(() => parseSettings({ HOST: '0.0.0.0' })).toThrow(/no market provider/);
  expect(parseSettings({ HOST: '0.0.0.0', STAND_INS: 'market' }).isLocal).toBe(false);
});
