import type { z } from 'zod';
import type { StoredFile } from '../storage/file';
import { deviceKey, ownedKey, type DeviceName, type Owner, type OwnedName } from '../storage/keys';
import { createValueFile } from '../storage/valueFile';
import { createOwnedFiles } from './ownedFiles';

function createValueStore<Value>(open: (owner: Owner) => StoredFile<Value, Value>) {
  const files = createOwnedFiles(open);
  return {
    ...files,
    get: () => files.store.getState().content,
    set: (value: Value) => files.change(() => value),
    useValue: () => files.useSelected((state) => state.content),
    useStatus: () => files.useSelected((state) => state.status),
  };
}

/** A value of the current owner that does not sync. It is read when first used. */
export function createOwnedValue<Value>(name: OwnedName, schema: z.ZodType<Value>, initial: Value) {
  return createValueStore((owner) => createValueFile(ownedKey(owner, name), schema, initial));
}

/** A value of the phone, the same for every owner. It is read when first used. */
export function createDeviceValue<Value>(
  name: DeviceName,
  schema: z.ZodType<Value>,
  initial: Value,
) {
  const file = createValueFile(deviceKey(name), schema, initial);
  return createValueStore(() => file);
}
