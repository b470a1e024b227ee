import { CHART_RANGES, type Chart, type ChartRange } from '@crypto-news/core/api/chart';
import { converterTo, firstRateTime } from '@crypto-news/core/portfolio/rates';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHART_HEIGHT } from '../../charts/geometry';
import { CandleChart, LineChart } from '../../charts/PriceChart';
import { Card } from '../../components/Card';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useFiatQuote } from '../../components/useFiatQuote';
import { formatDate, formatDateTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useRates } from '../../state/portfolio/rates';
import { setPreferences, usePreferences } from '../../state/preferences';
import { radius, space } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';
import { useChart } from './coinDetails';
import { convertChart } from './convertChart';
import { DetailStates } from './DetailStates';

/** A chart with its labels and its time, so that nothing jumps when it arrives. */
const LOADED_HEIGHT = CHART_HEIGHT + 70;

export function ChartCard({ coinId }: { coinId: string }) {
  const { t } = useTranslation(['coin', 'common']);
  const styles = useStyles();
  const [range, setRange] = useState<ChartRange>('1d');
  const [width, setWidth] = useState(0);
  const isLine = usePreferences(({ chartStyle }) => chartStyle === 'line');
  const detail = useChart(coinId, range);
  return (
    <>
      <Card>
        <View
          style={styles.chart}
          // A hidden screen measures as nothing on the web.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <DetailStates
            subject="chart"
            detail={detail}
            isEmpty={({ points, candles }) => (isLine ? points : candles).length === 0}
            loading={
              <View
                accessible
                role="progressbar"
                aria-label={t('common:loading')}
                style={styles.loading}
              />
            }
          >
            {(chart) => <ConvertedChart {...{ chart, range, width, isLine }} />}
          </DetailStates>
        </View>
      </Card>
      <View style={styles.controls}>
        <Segments
          label={t('range.label')}
          options={CHART_RANGES.map((value) => ({ value, label: t(`range.${value}`) }))}
          value={range}
          onChange={setRange}
          style={styles.ranges}
        />
        <Segments
          label={t('style.label')}
          options={[
            { value: 'line', label: t('style.line'), icon: ChartLine },
            { value: 'candle', label: t('style.candle'), icon: ChartCandlestick },
          ]}
          value={isLine ? 'line' : 'candle'}
          onChange={(chartStyle) => void setPreferences({ chartStyle })}
          style={styles.styles}
        />
      </View>
    </>
  );
}

interface Props {
  chart: Chart;
  range: ChartRange;
  width: number;
  isLine: boolean;
}

function ConvertedChart({ chart, range, width, isLine }: Props) {
  const { t } = useTranslation('coin');
  const language = useLanguage();
  const { currency } = useFiatQuote();
  const starts = [chart.points[0]?.[0], chart.candles[0]?.time];
  const start = Math.min(...starts.map((time) => Date.parse(time ?? chart.asOf)));
  const { rates, isLoading } = useRates(
    currency === 'USD' ? {} : { [currency]: firstRateTime(start) },
  );
  const { points, candles, isApproximate } = useMemo(
    () => convertChart(chart, converterTo(currency, rates)),
    [chart, currency, rates],
  );
  const formatStamp = (time: string) =>
    (range === '1y' ? formatDate : formatDateTime)(time, language);
  if (width === 0) return null;

  const shared = { width, currency, formatStamp };
  return (
    <>
      {isLine ? (
        <LineChart points={points} {...shared} />
      ) : (
        <CandleChart candles={candles} {...shared} />
      )}
      {isApproximate && !isLoading && <Text variant="caption">{t('chart.newestRate')}</Text>}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { minHeight: LOADED_HEIGHT, gap: space.xs },
  loading: { flexGrow: 1, borderRadius: radius.field, backgroundColor: colors.inset },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  ranges: { flexGrow: 20, maxWidth: '100%' },
  styles: { flexGrow: 1 },
}));
