import { useQuery } from '@tanstack/react-query';
import Svg, { Path } from 'react-native-svg';
import type { CandlesProps } from './candleLayers';
import { CHART_HEIGHT } from './geometry';

/** Skia's modules read the engine as they load, so it must be there first. */
async function loadSkia() {
  if (!document.createElement('canvas').getContext('webgl2')) return null;
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `${process.env.EXPO_BASE_URL}/${file}` });
  const { SkiaCandles } = await import('./SkiaCandles');
  return { SkiaCandles };
}

/** Skia's engine is 8 MB. Until it arrives, offline and without WebGL, SVG draws the same paths. */
export function Candles(props: CandlesProps) {
  const { data: skia } = useQuery({
    queryKey: ['skia'],
    queryFn: loadSkia,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (skia) return <skia.SkiaCandles {...props} />;
  return (
    <Svg width={props.width} height={CHART_HEIGHT}>
      {props.layers.map(({ name, path, color, isFilled }) => (
        <Path
          key={name}
          d={path}
          fill={isFilled ? color : 'none'}
          stroke={isFilled ? 'none' : color}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
