import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radius, space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MOST_OF_SCREEN = 0.9;
const SLIDE = { duration: 220 };

interface Props {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** It has slid away. */
  onClosed?: () => void;
  /** Takes its full height, and leaves padding and scrolling to the children: for long lists. */
  isTall?: boolean;
  children: ReactNode;
}

/** The library's own background announces itself in English. */
const Background = ({ style }: Pick<ViewProps, 'style'>) => <View style={style} />;

export function Sheet({ isOpen, title, onClose, onClosed, isTall, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);

  // It stays mounted while it slides away. The timer, unlike the animation, can't be interrupted.
  const [isMounted, setMounted] = useState(isOpen);
  if (isOpen && !isMounted) setMounted(true);
  useEffect(() => {
    if (isOpen || !isMounted) return;
    sheet.current?.close();
    const timer = setTimeout(() => setMounted(false), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  const heading = (
    <View style={[styles.heading, isTall && styles.gutter]}>
      <Text role="heading" aria-level={2} variant="title" isContent style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label={t('close')} onPress={onClose} style={styles.close} />
    </View>
  );

  return (
    <Overlay isOpen={isMounted} label={title} onClose={onClose} onClosed={onClosed}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        // A browser scrolls the library's clipping container to reach an input focused mid-slide.
        detached={Platform.OS === 'web'}
        enablePanDownToClose
        enableContentPanningGesture={!isTall}
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? [height * MOST_OF_SCREEN] : undefined}
        maxDynamicContentSize={height * MOST_OF_SCREEN}
        topInset={insets.top}
        keyboardBehavior={isTall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        backgroundStyle={styles.background}
        containerStyle={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
        onClose={() => isOpen && onClose()}
      >
        {isTall ? (
          <View style={styles.tall}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[styles.gutter, styles.content, { paddingBottom: insets.bottom + space.lg }]}
            >
              {heading}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.card,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  handle: { alignItems: 'center', paddingVertical: space.sm },
  grip: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.divider },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, minWidth: 0 },
  close: { marginEnd: -space.sm },
  gutter: { paddingHorizontal: space.lg },
  content: { gap: space.md },
  tall: { flex: 1, gap: space.sm },
}));
