import { DISPLAY_COINS } from '@crypto-news/core/money/currencies';
import type { Trade } from '@crypto-news/core/portfolio/schemas';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PriceStatus } from '../../components/PriceStatus';
import { formatDateTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { useValuation } from '../../state/portfolio/useValuation';
import { LeftOut } from './LeftOut';
import { SummaryCard } from './SummaryCard';

interface Props {
  /** Of one coin. */
  trades: Trade[];
  symbol: string;
  currency: string;
  onFix: (tradeId: string) => void;
}

/** Ticks redraw this alone, and leave the list of trades below it as it is. */
export function AssetSummary({ trades, symbol, currency, onFix }: Props) {
  const { t } = useTranslation('portfolio');
  const language = useLanguage();
  const format = useMoneyFormat();
  const { valuation, isLoading } = useValuation(trades, currency, { hasPeriods: false });
  const [asset] = valuation.assets;
  if (!asset) return null;
  const { coinId, oversoldBy } = asset;
  return (
    <>
      {oversoldBy && (
        <Banner
          kind="error"
          title={t('row.oversold')}
          message={t('oversold.message', {
            quantity: format.exact(oversoldBy.quantity, symbol),
            time: formatDateTime(oversoldBy.tradedAt, language),
          })}
          action={{ label: t('oversold.action'), onPress: () => onFix(oversoldBy.id ?? '') }}
        />
      )}
      <SummaryCard
        title={t('value')}
        figures={asset}
        currency={currency}
        moreLines={[
          [t('quantity'), format.quantity(asset.quantity, symbol)],
          [t('priceNow'), format.price(asset.price, currency)],
          [t('averageCost'), format.price(asset.averageCost, currency)],
        ]}
      >
        {!oversoldBy && <LeftOut valuation={valuation} currency={currency} isLoading={isLoading} />}
        <PriceStatus coinIds={[coinId].concat(DISPLAY_COINS[currency] ?? [])} />
      </SummaryCard>
    </>
  );
}
