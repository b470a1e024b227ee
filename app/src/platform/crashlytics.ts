import type * as Firebase from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/;

/** A message may quote a trade, a note or a token, so only the error's kind and place are kept. */
function withoutMessage(error: unknown, activity: string): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const report = new Error(`${name} while ${activity}`);
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  report.stack = [`Error: ${report.message}`, ...frames].join('\n');
  return report;
}

/** Gives nothing in a build without Firebase's services files, where importing it would throw. */
export function startCrashlytics(): ((error: Error, activity: string) => void) | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebase) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded only where it is linked
  const firebase: typeof Firebase = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // Firebase has just installed its handler of uncaught errors, which would send their messages.
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaught(withoutMessage(error, 'running'), isFatal),
  );
  return (error, activity) => firebase.recordError(crashlytics, withoutMessage(error, activity));
}
