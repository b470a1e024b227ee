import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoCoins } from '../../components/NoCoins';
import { PriceStatus } from '../../components/PriceStatus';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMarket } from '../../state/market/store';
import { space } from '../../theme/metrics';
import { CoinList } from './CoinList';

export function MarketsScreen() {
  const { t } = useTranslation(['markets', 'common']);
  const count = useMarket((market) => market.listed.length);
  const title = t('common:tabs.markets');
  if (count === 0) {
    return (
      <Screen title={title}>
        <NoCoins />
      </Screen>
    );
  }
  return (
    <Screen title={title} caption={t('coins', { count })} isScrollable={false}>
      <SearchableCoins />
    </Screen>
  );
}

function SearchableCoins() {
  const { t } = useTranslation('markets');
  const [text, setText] = useState('');
  // On a slow phone the letter shows first, and the rows follow.
  const query = useDeferredValue(text.trim());
  return (
    <>
      <View style={styles.top}>
        <SearchField label={t('search')} value={text} onChangeText={setText} />
        <PriceStatus />
      </View>
      <CoinList query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
  },
});
