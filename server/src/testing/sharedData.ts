import { existsSync } from 'node:fs';
import { shippedPath } from '../paths';

/** Other people's recordings, kept beside the project. Tests on them skip where they are absent. */
export const sharedData = (path = '') => shippedPath(`../shared/data/${path}`);

export const hasSharedData = existsSync(sharedData());
