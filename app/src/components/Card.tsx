import { View, type ViewProps } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, shadow, space } from '../theme/metrics';
import { makeStyles, useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** A status stripe on the leading edge. Say the status in words too. */
  stripe?: Tone;
  /** `row` is the slim card of a list; `none` is for rows that bring their own padding. */
  padding?: 'card' | 'row' | 'none';
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({ stripe, padding = 'card', onPress, onLongPress, style, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const look = [
    styles.base,
    styles[padding],
    stripe && { borderStartWidth: 4, borderStartColor: colors[stripe] },
    style,
  ];
  if (!onPress) return <View {...rest} style={look} />;
  return (
    <Touchable
      {...rest}
      onPress={onPress}
      onLongPress={onLongPress}
      style={look}
      pressedStyle={styles.pressed}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  base: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadow.card },
  card: { padding: space.lg, gap: space.md },
  row: { paddingVertical: space.sm, paddingHorizontal: space.md, borderRadius: radius.button },
  none: { overflow: 'hidden' },
  pressed: { backgroundColor: colors.inset },
}));
