import { PERIODS, periodStart, type Period } from '@crypto-news/core/portfolio/periods';
import type { Valuation } from '@crypto-news/core/portfolio/valuation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { Statement, type StatementLine } from './Statement';
import { useTickerList } from './useCoinLabel';

interface Props {
  periods: Valuation['periods'];
  currency: string;
  now: number;
  isLoading: boolean;
}

export function PeriodCard({ periods, currency, now, isLoading }: Props) {
  const { t } = useTranslation('portfolio');
  const language = useLanguage();
  const format = useMoneyFormat();
  const [period, setPeriod] = useState<Period>('24h');
  const { gain, returnPct, onInvestedPct, hasBuys, unknownCoinIds } = periods[period];
  const coins = useTickerList(unknownCoinIds);
  const lines: StatementLine[] = [
    [t('period.gain'), format.signedMoney(gain, currency)],
    [t('period.return'), format.signedPercent(returnPct)],
  ];
  if (hasBuys) lines.push([t('period.onInvested'), format.signedPercent(onInvestedPct)]);
  return (
    <Card>
      <Segments
        label={t('period.label')}
        options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Statement lines={lines} />
      <Text variant="caption">
        {period === 'all'
          ? t('period.sinceFirstTrade')
          : t('period.since', { time: formatDateTime(periodStart(period, now), language) })}
      </Text>
      {coins !== '' && (
        <Text variant="caption" tone={isLoading ? 'muted' : 'warning'}>
          {isLoading ? t('period.loading') : t('period.unknown', { coins })}
        </Text>
      )}
    </Card>
  );
}
