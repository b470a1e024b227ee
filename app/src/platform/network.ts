import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from './signal';

/** Tells when the device gains or loses a network. Whether our server answers is another matter. */
export function onNetworkChange(listener: (hasNetwork: boolean) => void): Unsubscribe {
  // By default NetInfo probes a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let hadNetwork = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === hadNetwork) return;
    hadNetwork = isConnected;
    listener(isConnected);
  });
}
