import type { z } from 'zod';
import { readChecked } from './checkedRead';
import { removeKeys, writeText } from './disk';
import { createFile, type StoredFile } from './file';

/** One value under one key. `initial` stands in until a value is saved, and null removes it. */
export function createValueFile<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): StoredFile<Value, Value> {
  return createFile({
    initial,
    read: async () => (await readChecked(key, schema)) ?? initial,
    async write(value) {
      if (value === null) await removeKeys([key]);
      else await writeText(key, JSON.stringify(schema.parse(value)));
      return value;
    },
  });
}
