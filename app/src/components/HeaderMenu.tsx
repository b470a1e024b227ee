import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../notifications/log';
import { MAX_CONTENT_WIDTH, radius, shadow, space, TOUCH_TARGET } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Overlay } from './Overlay';
import { useFollowUp } from './useFollowUp';

const ITEMS = [
  { screen: 'Search', label: 'menu.search', icon: Search },
  { screen: 'Bookmarks', label: 'menu.bookmarks', icon: Bookmark },
  { screen: 'Notifications', label: 'menu.notifications', icon: Bell },
  { screen: 'Settings', label: 'menu.settings', icon: Settings },
] as const;

export function HeaderMenu() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const { closeThen, onClosed } = useFollowUp(close);
  const unread = useUnreadCount();
  const withUnread = (label: string) =>
    unread > 0 ? t('menu.unread', { label, number: unread }) : label;

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={withUnread(t('menu.open'))}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
      >
        {unread > 0 && <View style={styles.dot} />}
      </IconButton>
      <Overlay
        isOpen={isOpen}
        isDimmed={false}
        label={t('menu.open')}
        onClose={close}
        onClosed={onClosed}
      >
        <View style={[styles.column, { marginTop: top + TOUCH_TARGET + space.md }]}>
          <View role="menu" style={styles.menu}>
            {ITEMS.map(({ screen, label, icon }) => {
              const hasCount = screen === 'Notifications' && unread > 0;
              return (
                <ListRow
                  key={screen}
                  role="menuitem"
                  icon={icon}
                  label={t(label)}
                  aria-label={hasCount ? withUnread(t(label)) : undefined}
                  trailing={
                    hasCount && <Badge tone="link" label={unread > 9 ? '9+' : `${unread}`} />
                  }
                  onPress={() => closeThen(() => navigation.navigate(screen))}
                />
              );
            })}
          </View>
        </View>
      </Overlay>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
  column: {
    alignSelf: 'center',
    alignItems: 'flex-end',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  menu: {
    minWidth: 220,
    maxWidth: '100%',
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.card,
    boxShadow: shadow.overlay,
  },
}));
