import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PriceStatus } from '../../components/PriceStatus';
import { Text } from '../../components/Text';
import { useFiatQuote } from '../../components/useFiatQuote';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { useCoin } from '../../state/market/store';
import { usePreferences } from '../../state/preferences';
import { space } from '../../theme/metrics';
import { TREND_TONES } from '../../theme/trendTones';

/** Ticks redraw this, and leave the chart below it as it is. */
export function CoinPrice({ coinId }: { coinId: string }) {
  const { t } = useTranslation('markets');
  const coin = useCoin(coinId, useIsFocused());
  const fiat = usePreferences((preferences) => preferences.fiat);
  const { currency, fromUsd } = useFiatQuote();
  const format = useMoneyFormat();
  const { text, trend } = format.signedPercent(coin?.change24h);
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Text variant="numberLarge" testID="detail-price" style={styles.price}>
          {format.price(fromUsd(coin?.price), currency)}
        </Text>
        <View style={styles.change}>
          <Text variant="numberStrong" tone={TREND_TONES[trend]}>
            {text}
          </Text>
          <Text variant="caption">{t('window.24h')}</Text>
        </View>
      </View>
      <PriceStatus coinId={coinId} />
      {currency !== fiat && <Text variant="caption">{t('noRate', { currency: fiat })}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  price: { fontSize: 28, lineHeight: 36, maxWidth: '100%' },
  change: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
});
