import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { directionProps } from '../i18n/direction';
import { useLanguage } from '../i18n/language';
import { makeStyles } from '../theme/theme';
import { useCover } from './covers';
import { ToastHost } from './Toast';

/** Unlike `hidden`, a browser does not scroll this to reach a focused element. */
const UNSCROLLABLE = Platform.select<object>({ web: { overflow: 'clip' } });

interface Props {
  isOpen: boolean;
  label: string;
  /** Back, Escape or a tap outside. */
  onClose: () => void;
  /** It has gone. iOS can't present anything else until then. */
  onClosed?: () => void;
  isDimmed?: boolean;
  children: ReactNode;
}

/** The window under every sheet, dialog and menu. It holds the focus and answers Back. */
export function Overlay({ isOpen, label, onClose, onClosed, isDimmed = true, children }: Props) {
  const styles = useStyles();
  const language = useLanguage();
  const coverId = useCover(isOpen);

  // Only iOS says when a modal has gone; elsewhere it is gone at once.
  const wasOpen = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasOpen.current && !isOpen && Platform.OS !== 'ios') reportClosed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={label}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <GestureHandlerRootView style={[styles.fill, UNSCROLLABLE]}>
        <View {...directionProps(language)} style={styles.fill} onAccessibilityEscape={onClose}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.backdrop, isDimmed && styles.dimmed]}
          />
          {children}
          <ToastHost coverId={coverId} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, cursor: 'auto', outlineWidth: 0 },
  dimmed: { backgroundColor: colors.backdrop },
}));
