import { SECOND } from '@crypto-news/core/time';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { darkColors } from '../theme/colors';
import { MAX_CONTENT_WIDTH, radius, shadow, space, TOUCH_TARGET } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { useCovers } from './covers';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar, or a screen's fixed action. */
const BOTTOM_CLEARANCE = 80;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hideToast = () => useToast.setState({ toast: null });

/** Says one thing for a few seconds, in place of the last. */
export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** The app and each cover have a host, and only the topmost draws. */
export function ToastHost({ coverId }: { coverId?: string }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isTopmost = useCovers(({ ids }) => ids.at(-1) === coverId);
  const toast = useToast((state) => (isTopmost ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, (toast.action ? 7 : 4) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={[styles.host, { bottom: bottom + BOTTOM_CLEARANCE }]}>
      <View role="alert" style={[styles.toast, !action && styles.untouchable]}>
        <Text variant="label" tone="onFill" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="label" align="center" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark }) => ({
  host: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: TOUCH_TARGET,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    backgroundColor: isDark ? colors.divider : colors.text,
    boxShadow: shadow.overlay,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { justifyContent: 'center' },
  actionLabel: { color: darkColors.text, textDecorationLine: 'underline' },
}));
