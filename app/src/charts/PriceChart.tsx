import type { Candle, Chart } from '@crypto-news/core/api/chart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { useMoneyFormat } from '../i18n/useMoneyFormat';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { candleLayers } from './candleLayers';
import { Candles } from './Candles';
import { ChartFrame } from './ChartFrame';
import { Cursor } from './Cursor';
import { plotCandles, plotLine } from './geometry';
import { PriceLine } from './PriceLine';

const CANDLE_PRICES = ['open', 'high', 'low', 'close'] as const;

interface Props {
  width: number;
  /** That the prices are in. */
  currency: string;
  formatStamp: (time: string) => string;
}

export function LineChart({ points, ...props }: Props & { points: Chart['points'] }) {
  const { width, currency, formatStamp } = props;
  const { t } = useTranslation('coin');
  const format = useMoneyFormat();
  const plot = useMemo(() => plotLine(points, width), [points, width]);
  const [first, last] = [points[0], points.at(-1)];
  if (!plot || !first || !last) return null;

  function renderReadout(index: number) {
    const point = points[index];
    return (
      point && (
        <>
          <Text variant="caption">{formatStamp(point[0])}</Text>
          <Text variant="numberStrong">{format.shortPrice(point[1], currency)}</Text>
        </>
      )
    );
  }

  return (
    <ChartFrame
      name={t('style.line')}
      high={format.shortPrice(plot.high, currency)}
      low={format.shortPrice(plot.low, currency)}
      from={formatStamp(first[0])}
      to={formatStamp(last[0])}
    >
      <PriceLine plot={plot} width={width} />
      <Cursor spots={plot.spots} width={width} renderReadout={renderReadout} />
    </ChartFrame>
  );
}

export function CandleChart({ candles, ...props }: Props & { candles: Candle[] }) {
  const { width, currency, formatStamp } = props;
  const { t } = useTranslation('coin');
  const { colors, isRtl } = useTheme();
  const format = useMoneyFormat();
  const plot = useMemo(() => plotCandles(candles, width), [candles, width]);
  const [first, last] = [candles[0], candles.at(-1)];
  if (!plot || !first || !last) return null;

  function renderReadout(index: number) {
    const candle = candles[index];
    return (
      candle && (
        <>
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {formatStamp(candle.time)}
          </Text>
          {CANDLE_PRICES.map((price) => (
            <View key={price} style={[styles.line, isRtl && styles.mirrored]}>
              <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.4}>
                {t(`candle.${price}`)}
              </Text>
              <Text variant="numberTiny" maxFontSizeMultiplier={1.4}>
                {format.shortPrice(candle[price], currency)}
              </Text>
            </View>
          ))}
        </>
      )
    );
  }

  return (
    <ChartFrame
      name={t('style.candle')}
      high={format.shortPrice(plot.high, currency)}
      low={format.shortPrice(plot.low, currency)}
      from={formatStamp(first.time)}
      to={formatStamp(last.time)}
    >
      <Candles width={width} layers={candleLayers(plot, colors)} />
      <Cursor spots={plot.spots} width={width} renderReadout={renderReadout} />
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.sm },
  mirrored: { flexDirection: 'row-reverse' },
});
