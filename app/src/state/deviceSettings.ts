import { z } from 'zod';
import { createDeviceValue } from './storedValue';

const schema = z.object({ isOnboarded: z.boolean(), isLockOn: z.boolean() });

export const deviceSettings = createDeviceValue('settings', schema, {
  isOnboarded: false,
  isLockOn: false,
});
