import { MINUTE } from '@crypto-news/core/time';
import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useFiatQuote } from '../../components/useFiatQuote';
import { formatMoment } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { clock } from '../../platform/clock';
import { useMarketWhile, type MarketState } from '../../state/market/store';
import { usePreferences } from '../../state/preferences';
import { TREND_TONES } from '../../theme/trendTones';

const CHANGE_FIELDS = { '1h': 'change1h', '24h': 'change24h', '7d': 'change7d' } as const;

/** The time of a coin's figures, if they lag far enough behind the list's to mislead. */
function laggingSince({ coins, asOf: listAsOf }: MarketState, coinId: string) {
  const asOf = coins.get(coinId)?.asOf;
  return asOf && listAsOf && Date.parse(listAsOf) - Date.parse(asOf) > 5 * MINUTE ? asOf : null;
}

/** The only part of a row that listens to ticks, and only to the figures that it shows. */
export const PriceCell = memo(function PriceCell({ coinId }: { coinId: string }) {
  const { t } = useTranslation('markets');
  const language = useLanguage();
  const isAwake = useIsFocused();
  const field = usePreferences(({ changeWindow }) => CHANGE_FIELDS[changeWindow]);
  const price = useMarketWhile(isAwake, ({ coins }) => coins.get(coinId)?.price);
  const change = useMarketWhile(isAwake, ({ coins }) => coins.get(coinId)?.[field]);
  const asOf = useMarketWhile(isAwake, (market) => laggingSince(market, coinId));
  const { currency, fromUsd } = useFiatQuote();
  const format = useMoneyFormat();

  const { text, trend } = format.signedPercent(change);
  return (
    <View style={styles.cell} testID={`price-${coinId}`}>
      <Text variant="numberStrong" align="end">
        {format.shortPrice(fromUsd(price), currency)}
      </Text>
      <Text variant="numberSmall" align="end" tone={TREND_TONES[trend]}>
        {text}
      </Text>
      {asOf && (
        <Text variant="tiny" tone="warning" align="end">
          {t('status.coinAsOf', { time: formatMoment(asOf, language, clock.now()) })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
