import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  )
  .find(existsSync);

/** CHROMIUM, else a browser on PATH, else the one that Playwright installs. */
export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath };
