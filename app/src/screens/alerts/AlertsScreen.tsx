import { FREE_LIMITS } from '@crypto-news/core/limits';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Empty } from '../../components/Empty';
import { IconButton } from '../../components/IconButton';
import { PriceStatus } from '../../components/PriceStatus';
import { Screen } from '../../components/Screen';
import { alertRecords, isActive } from '../../state/alerts/records';
import { useEntitlement } from '../../state/entitlement';
import { space } from '../../theme/metrics';
import { AlertCard } from './AlertCard';
import { AlertsPending } from './AlertsPending';
import { DeliveryBanner } from './DeliveryBanner';

/** A new alert goes on top, where the list would otherwise hold its place and hide it. */
const SHOW_NEW_ROWS = { disabled: true };

export function AlertsScreen() {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const status = alertRecords.useStatus();
  const items = alertRecords.useItems();
  const isFree = useEntitlement((entitlement) => entitlement.status === 'free');
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const alerts = useMemo(
    () => [...items].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [items],
  );

  const add = { label: t('add'), icon: Plus, onPress: () => navigation.navigate('AlertForm') };
  const title = t('common:tabs.alerts');
  if (status !== 'ready') return <AlertsPending title={title} />;
  if (alerts.length === 0) {
    return (
      <Screen title={title}>
        <Empty icon={Bell} title={t('empty.title')} message={t('empty.message')} action={add} />
      </Screen>
    );
  }

  const counts = { number: alerts.filter(isActive).length, limit: FREE_LIMITS.activeAlerts };
  return (
    <Screen
      title={title}
      caption={t(isFree ? 'countOfLimit' : 'activeCount', counts)}
      action={<IconButton {...add} tone="link" size={22} />}
      isScrollable={false}
    >
      <FlashList
        data={alerts}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        ListHeaderComponent={
          <View style={styles.header}>
            <DeliveryBanner />
            <PriceStatus coinIds={alerts.flatMap(({ coinId }) => coinId ?? [])} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <AlertCard alert={item} onDelete={() => setDoomedId(item.id)} />
          </View>
        )}
      />
      <ConfirmDialog
        isOpen={doomedId !== null}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onClose={() => setDoomedId(null)}
        onConfirm={() => doomedId && alertRecords.remove(doomedId)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  header: { gap: space.md },
  row: { paddingTop: space.md },
});
