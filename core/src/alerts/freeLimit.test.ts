import { expect, test } from 'vitest';
import { fitToPlan } from './freeLimit';

/** One letter an alert, oldest first: active, held by the limit, paused by its owner, triggered. */
function fit(letters: string, isPro: boolean) {
  const states = { a: 'active', h: 'paused', p: 'paused', t: 'triggered' };
  const alerts = [...letters].map((letter, place) => ({
    place,
    state: states[letter],
    isPausedByLimit: letter === 'h',
  }));
  const { pause, resume } = fitToPlan(alerts, isPro);
  return [pause, resume].map((list) => list.map(({ place }) => place));
}

test.each([
  ['ptaaaaa', false, [5, 6], []],
  ['aaahh', false, [], []],
  ['apahh', false, [], [3]],
  ['haaaa', false, [4], []],
  ['aaaaphth', true, [], [5, 7]],
])('%s with PRO %s pauses %j and resumes %j', (letters, isPro, pause, resume) => {
  expect(fit(letters, isPro)).toEqual([pause, resume]);
});
