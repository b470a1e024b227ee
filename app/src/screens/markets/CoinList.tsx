import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '../../components/keyboard';
import { NoMatches } from '../../components/NoMatches';
import { Text } from '../../components/Text';
import { useCoinSearch } from '../../components/useCoinSearch';
import { refreshMarket } from '../../state/market/live';
import type { ListedCoin } from '../../state/market/snapshot';
import { usePinnedCoinIds } from '../../state/pins';
import { space } from '../../theme/metrics';
import { CoinRow } from './CoinRow';
import { ListHeading } from './ListHeading';
import { MarketSummary } from './MarketSummary';
import { PinnedCoins } from './PinnedCoins';

/** Each keystroke replaces every drawn row, so few are drawn ahead of the screen. */
const SEARCH_DRAW_DISTANCE = 70;

const keyOf = (coin: ListedCoin) => coin.id;
/** The list would otherwise hold its first row in place, and hide what is put above it. */
const UNANCHORED = { disabled: true };

/** The pinned coins and then the rest by rank; or, for a query, its matches. */
export const CoinList = memo(function CoinList({ query }: { query: string }) {
  const { t } = useTranslation('markets');
  const search = useCoinSearch(useIsFocused());
  const pinnedIds = usePinnedCoinIds();
  const isSearching = query !== '';

  const { pinned, unpinned } = useMemo(() => {
    const all = search('');
    return {
      pinned: pinnedIds.flatMap((pinnedId) => all.find(({ id }) => id === pinnedId) ?? []),
      unpinned: all.filter(({ id }) => !pinnedIds.includes(id)),
    };
  }, [search, pinnedIds]);
  const coins = useMemo(() => (query ? search(query) : unpinned), [search, query, unpinned]);

  const list = useRef<FlashListRef<ListedCoin>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [query]);

  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setRefreshing(true);
    void refreshMarket().finally(() => setRefreshing(false));
  }, []);

  const renderRow = useCallback(
    ({ item }: { item: ListedCoin }) => (
      <View style={styles.row}>
        <CoinRow coin={item} isPinned={pinnedIds.includes(item.id)} />
      </View>
    ),
    [pinnedIds],
  );

  const header = (
    <View style={styles.header}>
      {isSearching ? (
        coins.length > 0 && <ListHeading title={t('coins', { count: coins.length })} />
      ) : (
        <Overview pinned={pinned} />
      )}
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={coins}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={isSearching ? NoMatches : null}
      maintainVisibleContentPosition={UNANCHORED}
      drawDistance={isSearching ? SEARCH_DRAW_DISTANCE : undefined}
      refreshing={isRefreshing}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={styles.content}
    />
  );
});

function Overview({ pinned }: { pinned: ListedCoin[] }) {
  const { t } = useTranslation('markets');
  const hasPins = pinned.length > 0;
  return (
    <>
      <MarketSummary />
      <ListHeading title={t(hasPins ? 'pinned' : 'byMarketCap')} />
      {hasPins && (
        <>
          <PinnedCoins coins={pinned} />
          <Text role="heading" aria-level={2} variant="overline" style={styles.rest}>
            {t('byMarketCap')}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  header: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  rest: { marginTop: space.sm },
  row: { paddingBottom: space.sm },
});
