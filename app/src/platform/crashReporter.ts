interface CrashReporter {
  record(error: Error, activity: string): void;
}

const localCrashReporter: CrashReporter = {
  // eslint-disable-next-line no-console -- the device's log is where local reports go
  record: (error, activity) => console.warn(`Failed while ${activity}:`, error),
};

/** Every caught error that is not shown comes here. `activity` reads after "while". */
export function reportError(error: unknown, activity: string): void {
  localCrashReporter.record(error instanceof Error ? error : new Error(String(error)), activity);
}
