import { startCrashlytics } from './crashlytics';

function logLocally(error: Error, activity: string): void {
  // eslint-disable-next-line no-console -- the device's log is where local reports go
  console.warn(`Failed while ${activity}:`, error);
}

const record = (__DEV__ ? undefined : startCrashlytics()) ?? logLocally;

/**
 * Every caught error that is not shown comes here. `activity` reads after "while". It leaves the
 * phone, so it holds nothing of the user's.
 */
export function reportError(error: unknown, activity: string): void {
  record(error instanceof Error ? error : new Error(String(error)), activity);
}
