import { darkColors, lightColors, tint, toneTint } from './colors';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(translucent, ground) {
  const [red, green, blue, alpha] = channels(translucent);
  return [red, green, blue].map((value, i) => value * alpha + channels(ground)[i] * (1 - alpha));
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(color, ground) {
  const [darker, lighter] = [luminance(channels(color)), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('black on white is 21:1', () => {
  expect(contrast('#000000', channels('#FFFFFF'))).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  const plainGrounds = [colors.page, colors.card, colors.inset].map(channels);

  test.each(['text', 'muted', 'brand', 'link', 'gain', 'loss', 'warning', 'gold'])(
    '%s passes WCAG AA on every ground and on its own badge',
    (tone) => {
      const badges = [colors.page, colors.card].flatMap((ground) => [
        over(tint(colors[tone]), ground),
        over(toneTint(tone), ground),
      ]);
      for (const ground of [...plainGrounds, ...badges]) {
        expect(contrast(colors[tone], ground)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test.each(['fill', 'gainFill', 'lossFill'])('a label passes WCAG AA on %s', (fill) => {
    expect(contrast(colors.onFill, channels(colors[fill]))).toBeGreaterThanOrEqual(4.5);
  });

  test("a field's border reaches 3:1", () => {
    for (const ground of plainGrounds) {
      expect(contrast(colors.border, ground)).toBeGreaterThanOrEqual(3);
    }
  });
});
