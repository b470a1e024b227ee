import type { AssetValuation, Valuation } from '@crypto-news/core/portfolio/valuation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { space } from '../../theme/metrics';
import { Profit } from './Profit';
import { Statement, type StatementLine } from './Statement';

interface Props {
  title: string;
  figures: Valuation | AssetValuation;
  currency: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Above the cost. */
  moreLines?: StatementLine[];
  /** Notes on the figures. */
  children?: ReactNode;
}

export function SummaryCard({ title, figures, currency, action, moreLines = [], children }: Props) {
  const { t } = useTranslation('portfolio');
  const format = useMoneyFormat();
  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.heading}>
          <Text variant="overline" style={styles.title}>
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </View>
        <View role="group" aria-label={title}>
          <Text variant="display">{format.money(figures.value, currency)}</Text>
        </View>
        <View role="group" aria-label={t('profit')} style={styles.profit}>
          <Profit figures={figures} currency={currency} />
          <Text variant="caption">{t('profit')}</Text>
        </View>
      </View>
      {children}
      <Divider />
      <Statement
        lines={[
          ...moreLines,
          [t('cost'), format.money(figures.cost, currency)],
          [t('unrealized'), format.signedMoney(figures.unrealized, currency)],
          [t('realized'), format.signedMoney(figures.realized, currency)],
        ]}
      />
      <Text variant="caption">{t('method')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  action: { marginVertical: -space.md },
  profit: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
