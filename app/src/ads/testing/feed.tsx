import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState, Text } from 'react-native';
import { create } from 'zustand';
import { ApiError } from '../../api/errors';
import { keepFresh } from '../../api/keepFresh';
import { request } from '../../api/request';
import { useEntitlement } from '../../state/entitlement';
import { installDisk } from '../../storage/testing/disk';
import { renderScreens } from '../../testing/renderScreens';
import { createHouseSlot } from '../house/houseSlot';
import { useAdRows } from '../useAdRows';

/** As `testing/setup.tsx` lays lists out. */
const ROW = 64;
export const WINDOW = 900;

/** The top of the place with this number, counted from 1. */
export const topOfPlace = (place) => (place * 9 - 1) * ROW;

export const makeArticles = (count, prefix = 'a') =>
  Array.from({ length: count }, (_, index) => ({ id: `${prefix}${index + 1}`, important: false }));

export const makeAd = (title, changes = {}) => ({
  ...{ id: randomUUID(), campaignId: randomUUID(), language: 'en', sponsor: 'Us', title },
  ...{ body: 'Body', button: 'Go', link: 'https://example.com/', imageUrl: null },
  ...{ isFinancial: false, riskWarning: null, categoryIds: [], startsAt: null, endsAt: null },
  ...{ priority: 1, weight: 1, dailyCap: null, totalCap: null },
  ...changes,
});

export const wait = (time) => act(() => jest.advanceTimersByTimeAsync(time));
export const setPlan = (status) => act(async () => useEntitlement.setState({ status }));
export const cards = () => screen.queryAllByTestId('ad').map(({ props }) => props);
export const titles = () => cards().map(({ ad }) => ad.title);

export const setAppState = (state) =>
  act(async () => {
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') listener(state);
    }
  });

/** An empty phone and a server with these ads. The test mocks `request` and `keepFresh`. */
export function installServer(ads) {
  installDisk();
  AppState.addEventListener.mockClear();
  useEntitlement.setState({ status: 'free' });
  const server = {
    ads,
    events: [],
    isDown: false,
    announceChange: () => act(() => keepFresh.mock.lastCall[0]()),
    types: () => server.events.map(({ type }) => type),
    /** Waits for the next batch. */
    async count(type) {
      await wait(6000);
      return server.types().filter((one) => one === type).length;
    },
  };
  keepFresh.mockImplementation((refresh) => refresh);
  request.mockReset().mockImplementation(async (path, { body, schema }) => {
    if (server.isDown) throw new ApiError('offline');
    if (path === '/ads/events') return void server.events.push(...body.events);
    const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
    return schema.parse({ ads: server.ads, expiresAt });
  });
  return server;
}

const renderArticle = ({ id }) => <Text>{id}</Text>;

/** A feed of 8 articles has its one place on screen. Each call is a new start of the app. */
export async function openFeed({ slot = createHouseSlot(), cardHeight = ROW, ...given } = {}) {
  const feed = { articles: [], hasMore: false, category: null, renderArticle };
  const useFeed = create(() => feed);
  function Feed() {
    return <FlashList testID="list" {...useAdRows(useFeed(), slot)} />;
  }
  async function layOut() {
    await wait(0);
    const nativeEvent = { layout: { height: cardHeight } };
    for (const cell of screen.queryAllByTestId('ad-slot'))
      fireEvent(cell, 'layout', { nativeEvent });
  }
  async function show(changes) {
    await act(async () => useFeed.setState(changes));
    await layOut();
  }
  let y = 0;
  /** A fling, in steps that let the list measure each row on the way. */
  async function scrollTo(target) {
    if (y === target) return;
    y += Math.max(-300, Math.min(300, target - y));
    const size = { width: 400, height: WINDOW };
    const nativeEvent = { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size };
    fireEvent.scroll(screen.getByTestId('list'), { nativeEvent });
    await layOut();
    await wait(100);
    await scrollTo(target);
  }
  await renderScreens({ Feed, Other: () => null });
  await wait(0);
  await show({ articles: makeArticles(8), ...given });
  return { show, scrollTo, layOut, close: () => screen.unmountAsync() };
}
