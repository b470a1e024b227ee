import type { Unsubscribe } from './signal';

export function onNetworkChange(listener: (hasNetwork: boolean) => void): Unsubscribe {
  const subscription = new AbortController();
  const { signal } = subscription;
  window.addEventListener('online', () => listener(true), { signal });
  window.addEventListener('offline', () => listener(false), { signal });
  return () => subscription.abort();
}
