import { Decimal } from '@crypto-news/core/money/decimal';
import type { Trade } from '@crypto-news/core/portfolio/schemas';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDateTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { radius, space } from '../../theme/metrics';
import { rowStyles } from './rowStyles';

interface Props {
  trade: Trade;
  symbol: string;
  onEdit: (trade: Trade) => void;
  onMore: (trade: Trade) => void;
}

export const TradeRow = memo(function TradeRow(props: Props) {
  const { trade, symbol, onEdit, onMore } = props;
  const { side, quantity, price, priceCurrency, note } = trade;
  const { t } = useTranslation('portfolio');
  const format = useMoneyFormat();
  const time = formatDateTime(trade.tradedAt, useLanguage());
  const title = t(`trade.${side}`, { quantity: format.exact(quantity, symbol) });
  return (
    <View style={rowStyles.spaced}>
      <Card padding="none" stripe={side === 'buy' ? 'link' : 'muted'} style={styles.card}>
        <Touchable onPress={() => onEdit(trade)} style={styles.body}>
          <View style={rowStyles.line}>
            <Text variant="strong" style={rowStyles.start}>
              {title}
            </Text>
            <Text variant="numberStrong" align="end" style={rowStyles.end}>
              {format.money(new Decimal(quantity).times(price), priceCurrency)}
            </Text>
          </View>
          <View style={rowStyles.line}>
            <Text variant="caption">{time}</Text>
            <Text variant="caption" align="end" style={rowStyles.end}>
              {t('trade.each', { price: format.price(price, priceCurrency) })}
            </Text>
          </View>
          {note ? (
            <Text variant="caption" tone="text" isContent>
              {note}
            </Text>
          ) : null}
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          label={t('trade.actions', { trade: title })}
          onPress={() => onMore(trade)}
        />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.button },
  body: { flex: 1, gap: 2, paddingVertical: space.sm + 2, paddingStart: space.md },
});
