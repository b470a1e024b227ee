import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Shown in place of the hint. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above any input, and its hint or error below. */
export function FieldFrame(props: FieldFrameProps & { noteId?: string; children: ReactNode }) {
  const { label, error, hint, noteId, style, children } = props;
  const styles = useFieldStyles();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View style={[styles.frame, style]}>
      <Text variant="overline">{label}</Text>
      {children}
      {error ? (
        <View id={noteId} role="alert" style={styles.error}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} size={14} tone="loss" strokeWidth={2} />
          </View>
          <Text variant="caption" tone="loss" style={styles.value}>
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles(({ colors, type }) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, paddingVertical: space.md, textAlignVertical: 'top' },
  value: { flex: 1 },
  error: { flexDirection: 'row', gap: space.xs },
  errorIcon: { paddingTop: 2 },
}));
