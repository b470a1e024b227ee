import { ApiError } from '../api/errors';
import { request } from '../api/request';
import { refreshEntitlement, setEntitlement, useEntitlement } from './entitlement';

jest.mock('../api/request');
jest.useFakeTimers({ now: Date.parse('2025-01-01T00:00:00Z') });

const FREE = { plan: 'free', expiresAt: null };
const TRIAL = { plan: 'trial', expiresAt: '2025-01-08T00:00:00Z' };
const DAY = 86_400_000;
const status = () => useEntitlement.getState().status;

test('an unknown entitlement is loading, and free once the server cannot say', async () => {
  expect(status()).toBe('loading');
  request.mockRejectedValue(new ApiError('offline'));
  await refreshEntitlement();
  expect(status()).toBe('free');
});

test('a slow reply does not undo a purchase made meanwhile', async () => {
  request.mockImplementation(() => setEntitlement(TRIAL).then(() => FREE));
  await refreshEntitlement();
  expect(status()).toBe('pro');
});

test('offline, the last entitlement stands until 7 days past its end', async () => {
  request.mockRejectedValue(new ApiError('offline'));
  await setEntitlement(TRIAL);
  await jest.advanceTimersByTimeAsync(13.9 * DAY);
  expect(status()).toBe('pro');
  await jest.advanceTimersByTimeAsync(0.2 * DAY);
  expect(status()).toBe('free');
});
