import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { valueInput, valueInputSchema } from '@crypto-news/core/portfolio/valueInput';
import { z } from 'zod';

const MOST_FAULTS_SHOWN = 10;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function readJson(file: string): unknown {
  try {
    // npm runs a script from the project's root, and keeps the caller's folder in INIT_CWD.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    fail(`Cannot read ${file} as UTF-8 JSON: ${(error as Error).message}`);
  }
}

function check<T>(file: string, json: unknown, schema: z.ZodType<T>): T {
  const { data, error } = schema.safeParse(json, { reportInput: true });
  if (!error) return data;
  const faults = error.issues.slice(0, MOST_FAULTS_SHOWN).map(({ path, message, input }) => {
    const found =
      typeof input === 'object' || input === undefined ? '' : ` (found ${JSON.stringify(input)})`;
    return `${file}: ${z.core.toDotPath(path) || 'input'}: ${message}${found}`;
  });
  const more = error.issues.length - faults.length;
  fail([...faults, ...(more > 0 ? [`and ${more} more`] : [])].join('\n'));
}

const [file, ...extra] = process.argv.slice(2);
if (!file || extra.length > 0) fail('Usage: npm run -s value -- FILE');

const json = readJson(file);
const output = Array.isArray(json)
  ? check(file, json, z.array(valueInputSchema)).map(valueInput)
  : valueInput(check(file, json, valueInputSchema));
console.log(JSON.stringify(output, null, 2));
