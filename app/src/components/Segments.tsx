import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  /** An option with an icon shows only that, and its label is spoken. */
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The segments switch between views, and don't set a value. */
  isTabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, isTabs, style } = props;
  const styles = useStyles();
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'text' : 'muted';
        return (
          <Touchable
            key={option.value}
            role={isTabs ? 'tab' : 'radio'}
            aria-label={option.label}
            {...(isTabs ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              {option.icon ? (
                <Icon icon={option.icon} tone={tone} />
              ) : (
                <Text variant="label" tone={tone} align="center">
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.button - 3,
  },
  chosen: { backgroundColor: isDark ? colors.divider : colors.card, boxShadow: shadow.card },
}));
