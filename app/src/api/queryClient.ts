import { MINUTE } from '@crypto-news/core/time';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { onConnectivityChange, useConnectivity } from '../platform/connectivity';
import { onForegroundChange } from '../platform/foreground';
import { isTemporary, reportUnlessOffline } from './errors';

focusManager.setEventListener(onForegroundChange);
onlineManager.setEventListener(onConnectivityChange);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error) => reportUnlessOffline(error, 'fetching') }),
  defaultOptions: {
    // Offline, a request fails at once and its screen says so. By default it would wait, loading.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: MINUTE,
      retry: (failures, error) =>
        failures < 1 && isTemporary(error) && useConnectivity.getState().isOnline,
    },
    mutations: { networkMode: 'always' },
  },
});
