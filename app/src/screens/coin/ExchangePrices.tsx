import type { ExchangeQuote } from '@crypto-news/core/api/chart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFiatQuote } from '../../components/useFiatQuote';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { space } from '../../theme/metrics';
import { useExchanges } from './coinDetails';
import { DetailStates } from './DetailStates';

export function ExchangePrices({ coinId }: { coinId: string }) {
  return (
    <DetailStates
      subject="prices"
      detail={useExchanges(coinId)}
      isEmpty={({ exchanges }) => exchanges.length === 0}
      loading={<Skeleton shape="row" />}
    >
      {({ exchanges }) => (
        <View role="list" style={styles.list}>
          {exchanges.map((quote, index) => (
            <QuoteRow key={index} {...quote} />
          ))}
        </View>
      )}
    </DetailStates>
  );
}

function QuoteRow({ exchange, pair, price, volume24h }: ExchangeQuote) {
  const { t } = useTranslation('coin');
  const { currency, fromUsd } = useFiatQuote();
  const format = useMoneyFormat();
  return (
    <Card accessible role="listitem" padding="row">
      <View style={styles.line}>
        <Text variant="strong" isContent style={styles.shrinking}>
          {exchange}
        </Text>
        <Text variant="numberStrong">{format.shortPrice(fromUsd(price), currency)}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" isContent style={styles.shrinking}>
          {pair}
        </Text>
        <Text variant="caption" style={styles.shrinking}>
          {t('prices.volume', { volume: format.compact(fromUsd(volume24h), currency) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1 },
});
