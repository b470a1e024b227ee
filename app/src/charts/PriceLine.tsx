import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { CHART_HEIGHT, type LinePlot } from './geometry';

export function PriceLine({ plot, width }: { plot: LinePlot; width: number }) {
  const { colors } = useTheme();
  const fadeId = `fade${useId().replace(/\W/g, '')}`;
  const color = plot.isRising ? colors.gain : colors.loss;
  const end = plot.spots.at(-1);
  return (
    <Svg width={width} height={CHART_HEIGHT} testID="price-line">
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.25} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={plot.area} fill={`url(#${fadeId})`} />
      <Path
        d={plot.line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {end && <Circle cx={end.x} cy={end.y} r={3.5} fill={color} />}
    </Svg>
  );
}
