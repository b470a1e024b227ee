import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { directionProps } from '../i18n/direction';
import { space } from '../theme/metrics';
import { CHART_HEIGHT } from './geometry';

interface Props {
  /** What kind of chart it is, for a screen reader, which also hears the labels below. */
  name: string;
  high: string;
  low: string;
  from: string;
  to: string;
  children: ReactNode;
}

/** The labels around a chart. Time runs left to right in every language, as figures do. */
export function ChartFrame({ name, high, low, from, to, children }: Props) {
  const { t } = useTranslation('coin');
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.summary', { name, from, to, low, high })}
      {...directionProps('en')}
      style={styles.frame}
    >
      <Text variant="numberTiny" tone="muted" style={styles.extreme}>
        {high}
      </Text>
      <View style={styles.plot}>{children}</View>
      <Text variant="numberTiny" tone="muted" style={styles.extreme}>
        {low}
      </Text>
      <View style={styles.dates}>
        <Text variant="tiny" tone="muted" style={styles.date}>
          {from}
        </Text>
        <Text variant="tiny" tone="muted" style={styles.date}>
          {to}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: Platform.OS === 'web' ? {} : { direction: 'ltr' },
  plot: { height: CHART_HEIGHT, zIndex: 1 },
  extreme: { alignSelf: 'flex-end' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: space.lg },
  date: { flexShrink: 1 },
});
