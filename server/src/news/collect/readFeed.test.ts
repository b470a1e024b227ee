import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readDate } from './dates';
import { readFeed } from './readFeed';
import { SourceError } from './sourceError';

const SITE = 'https://news.example';
const read = (text: string) => readFeed({ text, url: `${SITE}/blog/feed` }, new Set());
const MEDIA = 'xmlns:media="http://search.yahoo.com/mrss/"';
const channel = (items: string) => `<rss version="2.0" ${MEDIA}><channel>${items}</channel></rss>`;
const item = (inside: string, title = 'Up') =>
  read(channel(`<item><title>${title}</title><link>/a</link>${inside}</item>`))[0];
const described = (html: string) => `<description><![CDATA[${html}]]></description>`;
const DATE = '2026-01-02T03:04:05Z';

it.each([
  channel(
    `<item><title>Up</title><link>/a</link><pubDate>${DATE}</pubDate>${described('<p>Far</p>')}</item>`,
  ),
  `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/"><entry><title type="html">&lt;b>Up&lt;/b></title>
    <link rel="replies" href="/c"/><link href="a"/><updated>${DATE}</updated><summary>Far</summary></entry></feed>`,
  `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
    xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>News</title></channel><item><title>Up</title>
    <link>../a</link><dc:date>${DATE}</dc:date><description>Far</description></item></rdf:RDF>`,
  JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: 'News',
    items: [{ id: '1', title: 'Up', url: '/a', date_published: DATE, content_text: 'Far' }],
  }),
])('reads format %#', (text) => {
  expect(read(text)).toMatchObject([
    { title: 'Up', excerpt: 'Far', url: `${SITE}/a`, time: Date.parse(DATE) },
  ]);
});

it.each([
  '<media:content url="/v.mp4" medium="video"/><media:thumbnail url="/p.jpg"/>',
  '<media:content url="/small.jpg" width="140"/><media:content url="/p.jpg" width="460"/>',
  '<enclosure url="/a.mp3" type="audio/mpeg"/><enclosure url="/p.jpg" type="image/jpeg"/>',
  described('<img src="/pixel.gif" width="1"><img src="data:,"><img src="/p.jpg">'),
])('finds the thumbnail in %s', (inside) => {
  expect(item(inside).imageUrl).toBe(`${SITE}/p.jpg`);
});

it.each([
  'http://127.0.0.1/',
  'http://[::1]/',
  'http://localhost./',
  'http://router/',
  'file:///p',
])('hands readers neither a picture nor a link at %s', (address) => {
  expect(item(`<media:thumbnail url="${address}"/>`).imageUrl).toBeNull();
  const linked = channel(`<item><title>Up</title><link>${address}</link></item>`);
  expect(() => read(linked)).toThrow(SourceError);
});

it.each([
  ['S&amp;amp;P &amp;#8217;26', 'S&P ’26'],
  ['<![CDATA[<b>BTC</b> <100k & Vec<T>]]>', 'BTC <100k & Vec<T>'],
  ['Nul\0 and\n line', 'Nul and line'],
  ['🚀'.repeat(400), `${'🚀'.repeat(299)}…`],
])('turns title %# into plain text', (written, title) => {
  expect(item('', written).title).toBe(title);
});

it('takes words only from a description, and a title from them where there is none', () => {
  const html = '<script>alert(1)</script><p>One <b>w</b>ord</p><p>Two</p>';
  expect(item(described(html), '')).toMatchObject({
    title: 'One word Two',
    excerpt: 'One word Two',
  });
});

it('expands no entity that a feed defines', () => {
  const doctype = '<!DOCTYPE rss [<!ENTITY a "long"><!ENTITY b "&a;&a;&a;">]>';
  const [{ title }] = read(doctype + channel('<item><title>&b;</title><link>/a</link></item>'));
  expect(title).toBe('&b;');
});

it('keeps the newest 200 items of a long feed', () => {
  const day = (n: number) => new Date(Date.UTC(2025, 0, n)).toUTCString();
  const items = Array.from(
    { length: 250 },
    (_, n) => `<item><title>${n}</title><link>/${n}</link><pubDate>${day(n)}</pubDate></item>`,
  );
  const kept = read(channel(items.join('')));
  expect([kept.length, kept[0].title]).toEqual([200, '50']);
});

it('refuses a feed of over 50,000 elements, not counting those of its articles', () => {
  const tags = '<p/>'.repeat(50_000);
  expect(() => item(tags)).toThrow('Holds over 50,000 elements');
  expect(item(described(tags)).title).toBe('Up');
});

it('tries only the first few pictures of an item', () => {
  const pictures = `${'<img src="data:,">'.repeat(5)}<img src="/p.jpg">`;
  expect(item(described(pictures)).imageUrl).toBeNull();
});

it('gives items or a cause for a damaged feed', () => {
  const whole = channel(`<item><title>Up</title><link>/a</link>${described('<img src=p>')}</item>`);
  const damage = fc.property(fc.nat(whole.length), fc.nat(20), fc.string(), (at, cut, junk) => {
    let outcome;
    try {
      outcome = read(whole.slice(0, at) + junk + whole.slice(at + cut));
    } catch (error) {
      outcome = error;
    }
    expect(Array.isArray(outcome) || outcome instanceof SourceError).toBe(true);
  });
  fc.assert(damage, { seed: 5, numRuns: 300 });
});

it.each([
  'Fri, 02 Jan 2026 12:00:00 GMT',
  'Fri, 2 Jan 26 07:00:00  EST',
  'Fri, 02 Jan 2026 15:00:00 MSK',
  'Fri, 02 Jan 2026 12:00:00',
  'January 2, 2026 12:00 PM',
  '2026-01-02T12:00:00',
  '2026-01-02T12:00:00.000',
  '2026-01-02 13:00:00 +0100',
  '2026-01-02T07:00:00-05:00',
])('reads the date %s', (written) => {
  expect(readDate(written)).toBe(Date.UTC(2026, 0, 2, 12));
});

it.each(['', 'Post 12', '01/02/2026', 'Mon, 01 Jan 0001 00:00:00 +0000', '1970-01-01T00:00:00Z'])(
  'takes "%s" for no date',
  (written) => expect(readDate(written)).toBeUndefined(),
);
