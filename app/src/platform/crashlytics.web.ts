/** Crashlytics has no browser version. */
export const startCrashlytics = (): undefined => undefined;
