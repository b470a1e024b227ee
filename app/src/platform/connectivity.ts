import { create } from 'zustand';
import type { Unsubscribe } from './signal';

/** Whether our server can be reached, as our own requests and the socket last found. */
export const useConnectivity = create(() => ({ isOnline: true }));

export const useIsOnline = (): boolean => useConnectivity((state) => state.isOnline);

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnectivity.getState().isOnline) useConnectivity.setState({ isOnline });
}

export const onConnectivityChange = (listener: (isOnline: boolean) => void): Unsubscribe =>
  useConnectivity.subscribe(({ isOnline }) => listener(isOnline));
