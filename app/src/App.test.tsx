import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../App';
import { navigationRef } from './navigation/routes';
import { deviceSettings } from './state/deviceSettings';
import { setPreferences } from './state/preferences';

// There is no server: the app has to open all the same.
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
jest.mock('./api/openWebSocket', () => ({ openWebSocket: () => ({ close() {}, send() {} }) }));

beforeEach(async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  await deviceSettings.set({ isOnboarded: true, isLockOn: false });
  await renderAsync(<App />);
  await screen.findByRole('tab', { name: 'Feed' });
});

test.each(['Feed', 'Markets', 'Portfolios', 'Alerts'])('the %s tab opens', async (name) => {
  await fireEventAsync.press(screen.getByRole('tab', { name }));
  expect(screen.getByRole('tab', { name })).toBeSelected();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('the menu leads to Settings, and Back returns', async () => {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Menu' }));
  await fireEventAsync.press(screen.getByRole('menuitem', { name: 'Settings' }));
  expect(navigationRef.getCurrentRoute().name).toBe('Settings');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  expect(navigationRef.getCurrentRoute().name).toBe('Feed');
});

test('the interface follows the chosen language', async () => {
  await act(() => setPreferences({ uiLanguage: 'de' }));
  expect(screen.getByRole('tab', { name: 'Märkte' })).toBeOnTheScreen();
  await act(() => setPreferences({ uiLanguage: 'en' }));
});
