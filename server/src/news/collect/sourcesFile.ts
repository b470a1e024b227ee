import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@crypto-news/core/api/common';
import { parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';
import { shippedPath } from '../../paths';
import { StartError } from '../../startError';

const NEEDED_COLUMNS = ['name', 'feed_url', 'language'];
const COLUMNS = [...NEEDED_COLUMNS, 'home_url', 'kind'];
const DELIMITERS = [',', ';', '\t', '|'];
const MOST_SOURCES = 5000;
const MOST_FAULTS_SHOWN = 10;

const address = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .max(2000, 'must be at most 2,000 characters');

const rowSchema = z.object({
  name: z
    .string()
    .max(60, 'must be at most 60 characters')
    .regex(/[\p{L}\p{N}]/u, 'must hold a letter or a digit'),
  feed_url: address,
  home_url: z.literal('').or(address),
  language: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LANGUAGES, { error: `must be one of ${LANGUAGES.join(', ')}` })),
  kind: z.string().toLowerCase(),
});

const toSource = (row: z.infer<typeof rowSchema>) => ({
  /** From the name, so a source stays muted when its address changes. */
  id: row.name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-'),
  name: row.name,
  feedUrl: new URL(row.feed_url).href,
  homeUrl: row.home_url || new URL(row.feed_url).origin,
  language: row.language,
  kind: row.kind || 'news',
});
export type Source = ReturnType<typeof toSource>;

const columnName = (cell: string) => cell.toLowerCase().replace(/[ -]/g, '_');
const tidy = (cell: string) =>
  cell
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const isHeader = (cells: string[]) =>
  NEEDED_COLUMNS.every((name) => cells.map(columnName).includes(name));

/** The header tells the delimiter. Anything above it, such as a title, is passed over. */
function readTable(text: string) {
  const lines = text.split(/\r\n|\r|\n/);
  for (const [index, line] of lines.entries()) {
    const split = (delimiter: string) => line.replaceAll('"', '').split(delimiter).map(tidy);
    const delimiter = DELIMITERS.find((candidate) => isHeader(split(candidate)));
    if (!delimiter) continue;
    const rows: { line: number; cells: string[] }[] = [];
    parse(lines.join('\n'), {
      delimiter,
      from_line: index + 1,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      on_record: (cells, context) =>
        void rows.push({ line: context.lines, cells: cells.map(tidy) }),
    });
    const [header, ...body] = rows.filter(({ cells }) => cells.some(Boolean));
    return { header: header?.cells.map(columnName) ?? [], body };
  }
  throw new Error(`no row names the columns ${NEEDED_COLUMNS.join(', ')}`);
}

function parseSources(text: string): Source[] {
  // Undecodable bytes would garble names, and with them the sources' ids.
  if (text.includes('\uFFFD')) throw new Error('it is not UTF-8: save it as "CSV UTF-8"');
  if (!text.trim()) return [];
  const { header, body } = readTable(text);
  if (body.length > MOST_SOURCES) throw new Error(`it has over ${MOST_SOURCES} rows`);
  const byAddress = new Map<string, Source>();
  const faults = [];
  for (const { line, cells } of body.filter((row) => !isHeader(row.cells))) {
    const row = Object.fromEntries(COLUMNS.map((key) => [key, cells[header.indexOf(key)] ?? '']));
    const { data, error } = rowSchema.safeParse(row);
    for (const { path, message } of error?.issues ?? []) {
      faults.push(`line ${line}: ${String(path[0])} "${row[String(path[0])]}" ${message}`);
    }
    const source = data && toSource(data);
    if (source && !byAddress.has(source.feedUrl)) byAddress.set(source.feedUrl, source);
  }
  if (faults.length > 0) throw new Error(faults.slice(0, MOST_FAULTS_SHOWN).join('\n'));
  return [...byAddress.values()];
}

export function readSources(file = shippedPath('server/sources.csv')): Source[] {
  try {
    return parseSources(decodeBuffer(readFileSync(file), { defaultEncoding: 'utf-8' }));
  } catch (error) {
    throw new StartError(`SOURCES_FILE: cannot use ${file}: ${(error as Error).message}`);
  }
}
