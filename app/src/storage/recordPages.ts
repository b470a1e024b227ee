import { z } from 'zod';
import { reportError } from '../platform/crashReporter';
import { readChecked } from './checkedRead';
import { listKeys, removeKeys, writeText } from './disk';

/** Small enough to rewrite on each edit. A page ends with the record that passes this length. */
const PAGE_LENGTH = 64_000;

interface Page<Row> {
  rows: Row[];
  /** In the head only: pages from this number on belong to an edit that never finished. */
  nextPage?: number;
}

function splitIntoPages<Row>(rows: Row[]): { full: Row[][]; rest: Row[] } {
  const full: Row[][] = [];
  let rest: Row[] = [];
  let length = 0;
  for (const row of rows) {
    rest.push(row);
    length += JSON.stringify(row).length;
    if (length < PAGE_LENGTH) continue;
    full.push(rest);
    rest = [];
    length = 0;
  }
  return { full, rest };
}

/**
 * Rows by id, split across keys. `key` holds the head, with the newest rows; older ones are in
 * `key/0`, `key/1` and so on, and a later copy of a row wins. Writing the head commits an edit of
 * any size, so a kill leaves all of it or none.
 */
export function createRecordPages<Row extends { id: string }>(key: string, row: z.ZodType<Row>) {
  const pageSchema = z.object({ rows: z.array(row), nextPage: z.int().optional() });
  const salvageSchema = pageSchema.extend({
    rows: z
      .array(z.unknown())
      .transform((rows) => rows.flatMap((r) => row.safeParse(r).data ?? [])),
  });
  const pageKey = (number: number) => `${key}/${number}`;
  const readPage = (at: string) => readChecked<Page<Row>>(at, pageSchema, salvageSchema);
  const writePage = (at: string, page: Page<Row>) => writeText(at, JSON.stringify(page));

  const pages = new Map<number, Row[]>();
  let head: Required<Page<Row>> = { rows: [], nextPage: 0 };
  let isHeadStored = false;

  async function listPages(): Promise<number[]> {
    const names = (await listKeys(`${key}/`)).map((name) => name.slice(key.length + 1));
    return names
      .filter((name) => /^\d+$/.test(name))
      .map(Number)
      .sort((a, b) => a - b);
  }

  async function read(): Promise<Map<string, Row>> {
    const [stored, numbers] = await Promise.all([readPage(key), listPages()]);
    // Without a head to say otherwise, every page counts.
    const nextPage = stored?.nextPage ?? (numbers.at(-1) ?? -1) + 1;
    head = { rows: stored?.rows ?? [], nextPage };
    isHeadStored = stored !== null;
    await removeKeys(numbers.filter((number) => number >= nextPage).map(pageKey));
    pages.clear();
    for (const number of numbers.filter((number) => number < nextPage)) {
      pages.set(number, (await readPage(pageKey(number)))?.rows ?? []);
    }
    return new Map([...pages.values(), head.rows].flat().map((one) => [one.id, one]));
  }

  async function commit(changed: Row[]): Promise<void> {
    const newest = new Map([...head.rows, ...changed].map((one) => [one.id, one]));
    const { full, rest } = splitIntoPages([...newest.values()]);
    const added = new Map(full.map((rows, index) => [head.nextPage + index, rows]));
    const next = { rows: rest, nextPage: head.nextPage + added.size };
    try {
      if (added.size > 0 && !isHeadStored) await writePage(key, head);
      for (const [number, rows] of added) await writePage(pageKey(number), { rows });
      await writePage(key, next);
    } catch (error) {
      await removeKeys([...added.keys()].map(pageKey));
      throw error;
    }
    head = next;
    isHeadStored = true;
    await dropOldCopies(new Set(changed.map(({ id }) => id))).catch((error) =>
      reportError(error, 'freeing the space of edited records'),
    );
    for (const [number, rows] of added) pages.set(number, rows);
  }

  async function dropOldCopies(ids: Set<string>): Promise<void> {
    for (const [number, old] of pages) {
      if (!old.some(({ id }) => ids.has(id))) continue;
      const rows = old.filter(({ id }) => !ids.has(id));
      await (rows.length > 0
        ? writePage(pageKey(number), { rows })
        : removeKeys([pageKey(number)]));
      pages.set(number, rows);
    }
  }

  return { read, commit };
}
