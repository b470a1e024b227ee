import type { TextStyle } from 'react-native';

const mono = (fontSize: number, lineHeight: number, weight: 400 | 500): TextStyle => ({
  fontFamily: `Mono${weight}`,
  fontSize,
  lineHeight,
  fontVariant: ['tabular-nums'],
});

/** Arabic letters are taller, have no capitals, and come apart when tracked. */
export function createTypography(isArabic: boolean) {
  const sans = (fontSize: number, lineHeight: number, weight: number): TextStyle => ({
    fontFamily: `${isArabic ? 'Arabic' : 'Sans'}${weight}`,
    fontSize,
    lineHeight: isArabic ? Math.max(lineHeight, Math.ceil(fontSize * 1.6)) : lineHeight,
  });
  const capitals: TextStyle = isArabic
    ? sans(12, 16, 600)
    : { ...sans(11, 16, 600), letterSpacing: 0.8, textTransform: 'uppercase' };

  return {
    display: sans(28, 36, 700),
    title: sans(21, 28, 600),
    section: sans(16, 22, 600),
    body: sans(15, 24, 400),
    strong: sans(15, 22, 600),
    caption: sans(12.5, 18, 500),
    label: sans(13, 18, 600),
    tiny: sans(11, 16, 500),
    overline: capitals,
    numberLarge: mono(21, 28, 500),
    number: mono(15, 22, 400),
    numberStrong: mono(15, 22, 500),
    numberSmall: mono(13, 18, 400),
    numberTiny: mono(11, 16, 500),
  };
}

export type Typography = ReturnType<typeof createTypography>;
