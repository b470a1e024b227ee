import { join } from 'node:path';
import { ROOT, runAll } from './run';

// The Hermes compiler ships for x86 Linux, macOS and Windows only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ' --no-bytecode' : '';

runAll([`expo export --platform ios --platform android --output-dir dist/phones${bytecode}`], {
  cwd: join(ROOT, 'app'),
});
