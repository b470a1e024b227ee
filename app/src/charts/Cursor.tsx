import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { radius, shadow, space } from '../theme/metrics';
import { makeStyles, useTheme } from '../theme/theme';
import { CHART_HEIGHT, nearestSpot, type Spot } from './geometry';

/** How far a finger moves before it is either reading the chart or scrolling the screen. */
const SLOP = 10;

interface Props {
  spots: Spot[];
  width: number;
  renderReadout: (index: number) => ReactNode;
}

/** A layer of its own over a chart, so that dragging never redraws the chart. */
export function Cursor({ spots, width, renderReadout }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [touchX, setTouchX] = useState<number | null>(null);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onBegin(({ x }) => setTouchX(x))
        .onUpdate(({ x }) => setTouchX(x))
        .onFinalize(() => setTouchX(null)),
    [],
  );
  const index = touchX === null ? -1 : nearestSpot(spots, touchX);
  const spot = spots[index];
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {spot && (
          <View style={styles.marks}>
            <Svg width={width} height={CHART_HEIGHT}>
              <Line
                x1={spot.x}
                x2={spot.x}
                y1={0}
                y2={CHART_HEIGHT}
                stroke={colors.muted}
                strokeDasharray="2,3"
              />
              <Circle
                cx={spot.x}
                cy={spot.y}
                r={4.5}
                fill={colors.link}
                stroke={colors.card}
                strokeWidth={2}
              />
            </Svg>
            <View
              testID="chart-readout"
              style={[styles.readout, spot.x > width / 2 ? styles.atStart : styles.atEnd]}
            >
              {renderReadout(index)}
            </View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  marks: { pointerEvents: 'none' },
  readout: {
    position: 'absolute',
    top: 0,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    boxShadow: shadow.overlay,
  },
  // The readout keeps to the side that the finger is not on.
  atStart: { start: 0 },
  atEnd: { end: 0 },
}));
