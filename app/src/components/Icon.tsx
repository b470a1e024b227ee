import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone | 'onFill';
  strokeWidth?: number;
  isFilled?: boolean;
  /** Points along the reading direction, as a chevron or a back arrow does. */
  isDirectional?: boolean;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon(props: Props) {
  const { icon: Glyph, size = 18, tone = 'muted', strokeWidth = 1.75 } = props;
  const { colors, isRtl } = useTheme();
  return (
    <View aria-hidden style={props.isDirectional && isRtl && styles.mirrored}>
      <Glyph
        size={size}
        color={colors[tone]}
        strokeWidth={strokeWidth}
        fill={props.isFilled ? colors[tone] : 'none'}
      />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
