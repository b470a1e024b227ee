import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'value-'));
afterAll(() => rmSync(folder, { recursive: true }));

const manual = readFileSync(join(import.meta.dirname, '../docs/portfolio.md'), 'utf8');
const example = JSON.parse(manual.split('```json')[1].split('```')[0]);
const withTrade = (fields: object) => ({
  ...example,
  trades: [{ ...example.trades[0], ...fields }],
});

function run(text: string) {
  const file = join(folder, 'input.json');
  writeFileSync(file, text);
  const command = ['--import', 'tsx', join(import.meta.dirname, 'value.ts'), file];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

test("values the manual's example, saved with a byte order mark", () => {
  const output = JSON.parse(run(`\ufeff${JSON.stringify(example)}`).stdout);
  expect(output).toMatchObject({ value: '63000', profit: '3000', profitPct: '5' });
  expect(output.periods['7d'].gain).toBe('1800');
});

test('an array of inputs gives an array', () => {
  const { stdout } = run(JSON.stringify([example, withTrade({ side: 'sell' })]));
  expect(JSON.parse(stdout)).toMatchObject([{ value: '63000' }, { error: 'not-enough-balance' }]);
});

test('each field at fault is named, and nothing is printed', () => {
  const inputs = [
    withTrade({ quantity: '1,5', price: 30000 }),
    withTrade({ tradedAt: '2025-06-11T00:00:00Z' }),
    withTrade({ tradedAt: '2025-06-01T12:00:00' }),
  ];
  const { status, stdout, stderr } = run(JSON.stringify(inputs));
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/\[0]\.trades\[0]\.quantity: must be a decimal string .*\(found "1,5"\)/);
  expect(stderr).toContain('[0].trades[0].price: must be a decimal string, in quotes');
  expect(stderr).toContain('[1].trades[0].tradedAt: must not be later than "now"');
  expect(stderr).toContain('[2].trades[0].tradedAt: must be a time with its zone');
});

test('a file that is not JSON is refused with the cause', () => {
  expect(run('{"now": ')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot read /),
  });
});
