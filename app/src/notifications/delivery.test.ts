import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { useForeground } from '../platform/foreground';
import { newId } from '../platform/ids';
import { installServer } from '../state/alerts/testing/server';
import { setPreferences } from '../state/preferences';
import { pickUpInBackground } from './delivery';
import { notificationLog, receive } from './log';

jest.mock('../api/request');

const crossing = (more = {}) => ({
  id: newId(),
  createdAt: new Date(2025, 0, 2, 14, 5).toISOString(),
  kind: 'alert',
  alertId: newId(),
  alertType: 'price',
  coinId: 'bitcoin',
  side: 'above',
  bound: '100',
  value: 101,
  currency: 'USD',
  isSample: true,
  ...more,
});
const raised = () => scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);

let server;
beforeEach(async () => {
  server = installServer();
  scheduleNotificationAsync.mockClear();
  useForeground.setState({ isForeground: false });
  await Promise.all([notificationLog.set([]), setPreferences({ pushAlerts: true })]);
});

test('the background task raises a missed crossing once, with its value and time', async () => {
  server.notifications = [crossing()];
  await Promise.all([pickUpInBackground(), pickUpInBackground()]);
  const showInApp = jest.fn();
  await receive(server.notifications, showInApp);

  expect(raised()).toMatchObject([
    { title: 'bitcoin rose above $100', body: '$101.00 · Jan 2, 2025, 2:05 PM · Sample prices' },
  ]);
  expect(showInApp).not.toHaveBeenCalled();
});

test('with alerts switched off a crossing is only logged, and events still come', async () => {
  await setPreferences({ pushAlerts: false });
  const events = [
    { type: 'article', title: 'Exchange halts', articleId: 'a1', language: 'en' },
    { type: 'article', title: 'Not a chosen language', articleId: 'a2', language: 'de' },
    { type: 'move', change1h: -6.5, price: 50_000 },
  ].map((event) => crossing({ kind: 'marketEvent', alertId: null, event }));
  server.notifications = [crossing(), ...events];
  await pickUpInBackground();
  expect(
    raised()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Exchange halts', expect.stringMatching(/^bitcoin: .?−6\.50%.? in an hour$/)]);
  expect(notificationLog.get()).toHaveLength(3);
});

test('without the permission, a crossing waits for the banner', async () => {
  getPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  server.notifications = [crossing()];
  await pickUpInBackground();
  const showInApp = jest.fn();
  await receive(server.notifications, showInApp);
  expect(raised()).toEqual([]);
  expect(showInApp).toHaveBeenCalledWith(server.notifications);
});

test('those too old for the log are not announced at every fetch', async () => {
  const many = Array.from({ length: 150 }, (_, index) =>
    crossing({ createdAt: new Date(index * 1000).toISOString() }),
  );
  const announce = jest.fn();
  await receive(many, announce);
  await receive(many, announce);
  expect(announce.mock.calls.map(([fresh]) => fresh.length)).toEqual([100]);
});
