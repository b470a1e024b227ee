import BellPlus from 'lucide-react-native/icons/bell-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CoinIcon } from '../../components/CoinIcon';
import { Empty } from '../../components/Empty';
import { NoCoins } from '../../components/NoCoins';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../navigation/routes';
import { useMarket } from '../../state/market/store';
import { space } from '../../theme/metrics';
import { ChartCard } from './ChartCard';
import { CoinNews } from './CoinNews';
import { CoinPrice } from './CoinPrice';
import { ExchangePrices } from './ExchangePrices';
import { Overview } from './Overview';

const TABS = ['overview', 'news', 'prices'] as const;
const PANELS = { overview: Overview, news: CoinNews, prices: ExchangePrices };

export function CoinScreen({ route, navigation }: ScreenProps<'Coin'>) {
  const { coinId } = route.params;
  const { t } = useTranslation(['coin', 'markets']);
  // Only what a tick leaves alone.
  const name = useMarket(({ coins }) => coins.get(coinId)?.name);
  const symbol = useMarket(({ coins }) => coins.get(coinId)?.symbol);
  const iconUrl = useMarket(({ coins }) => coins.get(coinId)?.iconUrl);
  const hasCoins = useMarket(({ coins }) => coins.size > 0);

  if (name === undefined || symbol === undefined) {
    const onPress = () => navigation.navigate('Tabs', { screen: 'Markets' }, { pop: true });
    return (
      <Screen title={t('markets:coin')}>
        {hasCoins ? (
          <Empty
            icon={SearchX}
            title={t('unlisted.title')}
            message={t('unlisted.message')}
            action={{ label: t('unlisted.action'), onPress }}
          />
        ) : (
          <NoCoins />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={name}
      caption={symbol}
      leading={<CoinIcon symbol={symbol} iconUrl={iconUrl} />}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('addAlert')}
            icon={BellPlus}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('AlertForm', { coinId })}
            style={styles.action}
          />
          <Button
            label={t('addToPortfolio')}
            icon={Plus}
            isCompact
            onPress={() => navigation.navigate('TradeForm', { coinId })}
            style={styles.action}
          />
        </View>
      }
    >
      <CoinPrice coinId={coinId} />
      <ChartCard coinId={coinId} />
      <CoinTabs coinId={coinId} />
    </Screen>
  );
}

function CoinTabs({ coinId }: { coinId: string }) {
  const { t } = useTranslation('coin');
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const Panel = PANELS[tab];
  return (
    <>
      <Segments
        isTabs
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <Panel coinId={coinId} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%', minHeight: 48 },
});
