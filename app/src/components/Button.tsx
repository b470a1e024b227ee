import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { radius, space } from '../theme/metrics';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_TONES = {
  primary: 'onFill',
  success: 'onFill',
  destructive: 'onFill',
  secondary: 'text',
  quiet: 'link',
  quietDestructive: 'loss',
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  /** For headers, banners and the footers of cards. */
  isCompact?: boolean;
}

export function Button({ label, variant = 'primary', icon, isCompact, style, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      {...rest}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {rest.isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} size={16} tone={tone} strokeWidth={2} />
      )}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radius.button,
  },
  compact: { gap: 6, paddingVertical: space.sm, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.fill },
  success: { backgroundColor: colors.gainFill },
  destructive: { backgroundColor: colors.lossFill },
  secondary: { borderWidth: 1, borderColor: colors.border, paddingVertical: space.md - 1 },
  quiet: { paddingHorizontal: space.md },
  quietDestructive: { paddingHorizontal: space.md },
}));
