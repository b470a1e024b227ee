import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../components/Icon';
import type { ListedCoin } from '../../state/market/snapshot';
import { reorderPins } from '../../state/pins';
import { space } from '../../theme/metrics';
import { CoinRow } from './CoinRow';

/** A long press unpins, so dragging starts from the grip and the coin's icon beside it. */
function Grip({ coinId }: { coinId: string }) {
  return (
    <View style={styles.place}>
      <Sortable.Handle style={styles.fill}>
        <View style={styles.grip} testID={`grip-${coinId}`}>
          <Icon icon={GripVertical} size={14} />
        </View>
      </Sortable.Handle>
    </View>
  );
}

export const PinnedCoins = memo(function PinnedCoins({ coins }: { coins: ListedCoin[] }) {
  const { t } = useTranslation('markets');

  async function move(coinId: string, to: number) {
    const ids = coins.map(({ id }) => id).filter((id) => id !== coinId);
    ids.splice(to, 0, coinId);
    if (!(await reorderPins(ids))) return;
    AccessibilityInfo.announceForAccessibility(t('moved', { position: to + 1, total: ids.length }));
  }

  function renderRow({ item, index }: { item: ListedCoin; index: number }) {
    const moves = [
      { name: 'moveUp', label: t('moveUp'), to: index - 1 },
      { name: 'moveDown', label: t('moveDown'), to: index + 1 },
    ].filter(({ to }) => to >= 0 && to < coins.length);
    return (
      <CoinRow
        coin={item}
        isPinned
        handle={coins.length > 1 && <Grip coinId={item.id} />}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const chosen = moves.find(({ name }) => name === nativeEvent.actionName);
          if (chosen) void move(item.id, chosen.to);
        }}
      />
    );
  }

  return (
    <Sortable.Grid
      columns={1}
      rowGap={space.sm}
      data={coins}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ data }) => void reorderPins(data.map(({ id }) => id))}
    />
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 52 },
  fill: { flex: 1 },
  grip: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', paddingStart: 1 },
});
