import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import type { Unsubscribe } from './signal';

/** iOS is `inactive` under a system prompt or in the app switcher, which is not leaving. */
const isInForeground = (status: AppStateStatus) => status !== 'background';

export const useForeground = create(() => ({
  isForeground: isInForeground(AppState.currentState),
}));

AppState.addEventListener('change', (status) => {
  const isForeground = isInForeground(status);
  if (isForeground !== useForeground.getState().isForeground) {
    useForeground.setState({ isForeground });
  }
});

export const onForegroundChange = (listener: (isForeground: boolean) => void): Unsubscribe =>
  useForeground.subscribe(({ isForeground }) => listener(isForeground));
