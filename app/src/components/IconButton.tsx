import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../theme/colors';
import { radius } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
  isDirectional?: boolean;
  /** Drawn as a square on the inset colour, as beside segments. */
  isInset?: boolean;
}

export function IconButton(props: Props) {
  const { icon, label, tone, size = 20, isFilled, isDirectional, isInset, style, ...rest } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      pressedStyle={styles.pressed}
      {...rest}
      style={[styles.button, isInset && styles.inset, style]}
    >
      <Icon icon={icon} size={size} tone={tone} isFilled={isFilled} isDirectional={isDirectional} />
      {rest.children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  inset: { backgroundColor: colors.inset },
  pressed: { backgroundColor: colors.divider },
}));
