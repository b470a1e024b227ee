import type { z } from 'zod';
import { idFromName } from '../platform/ids';
import { readText, removeKeys, writeText } from './disk';
import { setAsideKey } from './keys';
import { raiseProblem } from './problems';

/**
 * The value under `key`, or null if there is none. One that fails `schema` is copied aside, then
 * replaced by what `salvage` can read of it. Rejects, having changed nothing, if the value can be
 * neither read nor copied: the caller must then not write to the key.
 */
export async function readChecked<Value>(
  key: string,
  schema: z.ZodType<Value>,
  salvage?: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await readText(key);
  if (text === null) return null;
  let json: unknown;
  try {
    json = JSON.parse(text);
    return schema.parse(json);
  } catch (error) {
    await writeText(setAsideKey(key, idFromName(text)), text);
    // The parser's own message quotes the value, which is personal.
    raiseProblem('setAside', new Error(`${key} is damaged (${(error as Error).name})`));
    const rest = salvage?.safeParse(json).data ?? null;
    await (rest === null ? removeKeys([key]) : writeText(key, JSON.stringify(rest)));
    return rest;
  }
}
