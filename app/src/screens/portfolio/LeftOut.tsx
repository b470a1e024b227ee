import type { AssetValuation, Valuation } from '@crypto-news/core/portfolio/valuation';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useTickerList } from './useCoinLabel';

const GAPS = ['no-price', 'no-rate', 'oversold'] as const;

interface Props {
  valuation: Valuation;
  currency: string;
  isLoading: boolean;
}

/** Says which coins the totals leave out, and why. */
export function LeftOut({ valuation, currency, isLoading }: Props) {
  const { t } = useTranslation('portfolio');
  if (!valuation.partial) return null;
  if (isLoading) return <Text variant="caption">{t('leftOut.loading')}</Text>;
  return (
    <>
      {valuation.lacksCurrency && (
        <Text variant="caption" tone="warning">
          {t('leftOut.no-currency', { currency })}
        </Text>
      )}
      {GAPS.map((gap) => (
        <Gap key={gap} gap={gap} assets={valuation.assets} />
      ))}
    </>
  );
}

function Gap({ gap, assets }: { gap: (typeof GAPS)[number]; assets: AssetValuation[] }) {
  const { t } = useTranslation('portfolio');
  const coins = useTickerList(
    assets.filter((asset) => asset.gap === gap).map(({ coinId }) => coinId),
  );
  if (coins === '') return null;
  return (
    <Text variant="caption" tone="warning">
      {t(`leftOut.${gap}`, { coins })}
    </Text>
  );
}
