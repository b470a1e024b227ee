import { createHash } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, run } from './run';

const APP = join(ROOT, 'app');
const OUTPUT = join(APP, 'dist/web');
const UNFINISHED = join(APP, 'dist/web.new');
const STAMP = join(APP, 'dist/web.built-from');

/** Skia's engine for browsers, in the version that Skia itself depends on. */
const CANVASKIT = createRequire(
  createRequire(join(APP, 'package.json')).resolve('@shopify/react-native-skia/package.json'),
).resolve('canvaskit-wasm/bin/full/canvaskit.wasm');

const filesIn = (folder: string, recursive = true) =>
  readdirSync(folder, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function hashInputs(): string {
  const files = [
    join(ROOT, 'package-lock.json'),
    ...filesIn(APP, false),
    ...['app/src', 'app/assets', 'core/src'].flatMap((folder) => filesIn(join(ROOT, folder))),
  ];
  const hash = createHash('sha256');
  for (const file of files.filter((name) => !/\.test\.|\.tsbuildinfo$/.test(name)).sort()) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const inputs = hashInputs();
if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== inputs) {
  console.log('Building the web app. This takes about a minute…');
  if (!run('expo export --platform web --output-dir dist/web.new', { cwd: APP })) process.exit(1);
  copyFileSync(CANVASKIT, join(UNFINISHED, 'canvaskit.wasm'));
  for (const file of filesIn(UNFINISHED).filter((name) => /\.(js|ttf|wasm)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  rmSync(OUTPUT, { recursive: true, force: true });
  renameSync(UNFINISHED, OUTPUT);
  writeFileSync(STAMP, inputs);
}
