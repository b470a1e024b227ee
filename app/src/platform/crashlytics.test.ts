import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { startCrashlytics } from './crashlytics';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const personal = () => new TypeError('Bad trade: 2 BTC\n    at home.secret:10:30');
const firebaseHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasFirebase = true;
  ErrorUtils.setGlobalHandler(firebaseHandler);
});

test('without the services files, Firebase is not started', () => {
  Constants.expoConfig.extra.hasFirebase = false;
  expect(startCrashlytics()).toBeUndefined();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report holds the kind, the activity and the stack, and none of the message', () => {
  startCrashlytics()(personal(), 'saving');
  const [, report] = recordError.mock.calls[0];
  expect(report.message).toBe('TypeError while saving');
  expect(report.stack).toContain('crashlytics.test.ts');
  expect(report.stack).not.toMatch(/BTC|secret/);
});

test.each([personal(), 'secret'])('an uncaught error loses its message too', (thrown) => {
  startCrashlytics();
  ErrorUtils.getGlobalHandler()(thrown, true);
  const [report, isFatal] = firebaseHandler.mock.calls[0];
  expect(isFatal).toBe(true);
  expect(report.message + report.stack).not.toMatch(/BTC|secret/);
});
