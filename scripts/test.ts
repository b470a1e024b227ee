import { runAll } from './run';

runAll([
  'vitest run',
  'tsx scripts/testing/onPostgres.ts',
  'jest --config app/jest.config.js',
  'tsx scripts/build-web.ts && playwright test',
]);
