import { formatAge, formatMoment } from './dates';

const now = new Date(2026, 2, 5, 14, 30).getTime();

test('a moment carries its date unless it is today', () => {
  expect(formatMoment(new Date(2026, 2, 5, 9, 5), 'de', now)).toBe('09:05');
  expect(formatMoment(new Date(2026, 2, 4, 23, 59), 'de', now)).toBe('4. März 2026 23:59');
});

test('an age rounds down, in the language asked for', () => {
  expect(formatAge(now - 119 * 60_000, 'en', now)).toBe('1 hour ago');
  expect(formatAge(now - 5 * 60_000, 'ru', now)).toBe('5 минут назад');
});

test('an age is never in the future', () => {
  expect(formatAge(now + 60_000, 'en', now)).toBe('1 second ago');
});
