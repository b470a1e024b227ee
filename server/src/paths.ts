import { fileURLToPath } from 'node:url';

/** The path of a file that ships with the server, given from the project's root. */
export const shippedPath = (path: string): string =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));
