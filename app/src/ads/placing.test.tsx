import { act, screen, within } from '@testing-library/react-native';
import { request } from '../api/request';
import { AdCell } from './AdCell';
import {
  cards,
  installServer,
  makeAd,
  makeArticles,
  openFeed,
  setPlan,
  titles,
  topOfPlace,
  wait,
} from './testing/feed';

jest.mock('../api/request');
jest.mock('../api/keepFresh');
jest.mock('../platform/crashReporter');
jest.mock('./card/AdCard', () => jest.requireActual('./testing/FakeCard'));
jest.useFakeTimers({ now: Date.parse('2025-01-01T00:00:00Z') });

const campaign = (names, changes) => {
  const { campaignId } = makeAd('');
  return names.map((name) => makeAd(name, { campaignId, ...changes }));
};

/** The title in a place, once it is scrolled onto the screen. */
async function visit(feed, place) {
  await feed.scrollTo(topOfPlace(place) - 200);
  const cell = screen
    .UNSAFE_getAllByType(AdCell)
    .find(({ props }) => props.position.key.includes(`/a${place * 8}/`));
  return within(cell).queryByTestId('ad')?.props.ad.title;
}

test('ads rotate, keep their places in recycled cells, and cost no request', async () => {
  const server = installServer(campaign([...'ABCDEFGHIJKLMNOP']));
  const feed = await openFeed({ articles: makeArticles(100) });
  const places = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  const down = [];
  for (const place of places) down.push(await visit(feed, place));
  const up = [];
  for (const place of places.toReversed()) up.unshift(await visit(feed, place));
  expect(new Set(down).size).toBe(10);
  expect(up).toEqual(down);
  expect(request.mock.calls.map(([path]) => path)).toEqual(['/ads/catalog']);
  expect(await server.count('served')).toBe(new Set(server.events.map((e) => e.placementId)).size);
});

test('loads spend no cap, and scrolling back over cards not yet viewed breaks none', async () => {
  const server = installServer([makeAd('Capped', { dailyCap: 2 })]);
  const feed = await openFeed({ articles: makeArticles(100) });
  for (const place of [1, 3, 5, 7, 9]) expect(await visit(feed, place)).toBe('Capped');
  for (const place of [9, 7, 5, 3, 1]) {
    await visit(feed, place);
    await wait(1000);
  }
  expect(await server.count('viewable')).toBe(2);
  expect(await visit(feed, 9)).toBe('Capped');
});

test('a cap outlives a restart', async () => {
  installServer([makeAd('Capped', { totalCap: 1 })]);
  const feed = await openFeed();
  await wait(1000);
  expect(titles()).toEqual(['Capped']);
  await feed.close();
  await openFeed();
  expect(titles()).toEqual([]);
});

test('a late catalogue fills the places out of sight, and moves nothing on screen', async () => {
  const server = installServer([]);
  const feed = await openFeed({ articles: makeArticles(100) });
  server.ads = [makeAd('Late')];
  await server.announceChange();
  expect(await visit(feed, 1)).toBeUndefined();
  expect(await visit(feed, 2)).toBe('Late');
});

test('a pause takes the card away at once, and an edit reaches it', async () => {
  const ad = makeAd('One');
  const server = installServer([ad]);
  await openFeed();
  server.ads = [{ ...ad, title: 'Edited' }];
  await server.announceChange();
  expect(titles()).toEqual(['Edited']);
  server.ads = [];
  await server.announceChange();
  expect(titles()).toEqual([]);
  expect(await server.count('served')).toBe(1);
});

test('news of a change makes no request for a PRO reader', async () => {
  const server = installServer([makeAd('One')]);
  await openFeed();
  await setPlan('pro');
  request.mockClear();
  await server.announceChange();
  expect(request).not.toHaveBeenCalled();
});

test('offline, the cached catalogue serves until it expires', async () => {
  const server = installServer([makeAd('One')]);
  await (await openFeed()).close();
  server.isDown = true;
  await openFeed();
  expect(titles()).toEqual(['One']);
  await wait(61 * 60_000);
  expect(titles()).toEqual([]);
});

test('a financial promotion gives way when an important story comes beside it', async () => {
  installServer([makeAd('Yield', { isFinancial: true, riskWarning: 'You may lose it all.' })]);
  const feed = await openFeed();
  expect(titles()).toEqual(['Yield']);
  await feed.show({ articles: [...makeArticles(8), { id: 'hack', important: true }] });
  expect(titles()).toEqual([]);
});

test('an ad with a bad link is dropped alone', async () => {
  installServer([makeAd('Bad', { link: 'javascript:alert(1)', priority: 9 }), makeAd('Good')]);
  await openFeed();
  expect(titles()).toEqual(['Good']);
});

test('a card that throws leaves the feed, and counts nothing', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const server = installServer([makeAd('Throws')]);
  await openFeed();
  await wait(10_000);
  expect(screen.getByText('a8')).toBeTruthy();
  expect(server.events).toEqual([]);
  log.mockRestore();
});

test('hiding can be undone, and a report hides the whole campaign for good', async () => {
  const server = installServer(campaign(['A', 'B']));
  const feed = await openFeed();
  await act(async () => cards()[0].onHide());
  await wait(2000);
  expect(cards()[0].isHidden).toBe(true);
  await act(async () => cards()[0].onUndoHide());
  expect(cards()[0].isHidden).toBe(false);
  await act(async () => cards()[0].onReport('scam'));
  await wait(6000);
  expect(server.types()).toEqual(['served', 'hide', 'unhide', 'report']);
  expect(server.events[3].reason).toBe('scam');
  await feed.close();
  await openFeed();
  expect(titles()).toEqual([]);
});
