import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Figure, Figures } from '../../components/Figure';
import { useFiatQuote } from '../../components/useFiatQuote';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { useMarketWhile } from '../../state/market/store';
import { usePreferences } from '../../state/preferences';

export function MarketSummary() {
  const { t } = useTranslation('markets');
  const format = useMoneyFormat();
  const isAwake = useIsFocused();
  const fiat = usePreferences((preferences) => preferences.fiat);
  const { currency, fromUsd } = useFiatQuote();
  const marketCap = useMarketWhile(isAwake, ({ global }) =>
    format.compact(fromUsd(global?.totalMarketCap), currency),
  );
  const dominance = useMarketWhile(isAwake, ({ global }) => format.percent(global?.btcDominance));
  return (
    <Card>
      <Figures>
        <Figure isLarge label={t('totalMarketCap')} value={marketCap} style={styles.figure} />
        <Figure isLarge label={t('btcDominance')} value={dominance} style={styles.figure} />
      </Figures>
      {currency !== fiat && <Banner kind="warning" message={t('noRate', { currency: fiat })} />}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
