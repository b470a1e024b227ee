import type { Notification } from '@crypto-news/core/api/notifications';
import { SECOND } from '@crypto-news/core/time';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../components/Banner';
import { useCovers } from '../components/covers';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLanguage } from '../i18n/language';
import { navigationRef } from '../navigation/routes';
import { dismissProblem, useStorageProblems } from '../storage/problems';
import { MAX_CONTENT_WIDTH, radius, shadow, space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { dismissBanner, useBanner } from './delivery';
import { openNotification, openNotificationById } from './openNotification';
import { system } from './system';
import { describe } from './wording';

const SHOWN_FOR = 12 * SECOND;

/** Floats over every screen: new notifications, and what went wrong with stored data. */
export function NoticeHost() {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [newest, ...others] = useBanner(({ waiting }) => waiting);
  const problems = useStorageProblems((state) => state.problems);
  useEffect(() => system.onTap(openNotificationById), []);

  return (
    <View style={[styles.host, { top: top + space.sm }]}>
      {newest && <NotificationBanner notification={newest} moreCount={others.length} />}
      {problems.map((problem) => (
        <View key={problem} style={[styles.notice, styles.problem]}>
          <Banner
            kind="error"
            title={t(`storage.${problem}.title`)}
            message={t(`storage.${problem}.message`)}
            onDismiss={() => dismissProblem(problem)}
          />
        </View>
      ))}
    </View>
  );
}

function NotificationBanner(props: { notification: Notification; moreCount: number }) {
  const { notification, moreCount } = props;
  const { t } = useTranslation(['notifications', 'common']);
  const styles = useStyles();
  const { title, body } = describe(notification, useLanguage());
  const isCovered = useCovers(({ ids }) => ids.length > 0);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [notification, title]);
  useEffect(() => {
    // Under a sheet it cannot be read, so its time starts once the sheet has gone.
    if (isCovered) return;
    const timer = setTimeout(dismissBanner, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [notification, isCovered]);

  const open = () => {
    dismissBanner();
    if (moreCount > 0) navigationRef.navigate('Notifications');
    else openNotification(notification);
  };
  return (
    <View role="alert" testID="notification-banner" style={[styles.notice, styles.notification]}>
      <Touchable onPress={open} style={styles.content}>
        <Icon icon={BellRing} size={20} tone="link" />
        <View style={styles.words}>
          <Text variant="strong" isContent>
            {title}
          </Text>
          <Text variant="caption">{body}</Text>
          {moreCount > 0 && (
            <Text variant="label" tone="link">
              {t('more', { number: moreCount })}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton icon={X} size={16} label={t('common:dismiss')} onPress={dismissBanner} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: colors.card,
    boxShadow: shadow.overlay,
  },
  problem: { borderRadius: radius.field },
  notification: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  content: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingEnd: 0 },
  words: { flex: 1, gap: 2 },
}));
