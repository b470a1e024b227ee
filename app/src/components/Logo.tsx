import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';

/** Lines of a story that turn into a price. The same drawing as assets/mark.svg. */
export function Logo({ size = 26 }: { size?: number }) {
  const { brand } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d="M3 4.5h9M3 9.5h5M3 19.5l5.5-5.5 4 3.5 5-7"
          stroke={brand}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={19.75} cy={6} r={2.25} fill={brand} />
      </Svg>
    </View>
  );
}
