/** Text colours and fills are kept apart: white on a dark theme's text colour fails WCAG AA. */
const fills = {
  fill: '#2563EB',
  gainFill: '#117A38',
  lossFill: '#CB2121',
  onFill: '#FFFFFF',
  backdrop: 'rgba(15, 23, 42, 0.5)',
};

export const lightColors = {
  ...fills,
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#EEF2F7',
  divider: '#E2E8F0',
  border: '#708EB5',
  text: '#0F172A',
  muted: '#5D6C81',
  brand: '#1E3A8A',
  link: '#1F5EEA',
  gain: '#117A38',
  loss: '#CB2121',
  warning: '#9F5704',
  gold: '#985C07',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fills,
  backdrop: 'rgba(0, 0, 0, 0.6)',
  page: '#0E1117',
  card: '#161B22',
  inset: '#1C2230',
  divider: '#2A3140',
  border: '#5C6C8D',
  text: '#E6EDF3',
  muted: '#8B949E',
  brand: '#478AF7',
  link: '#5A89F0',
  gain: '#22C55E',
  loss: '#F05454',
  warning: '#F59E0B',
  gold: '#D4A24E',
};

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'brand' | 'link' | 'gain' | 'loss' | 'warning' | 'gold';

/** The colour at 10%. */
export const tint = (color: string): string => `${color}19`;

/** The ground of a badge or banner. The light theme's own shades turn muddy when thinned. */
export const toneTint = (tone: Tone): string => tint(darkColors[tone]);
