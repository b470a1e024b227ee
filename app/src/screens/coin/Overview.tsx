import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Figure, Figures } from '../../components/Figure';
import { useFiatQuote } from '../../components/useFiatQuote';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { useCoin } from '../../state/market/store';
import { TREND_TONES } from '../../theme/trendTones';

const WINDOWS = ['1h', '24h', '7d'] as const;

export function Overview({ coinId }: { coinId: string }) {
  const { t } = useTranslation(['coin', 'markets']);
  const coin = useCoin(coinId, useIsFocused());
  const { currency, fromUsd } = useFiatQuote();
  const format = useMoneyFormat();
  if (!coin) return null;

  const figures = [
    [t('marketCap'), format.compact(fromUsd(coin.marketCap), currency)],
    [t('volume'), format.compact(fromUsd(coin.volume24h), currency)],
    [t('supply', { symbol: coin.symbol }), format.compact(coin.supply)],
    [t('rank'), format.quantity(coin.rank)],
  ] as const;
  return (
    <Card>
      <Figures>
        {figures.map(([label, value]) => (
          <Figure key={label} label={label} value={value} style={styles.half} />
        ))}
      </Figures>
      <Divider />
      <Figures>
        {WINDOWS.map((window) => {
          const { text, trend } = format.signedPercent(coin[`change${window}`]);
          return (
            <Figure
              key={window}
              label={t(`markets:window.${window}`)}
              value={text}
              tone={TREND_TONES[trend]}
              style={styles.third}
            />
          );
        })}
      </Figures>
    </Card>
  );
}

const styles = StyleSheet.create({ half: { minWidth: '45%' }, third: { flexGrow: 1 } });
