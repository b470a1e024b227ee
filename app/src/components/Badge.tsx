import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { toneTint, type Tone } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'muted', icon }: Props) {
  const color = useTheme().colors[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { borderColor: color, backgroundColor: toneTint(tone) }]}>
        {icon && <Icon icon={icon} size={12} tone={tone} strokeWidth={2} />}
        <Text variant="overline" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill to its own size in a row and in a column alike.
  holder: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
