import type { Valuation } from '@crypto-news/core/portfolio/valuation';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { space } from '../../theme/metrics';
import { TREND_TONES } from '../../theme/trendTones';

interface Props {
  figures: Pick<Valuation, 'profit' | 'profitPct'>;
  currency: string;
  /** At the end of a row. */
  isSmall?: boolean;
}

/** A profit with its percentage, which drops to the next line where both do not fit. */
export function Profit({ figures, currency, isSmall }: Props) {
  const format = useMoneyFormat();
  const amount = format.signedMoney(figures.profit, currency);
  const percent = format.signedPercent(figures.profitPct);
  const variant = isSmall ? 'numberSmall' : 'numberStrong';
  return (
    <View style={[styles.line, isSmall && styles.atEnd]}>
      <Text variant={variant} tone={TREND_TONES[amount.trend]}>
        {amount.text}
      </Text>
      {amount.trend !== 'unknown' && (
        <Text variant={variant} tone={TREND_TONES[percent.trend]}>
          ({percent.text})
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, maxWidth: '100%' },
  atEnd: { justifyContent: 'flex-end', columnGap: space.xs },
});
