import { runAll } from './run';

runAll([
  'prettier --check --cache --log-level warn .',
  'eslint --max-warnings 0 .',
  'tsc -p core',
  'tsc -p .',
  'tsc -p app',
  'depcruise core/src app/src app/App.tsx server/src',
  'knip',
]);
