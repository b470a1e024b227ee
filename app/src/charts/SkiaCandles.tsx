import { Canvas, Path } from '@shopify/react-native-skia';
import type { CandlesProps } from './candleLayers';
import { CHART_HEIGHT } from './geometry';

export function SkiaCandles({ width, layers }: CandlesProps) {
  return (
    <Canvas style={{ width, height: CHART_HEIGHT }}>
      {layers.map(({ name, path, color, isFilled }) => (
        <Path
          key={name}
          path={path}
          color={color}
          style={isFilled ? 'fill' : 'stroke'}
          strokeWidth={1}
          strokeJoin="round"
        />
      ))}
    </Canvas>
  );
}
