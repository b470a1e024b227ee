import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { toneTint } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  info: { tone: 'link', icon: Info },
  success: { tone: 'gain', icon: CircleCheck },
  warning: { tone: 'warning', icon: TriangleAlert },
  error: { tone: 'loss', icon: CircleAlert },
  pro: { tone: 'gold', icon: Sparkles },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays in the page for as long as it is true. */
export function Banner({ kind = 'info', icon, title, message, action, onDismiss, style }: Props) {
  const { t } = useTranslation();
  const { tone } = KINDS[kind];
  const color = useTheme().colors[tone];
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live={kind === 'error' ? 'assertive' : 'polite'}
      style={[styles.banner, { backgroundColor: toneTint(tone), borderStartColor: color }, style]}
    >
      <Icon icon={icon ?? KINDS[kind].icon} tone={tone} />
      <View style={styles.body}>
        {title && <Text variant="label">{title}</Text>}
        <Text variant="caption" tone="text">
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} size={16} label={t('dismiss')} onPress={onDismiss} style={styles.x} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    borderStartWidth: 3,
  },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: -4, marginBottom: -12 },
  x: { margin: -space.md, marginStart: 0 },
});
