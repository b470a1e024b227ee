// Zones that feeds use and `Date.parse` lacks.
const OFFSETS: Record<string, string> = {
  BST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  MSK: '+0300',
  JST: '+0900',
  KST: '+0900',
};
const ZONED = /\d:\d\d.*(z|ut|utc|gmt|[ecmp][sd]t|[+-]\d\d(:?\d\d)?)( \(.*\))?$/i;
const UNAMBIGUOUS = /^[12]\d{3}[-/]\d\d|[a-z]{3}.* [12]\d{3}|\d [a-z]{3} \d\d /i;
// Blogs write year 1 or 1970 for "no date".
const EARLIEST = Date.UTC(1990, 0);

/** Undefined for what is no date. One without a zone is UTC, wherever the server runs. */
export function readDate(written = ''): number | undefined {
  const text = written
    .slice(0, 100)
    .trim()
    .replace(/[A-Z]{3,4}$/, (zone) => OFFSETS[zone] ?? zone);
  // Day and month could be either way round in 01/02/2026, and `Date.parse` guesses at anything.
  if (!UNAMBIGUOUS.test(text)) return undefined;
  const time = Date.parse(ZONED.test(text) ? text : `${text.replace(/(?<=\d)T/, ' ')} UTC`);
  return time >= EARLIEST ? time : undefined;
}
