import type { CandlePlot } from './geometry';

export interface CandlesProps {
  width: number;
  layers: { name: string; path: string; color: string; isFilled: boolean }[];
}

/** Rising candles are hollow and falling ones filled, so that colour is not the only signal. */
export const candleLayers = (
  { rising, falling }: CandlePlot,
  colors: { gain: string; loss: string },
): CandlesProps['layers'] =>
  [
    { name: 'rising', path: rising, color: colors.gain, isFilled: false },
    { name: 'falling', path: falling, color: colors.loss, isFilled: false },
    { name: 'falling-bodies', path: falling, color: colors.loss, isFilled: true },
  ].filter(({ path }) => path !== '');
