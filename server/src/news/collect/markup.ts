import { Parser } from 'htmlparser2';

// Far more than an excerpt and a first picture need, and it bounds the work on deep nesting.
const MOST_READ = 15_000;
const MOST_TITLE_READ = 1000;
const UNSEEN = new Set(['script', 'style', 'template', 'svg', 'iframe', 'figcaption']);
const INLINE = new Set('a abbr b code em font i mark s small span strong sub sup u'.split(' '));

/** The words and pictures of a piece of HTML. */
export function readHtml(html = '') {
  let text = '';
  let unseenDepth = 0;
  const images: string[] = [];
  const onTag = (name: string, step: number) => {
    if (UNSEEN.has(name)) unseenDepth += step;
    if (!INLINE.has(name)) text += ' ';
  };
  new Parser({
    onopentag(name, { src, width, height, class: classes, 'data-src': lazySource }) {
      onTag(name, 1);
      const isTiny = [width, height].some((size) => parseInt(size ?? '') <= 2);
      const isPicture = name === 'img' && !isTiny && !/smiley|emoji/.test(classes ?? '');
      if (isPicture) images.push(lazySource ?? src ?? '');
    },
    onclosetag: (name) => onTag(name, -1),
    ontext(words) {
      if (unseenDepth === 0) text += words;
    },
  }).end(html.slice(0, MOST_READ));
  return { text, images };
}

/** RSS leaves open whether a title is HTML: styling and entities go, and "Vec<T>" stays. */
export const readLooseTitle = (title = ''): string =>
  readHtml(
    title.slice(0, MOST_TITLE_READ).replace(/<(?!\/?(a|b|br|em|i|p|span|strong)[\s/>])/gi, '&lt;'),
  ).text;

/** One line that the database can hold, of at most `most` characters. */
export function toLine(text: string, most: number): string {
  const line = text
    .slice(0, MOST_READ)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
  // A character takes up to two units.
  const characters = [...line.slice(0, 2 * most + 1)];
  if (characters.length <= most) return line;
  const start = characters.slice(0, most - 1).join('');
  return `${start.replace(/ \S{0,30}$/, '')}…`;
}
