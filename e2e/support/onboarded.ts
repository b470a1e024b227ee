import { test as base, type BrowserContext, type Page } from '@playwright/test';

/** Makes the app open as it does once onboarding is done. Call it before the first page load. */
export async function skipOnboarding(browser: BrowserContext | Page): Promise<void> {
  await browser.addInitScript(`
    if (location.protocol === 'http:') {
      localStorage['v1/device/settings'] ??= JSON.stringify({ isOnboarded: true, isLockOn: false });
    }`);
}

/** Starts past onboarding, unless a test uses `isFirstLaunch`. */
export const test = base.extend<{ isFirstLaunch: boolean }>({
  isFirstLaunch: [false, { option: true }],
  async context({ context, isFirstLaunch }, provide) {
    if (!isFirstLaunch) await skipOnboarding(context);
    await provide(context);
  },
});
