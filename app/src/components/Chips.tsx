import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that only acts. */
  isSelected?: boolean;
  /** One of a set from which exactly one is chosen. */
  isExclusive?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({ label, isSelected, isExclusive, icon, ...rest }: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onFill' : 'muted';
  const choiceRole = isExclusive ? 'radio' : 'checkbox';
  return (
    <Touchable
      {...rest}
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} tone={tone} strokeWidth={2} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps {
  label: string;
  /** One line that scrolls from edge to edge, with the screen's gutter; otherwise chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Chips({ label, isScrollable, children }: ChipsProps) {
  const styles = useStyles();
  const group = (
    <View role="group" aria-label={label} style={[styles.group, isScrollable && styles.line]}>
      {children}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center', paddingVertical: space.xs, flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.fill },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  line: { flexWrap: 'nowrap', paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0 },
}));
