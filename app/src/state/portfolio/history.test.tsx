import { DAY, isoTime } from '@crypto-news/core/time';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../api/errors';
import { useMarket } from '../market/store';
import { createHistory } from './history';

const NOW = Date.now();
const FROM = NOW - 100 * DAY;
const OLD = [isoTime(FROM), 1];
const NEW = [isoTime(NOW), 2];
const kept = (to, sourceId = 'north') => ({
  sourceId,
  complete: { from: FROM, to },
  points: [OLD],
});

async function show(stored, answer, from = FROM) {
  useMarket.setState({ sourceId: 'north' });
  const [fetch, write] = [jest.fn(answer), jest.fn()];
  const useHistory = createHistory({ name: 'test', read: async () => stored, write, fetch });
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const { result } = renderHook(() => useHistory({ EUR: from }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return { points: result.current.series.EUR, fetch, written: write.mock.lastCall?.[1] };
}

const complete = async () => ({ points: [NEW], isComplete: true });
const offline = () => Promise.reject(new ApiError('offline'));

test('what was kept within the hour is not fetched again', async () => {
  const { points, fetch } = await show(kept(NOW), complete);
  expect(points).toEqual([OLD]);
  expect(fetch).not.toHaveBeenCalled();
});

test('later only the recent end is fetched, and the old points stay', async () => {
  const { points, fetch } = await show(kept(NOW - 3 * DAY), complete);
  expect(points).toEqual([OLD, NEW]);
  expect(fetch).toHaveBeenCalledWith('EUR', NOW - 10 * DAY);
});

test('an older trade reaches further back', async () => {
  const { fetch, written } = await show(kept(NOW), complete, FROM - DAY);
  expect(fetch).toHaveBeenCalledWith('EUR', FROM - DAY);
  expect(written.complete.from).toBe(FROM - DAY);
});

test('offline, what was kept is used', async () => {
  expect((await show(kept(NOW - 30 * DAY), offline)).points).toEqual([OLD]);
});

test("another source's points are neither shown nor merged", async () => {
  expect((await show(kept(NOW, 'south'), offline)).points).toBeUndefined();
  expect((await show(kept(NOW, 'south'), complete)).points).toEqual([NEW]);
});

test('a partial answer is used, and does not count as having the span', async () => {
  const { points, written } = await show(null, async () => ({ points: [NEW], isComplete: false }));
  expect([points, written.complete]).toEqual([[NEW], null]);
});
