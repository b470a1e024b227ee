import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import type { Bookmark } from '../../state/bookmarks';
import { radius, space } from '../../theme/metrics';
import { makeStyles, useTheme } from '../../theme/theme';
import { ArticleCard } from '../feed/ArticleCard';
import { removeBookmark } from './removeBookmark';

/** A shorter swipe springs back. */
const REMOVING_DISTANCE = 96;

/** In a browser, Swipeable measures its sides as if every page ran left to right. */
const webDirection = (isRtl: boolean) => Platform.OS === 'web' && { dir: isRtl ? 'rtl' : 'ltr' };

export function BookmarkRow({ bookmark }: { bookmark: Bookmark }) {
  const { t } = useTranslation('article');
  const styles = useStyles();
  const { isRtl } = useTheme();
  const row = useRef<SwipeableMethods>(null);
  const [isDragged, setDragged] = useState(false);

  async function remove() {
    if (!(await removeBookmark(bookmark))) row.current?.close();
  }
  const behind = (progress: SharedValue<number>) => <Behind progress={progress} />;

  // The swipe runs towards the start edge, which leaves the other way to the system's Back.
  return (
    <View {...webDirection(false)}>
      <Swipeable
        ref={row}
        renderLeftActions={isRtl ? behind : undefined}
        renderRightActions={isRtl ? undefined : behind}
        leftThreshold={REMOVING_DISTANCE}
        rightThreshold={REMOVING_DISTANCE}
        onSwipeableOpenStartDrag={() => setDragged(true)}
        onSwipeableClose={() => setDragged(false)}
        onSwipeableOpen={remove}
        containerStyle={styles.row}
      >
        <View {...webDirection(isRtl)}>
          <ArticleCard
            article={bookmark.article}
            isDragged={isDragged}
            accessibilityActions={[{ name: 'remove', label: t('bookmarks.remove') }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'remove') void remove();
            }}
          />
        </View>
      </Swipeable>
    </View>
  );
}

function Behind({ progress }: { progress: SharedValue<number> }) {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const shown = useAnimatedStyle(() => ({ opacity: progress.value > 0 ? 1 : 0 }));
  return (
    <Animated.View {...webDirection(isRtl)} aria-hidden style={[styles.behind, shown]}>
      <Icon icon={Trash} size={24} tone="onFill" />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { marginBottom: space.md, overflow: 'visible' },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.lossFill,
  },
}));
