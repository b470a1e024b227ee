import { StyleSheet, View } from 'react-native';
import { PriceStatus } from '../../components/PriceStatus';
import { Text } from '../../components/Text';
import type { ListedCoin } from '../../state/market/snapshot';
import { usePinnedCoinIds } from '../../state/pins';
import { space } from '../../theme/metrics';
import { CoinRow } from '../markets/CoinRow';

/** A few coins with their prices, beside news. */
export function CoinSection({ title, coins }: { title: string; coins: readonly ListedCoin[] }) {
  const pinnedIds = usePinnedCoinIds();
  if (coins.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="overline">
          {title}
        </Text>
        <PriceStatus coinIds={coins.map(({ id }) => id)} style={styles.status} />
      </View>
      {coins.map((coin) => (
        <CoinRow key={coin.id} coin={coin} isPinned={pinnedIds.includes(coin.id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  status: { flexShrink: 1 },
});
