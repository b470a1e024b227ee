import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Divider } from './Divider';
import { Header, type HeaderProps } from './Header';

interface FrameProps {
  header?: ReactNode;
  /** False for a screen that brings its own list, which then pads itself. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Fixed below the content and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The tab bar pads for the bottom inset on a tab, and the frame does elsewhere. */
const useIsTab = () => useContext(BottomTabBarHeightContext) !== undefined;

/** Owns the insets, the keyboard and scrolling. It works outside the navigator too. */
export function ScreenFrame(props: FrameProps) {
  const { header, isScrollable = true, refreshControl, footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = useIsTab() ? 0 : insets.bottom;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.page, padding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && (
          <>
            <View style={styles.column}>{header}</View>
            <Divider />
          </>
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <>
            <Divider />
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The frame with the header that fits where the screen is shown. */
export function Screen(props: HeaderProps & Omit<FrameProps, 'header'>) {
  const { title, caption, action, leading, ...frame } = props;
  const header = <Header {...{ title, caption, action, leading }} isTab={useIsTab()} />;
  return <ScreenFrame {...frame} header={header} />;
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.lg },
}));
