import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ApiError } from '../api/errors';
import { request } from '../api/request';
import { useCovers } from '../components/covers';
import { navigationRef } from '../navigation/routes';
import { createEventQueue } from './house/eventQueue';
import {
  cards,
  installServer,
  makeAd,
  makeArticles,
  openFeed,
  setAppState,
  topOfPlace,
  wait,
  WINDOW,
} from './testing/feed';

jest.mock('../api/request');
jest.mock('../api/keepFresh');
jest.mock('../platform/crashReporter');
jest.mock('./card/AdCard', () => jest.requireActual('./testing/FakeCard'));
jest.useFakeTimers({ now: Date.parse('2025-01-01T00:00:00Z') });

let server;
beforeEach(() => {
  server = installServer([makeAd('One')]);
});

const cover = (ids) => act(async () => useCovers.setState({ ids }));
const tap = () => act(async () => cards()[0].onOpen());

test.each([
  [999, 0],
  [1000, 1],
])('%i ms on screen is %i views', async (time, views) => {
  const feed = await openFeed();
  await wait(time);
  await feed.show({ articles: [] });
  expect(await server.count('viewable')).toBe(views);
});

test.each([
  [31, 0],
  [32, 1],
])('%i of 64 points on screen is %i views', async (shown, views) => {
  const feed = await openFeed({ articles: makeArticles(23) });
  await feed.scrollTo(topOfPlace(2) + 64 - shown);
  await wait(1000);
  expect(await server.count('viewable')).toBe(views);
});

test.each([
  ['a sheet', () => cover(['sheet']), () => cover([])],
  ['the background', () => setAppState('background'), () => setAppState('active')],
  ['the app switcher', () => setAppState('inactive'), () => setAppState('active')],
  [
    'another screen',
    () => act(async () => navigationRef.navigate('Other')),
    () => act(async () => navigationRef.goBack()),
  ],
])('%s stops the second, which then starts over', async (_name, leave, comeBack) => {
  await openFeed();
  await wait(900);
  await leave();
  await wait(5000);
  await comeBack();
  await wait(900);
  await leave();
  expect(await server.count('viewable')).toBe(0);
  await comeBack();
  await wait(1000);
  expect(await server.count('viewable')).toBe(1);
});

test('another ad in the same row needs its own second, with no scroll', async () => {
  const feed = await openFeed();
  await wait(900);
  await feed.show({ articles: makeArticles(8, 'b') });
  const replacedAt = Date.now();
  await wait(1000);
  expect(await server.count('viewable')).toBe(1);
  const [, second, view] = server.events;
  expect(view.placementId).toBe(second.placementId);
  expect(Date.parse(view.at) - replacedAt).toBe(1000);
});

test('a card over twice as tall as the window is viewed when it fills it', async () => {
  const feed = await openFeed({ articles: makeArticles(15), cardHeight: 3 * WINDOW });
  expect(await server.count('viewable')).toBe(0);
  await feed.scrollTo(topOfPlace(1));
  await wait(1000);
  expect(await server.count('viewable')).toBe(1);
});

test('a tap implies a view, and each counts once however often it opens', async () => {
  Linking.openURL.mockReset().mockResolvedValue(true);
  await openFeed();
  await tap();
  await tap();
  await wait(10_000);
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/'], ['https://example.com/']]);
  expect(server.types()).toEqual(['served', 'viewable', 'click']);
  expect(Object.keys(JSON.parse(JSON.stringify(server.events[2])))).toEqual([
    'placementId',
    'adId',
    'type',
    'at',
  ]);
});

test('an offline tap opens its link, and is sent once after a restart', async () => {
  Linking.openURL.mockReset().mockResolvedValue(true);
  const feed = await openFeed();
  server.isDown = true;
  await tap();
  await wait(60_000);
  expect(Linking.openURL).toHaveBeenCalledTimes(1);
  await feed.close();
  server.isDown = false;
  await openFeed({ articles: [] });
  await wait(60_000);
  expect(server.types()).toEqual(['served', 'viewable', 'click']);
});

describe('the queue', () => {
  const event = (index) => ({
    placementId: makeAd('').id,
    adId: String(index),
    type: 'served',
    at: new Date().toISOString(),
  });

  test('keeps the newest 2,000 events, and sends them in batches', async () => {
    const queue = createEventQueue();
    for (let index = 0; index < 2010; index++) queue.add(event(index));
    const stop = queue.start();
    await wait(0);
    stop();
    expect(request.mock.calls.map(([, { body }]) => body.events.length)).toEqual([1000, 1000]);
    expect(server.events[0].adId).toBe('10');
  });

  test.each([
    [503, ['1', '2']],
    [429, ['1', '2']],
    [400, ['2']],
  ])('after a %i, sends %j', async (status, sent) => {
    const queue = createEventQueue();
    request.mockRejectedValueOnce(new ApiError('refused', { status }));
    queue.add(event(1));
    const stop = queue.start();
    await wait(0);
    queue.add(event(2));
    await wait(10_000);
    stop();
    expect(server.events.map(({ adId }) => adId)).toEqual(sent);
  });
});
