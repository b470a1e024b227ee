import { setImmediate } from 'node:timers/promises';
import type { Expression } from 'jsonata';
import type { z } from 'zod';
import { ProviderError } from '../source';
import { describeIssues, messageOf } from './description';

const MOST_ROWS = 50_000;
/** JSONata never leaves the microtask queue, so a long list would hold up every request. */
const ROWS_PER_TURN = 100;

export interface Mapping {
  rows?: Expression;
  map?: Expression;
}

/** Undefined when `map` gives nothing, which is how a description leaves a row out. */
async function mapRow<Row>(schema: z.ZodType<Row>, { map }: Mapping, row: unknown, values: object) {
  const mapped: unknown = map ? await map.evaluate(row, values) : row;
  if (mapped === undefined) return undefined;
  const result = schema.safeParse(mapped);
  if (!result.success) throw new Error(describeIssues(result.error).join('; '));
  return result.data;
}

export async function mapOne<Row>(schema: z.ZodType<Row>, mapping: Mapping, reply: unknown) {
  const row = await mapRow(schema, mapping, reply, {}).catch((error) => {
    throw new ProviderError(`map: ${messageOf(error)}`);
  });
  if (row === undefined) throw new ProviderError('map: gave nothing');
  return row;
}

/** A bad row is dropped alone, and listed in `faults`. A reply with only bad rows is a failure. */
export async function mapRows<Row>(
  schema: z.ZodType<Row>,
  mapping: Mapping,
  reply: unknown,
  values: object,
) {
  const found: unknown = await mapping.rows?.evaluate(reply).catch((error) => {
    throw new ProviderError(`rows: ${messageOf(error)}`);
  });
  const list = mapping.rows ? found : reply;
  if (!Array.isArray(list)) throw new ProviderError('rows: found no list in the reply');
  if (list.length > MOST_ROWS) throw new ProviderError(`rows: more than ${MOST_ROWS}`);

  const rows: Row[] = [];
  const faults: string[] = [];
  const bindings = { ...values, reply };
  for (const [index, given] of list.entries()) {
    if (index % ROWS_PER_TURN === ROWS_PER_TURN - 1) await setImmediate();
    try {
      const row = await mapRow(schema, mapping, given, bindings);
      if (row !== undefined) rows.push(row);
    } catch (error) {
      faults.push(`row ${index + 1}: ${messageOf(error)}`);
    }
  }
  if (rows.length === 0 && faults.length > 0) throw new ProviderError(`map: ${faults[0]}`);
  return { rows, faults, listed: list.length };
}
