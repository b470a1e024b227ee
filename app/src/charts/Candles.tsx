export { SkiaCandles as Candles } from './SkiaCandles';
