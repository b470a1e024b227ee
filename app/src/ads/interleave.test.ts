import { interleave } from './interleave';

const articles = (count, important = -1) =>
  Array.from({ length: count }, (_, index) => ({
    id: `a${index}`,
    important: index === important,
  }));
const places = (rows) => rows.filter(({ kind }) => kind === 'ad');

test('every ninth row is an ad, and later pages change no earlier row', () => {
  const whole = interleave(articles(200), false, null);
  expect(whole).toHaveLength(225);
  expect(whole.every(({ kind }, index) => (kind === 'ad') === (index % 9 === 8))).toBe(true);
  for (let count = 0; count < 200; count++) {
    const loaded = interleave(articles(count), true, null);
    expect(loaded).toEqual(whole.slice(0, loaded.length));
  }
});

test('a place knows of an important story on either side, also across pages', () => {
  const isBeside = (index) =>
    places(interleave(articles(12, index), true, null))[0].isBesideImportant;
  expect([6, 7, 8, 9].map(isBeside)).toEqual([false, true, true, false]);
  expect(places(interleave(articles(8), true, null))).toEqual([]);
});
