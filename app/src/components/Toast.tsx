import { SECOND } from '@crypto-news/core/time';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { clock } from '../platform/clock';
import { MAX_CONTENT_WIDTH, radius, shadow, space, TOUCH_TARGET } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { useCovers } from './covers';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar, or a screen's fixed action. */
const BOTTOM_CLEARANCE = 80;

interface Toast {
  until: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hideToast = () => useToast.setState({ toast: null });

/** Says one thing for a few seconds, in place of the last. */
export function showToast(message: string, action?: Toast['action']): void {
  const until = clock.now() + (action ? 7 : 4) * SECOND;
  useToast.setState({ toast: { message, action, until } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** The app and each cover have a host, and only the topmost draws. */
export function ToastHost({ coverId }: { coverId?: string }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isTopmost = useCovers(({ ids }) => ids.at(-1) === coverId);
  const toast = useToast((state) => (isTopmost ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.until - clock.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const act = () => {
    hideToast();
    action?.onPress();
  };
  // A sheet's own actions are at the bottom.
  const place = coverId ? { top: top + space.lg } : { bottom: bottom + BOTTOM_CLEARANCE };
  return (
    <View style={[styles.host, place]}>
      <View role="alert" style={[styles.toast, !action && styles.untouchable]}>
        <Text variant="label" tone="onFill" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="label" tone="onFill" align="center" style={styles.actionLabel}>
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
  actionLabel: { textDecorationLine: 'underline' },
}));
