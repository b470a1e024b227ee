import { MINUTE } from '@crypto-news/core/time';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Empty } from '../../components/Empty';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatAge } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { dismissBanner } from '../../notifications/delivery';
import { markRead, notificationLog, type LogEntry } from '../../notifications/log';
import { openNotification } from '../../notifications/openNotification';
import { describe } from '../../notifications/wording';
import { useNow } from '../../platform/clock';
import { useMarket } from '../../state/market/store';
import { space } from '../../theme/metrics';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const entries = notificationLog.useValue();
  const status = notificationLog.useStatus();
  const now = useNow(MINUTE);
  // The wording takes tickers from the coin list, which may arrive after this screen is drawn.
  useMarket(({ listed }) => listed);

  useEffect(() => void markRead(), [entries]);
  useEffect(dismissBanner, []);

  return (
    <Screen title={t('title')}>
      {status === 'loading' && <Skeleton shape="row" />}
      {status === 'failed' && (
        <ErrorState message={t('storage.loadFailed.message')} onRetry={notificationLog.load} />
      )}
      {status === 'ready' && entries.length === 0 && (
        <Empty icon={Bell} title={t('empty.title')} message={t('empty.message')} />
      )}
      {entries.map((entry) => (
        <EntryCard key={entry.notification.id} entry={entry} now={now} />
      ))}
    </Screen>
  );
}

function EntryCard({ entry: { notification, isRead }, now }: { entry: LogEntry; now: number }) {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  // Opening the log reads everything, but what was new stays marked until the user leaves.
  const [isNew] = useState(!isRead);
  const { title, body } = describe(notification, language);
  return (
    <Card onPress={() => openNotification(notification)} style={styles.card}>
      <View style={styles.top}>
        <Text variant="overline">{formatAge(notification.createdAt, language, now)}</Text>
        {isNew && <Badge tone="link" label={t('new')} />}
      </View>
      <Text variant="strong" isContent>
        {title}
      </Text>
      <Text variant="caption">{body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
