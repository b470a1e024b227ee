import { build } from 'esbuild';
import manifest from '../package.json';
import { ROOT } from './run';

// Two folders deep, as `server/src` is, so that shipped files are found by the same paths.
await build({
  absWorkingDir: ROOT,
  entryPoints: ['server/src/main.ts'],
  outfile: manifest.bin['crypto-news'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These load native code or WebAssembly from their own folders.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import { createRequire as createBundleRequire } from 'node:module';",
      'const require = createBundleRequire(import.meta.url);',
      'const __dirname = import.meta.dirname;',
    ].join('\n'),
  },
  logLevel: 'warning',
});
