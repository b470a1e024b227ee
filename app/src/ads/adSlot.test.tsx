import { screen } from '@testing-library/react-native';
import { request } from '../api/request';
import { createHouseSlot } from './house/houseSlot';
import { localSlot } from './localSlot';
import { installServer, makeAd, makeArticles, openFeed, setPlan, wait } from './testing/feed';

jest.mock('../api/request');
jest.mock('../api/keepFresh');
jest.mock('../platform/crashReporter');
jest.mock('./card/AdCard', () => jest.requireActual('./testing/FakeCard'));
jest.useFakeTimers({ now: Date.parse('2025-01-01T00:00:00Z') });

const places = () => screen.queryAllByTestId('ad-slot');

describe.each([
  ['local', () => localSlot],
  ['house', createHouseSlot],
])('the %s slot', (_name, createSlot) => {
  test('draws a card after 8 articles, and none after 7', async () => {
    installServer([makeAd('One')]);
    const feed = await openFeed({ slot: createSlot(), articles: makeArticles(7) });
    expect(places()).toHaveLength(0);
    await feed.show({ articles: makeArticles(8) });
    expect(screen.getAllByTestId(/^ad(-placeholder)?$/)).toHaveLength(1);
  });

  test('shows the placeholder, and keeps no article waiting, while the server is silent', async () => {
    installServer([]);
    request.mockImplementation(() => new Promise(() => undefined));
    await openFeed({ slot: createSlot() });
    expect(screen.getByText('a8')).toBeTruthy();
    expect(screen.getByTestId('ad-placeholder')).toBeTruthy();
  });

  test.each(['loading', 'pro'])('draws and asks nothing while the plan is %s', async (plan) => {
    installServer([makeAd('One')]);
    await setPlan(plan);
    await openFeed({ slot: createSlot() });
    await wait(60_000);
    expect(places()).toHaveLength(0);
    expect(request).not.toHaveBeenCalled();
  });

  test('goes at once and falls silent on a purchase, and returns on a lapse', async () => {
    const server = installServer([makeAd('One')]);
    await openFeed({ slot: createSlot() });
    await wait(500);
    await setPlan('pro');
    expect(places()).toHaveLength(0);
    request.mockClear();
    await wait(30 * 60_000);
    expect(request).not.toHaveBeenCalled();
    await setPlan('free');
    expect(places()).toHaveLength(1);
    expect(server.types()).not.toContain('viewable');
  });
});

test('the local slot makes no request', async () => {
  installServer([makeAd('One')]);
  await openFeed({ slot: localSlot });
  await wait(60_000);
  expect(request).not.toHaveBeenCalled();
});
