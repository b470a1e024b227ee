import { sellableQuantity } from '@crypto-news/core/portfolio/balance';
import { nextEntryTime } from '@crypto-news/core/portfolio/order';
import { isoTime } from '@crypto-news/core/time';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Chip } from '../../components/Chips';
import { Text } from '../../components/Text';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { useTrades } from '../../state/portfolio/records';
import type { TradeValues } from './tradeValues';

interface Props extends Omit<ComponentProps<typeof AmountField>, 'kind' | 'label' | 'value'> {
  tradeId: string;
  values: TradeValues;
  /** Null while the date is at fault. */
  time: number | null;
  lacksBalance: boolean;
}

/** For a sell it offers all that can be sold at the trade's time, to the last digit. */
export function QuantityField({ tradeId, values, time, lacksBalance, ...field }: Props) {
  const { portfolioId, coinId, side, quantity } = values;
  const { t } = useTranslation('portfolio');
  const format = useMoneyFormat();
  const trades = useTrades(portfolioId, coinId);
  const sellable = useMemo(() => {
    if (side === 'buy' || coinId === '' || time === null) return undefined;
    const enteredAt =
      trades.find(({ id }) => id === tradeId)?.enteredAt ?? isoTime(nextEntryTime(trades, time));
    return sellableQuantity(trades, { id: tradeId, coinId, tradedAt: isoTime(time), enteredAt });
  }, [trades, tradeId, coinId, side, time]);

  const offer = sellable?.isGreaterThan(0) && (
    <Chip
      label={t('form.sellAll', { quantity: format.exact(sellable, field.unit) })}
      onPress={() => field.onChangeText(format.editable(sellable))}
    />
  );
  return (
    <>
      <AmountField
        {...field}
        kind="quantity"
        label={t('quantity')}
        value={quantity}
        error={lacksBalance ? t('balance.refused') : undefined}
        suggestions={offer}
      />
      {lacksBalance && !offer && (
        <Text variant="caption">{t(side === 'buy' ? 'balance.neededLater' : 'balance.none')}</Text>
      )}
    </>
  );
}
