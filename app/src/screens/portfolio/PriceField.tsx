import { isFarFromMarket } from '@crypto-news/core/portfolio/marketPrice';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chips';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { useMarketPrice } from '../../state/portfolio/useMarketPrice';

interface Props extends Omit<ComponentProps<typeof AmountField>, 'kind' | 'label'> {
  coinId: string;
  unit: string;
  /** Null while the date is at fault. */
  time: number | null;
  /** The text as read. */
  price: string | undefined;
}

/** Offers the market's price for the trade's date, and warns of a price far from it. */
export function PriceField({ coinId, time, price, ...field }: Props) {
  const { t } = useTranslation('portfolio');
  const format = useMoneyFormat();
  const market = useMarketPrice(coinId, field.unit, time);
  const marketText = format.exact(market, field.unit);
  const offer = market && !market.isEqualTo(price ?? -1) && (
    <Chip
      label={t('form.useMarketPrice', { price: marketText })}
      onPress={() => field.onChangeText(format.editable(market))}
    />
  );
  return (
    <>
      <AmountField {...field} kind="price" label={t('form.price')} suggestions={offer} />
      {market && price && isFarFromMarket(price, market) ? (
        <Banner kind="warning" message={t('form.farFromMarket', { price: marketText })} />
      ) : null}
    </>
  );
}
