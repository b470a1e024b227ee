// Draws every icon from assets/mark.svg. Run it after changing that: node app/scripts/draw-icons.mjs
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

const ASSETS = new URL('../assets/', import.meta.url);
const BLUE = '#2563EB';

/** `share` is how much of the side the mark takes. Android masks all but the middle 61%. */
const PICTURES = [
  { file: 'icon.png', side: 1024, share: 0.6, background: BLUE },
  { file: 'adaptive-icon.png', side: 1024, share: 0.44 },
  { file: 'splash.png', side: 512, share: 0.7 },
  { file: 'notification-icon.png', side: 96, share: 0.92 },
  { file: 'favicon.png', side: 64, share: 0.76, background: BLUE },
];

const mark = readFileSync(new URL('mark.svg', ASSETS), 'utf8');

for (const { file, side, share, background } of PICTURES) {
  const box = 24 / share;
  const corner = (24 - box) / 2;
  const padded = mark.replace('0 0 24 24', `${corner} ${corner} ${box} ${box}`);
  const picture = new Resvg(padded, { background, fitTo: { mode: 'width', value: side } });
  writeFileSync(new URL(file, ASSETS), picture.render().asPng());
}
