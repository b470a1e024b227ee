import { DISPLAY_COINS } from '@crypto-news/core/money/currencies';
import { compareIds } from '@crypto-news/core/portfolio/order';
import type { Portfolio, Trade } from '@crypto-news/core/portfolio/schemas';
import type { AssetValuation } from '@crypto-news/core/portfolio/valuation';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CurrencyPicker } from '../../components/CurrencyPicker';
import { Icon } from '../../components/Icon';
import { PriceStatus } from '../../components/PriceStatus';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { useReadOnly } from '../../state/portfolio/limits';
import { changePortfolio } from '../../state/portfolio/portfolioEdits';
import { useValuation } from '../../state/portfolio/useValuation';
import { space } from '../../theme/metrics';
import { AssetRow } from './AssetRow';
import { KeptHere } from './KeptHere';
import { LeftOut } from './LeftOut';
import { PeriodCard } from './PeriodCard';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { rowStyles } from './rowStyles';
import { SummaryCard } from './SummaryCard';

const isClosed = (asset: AssetValuation) => asset.quantity?.isZero() ?? false;

/** The largest holding first, then those of unknown value, and what was sold off last. */
const bySize = (a: AssetValuation, b: AssetValuation) =>
  Number(isClosed(a)) - Number(isClosed(b)) ||
  Number(!a.value) - Number(!b.value) ||
  (a.value && b.value?.comparedTo(a.value)) ||
  compareIds(a.coinId, b.coinId);

interface Props {
  portfolio: Portfolio;
  trades: Trade[];
  readOnly: ReturnType<typeof useReadOnly>;
}

export function Holdings({ portfolio, trades, readOnly }: Props) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const { id: portfolioId, displayCurrency: currency } = portfolio;
  const { valuation, now, isLoading, arePeriodsLoading } = useValuation(trades, currency);
  const assets = [...valuation.assets].sort(bySize);
  const heldIds = assets.filter((asset) => !isClosed(asset)).map(({ coinId }) => coinId);

  const header = (
    <View style={rowStyles.header}>
      {readOnly.isPortfolio ? (
        <ReadOnlyBanner limit="portfolios" />
      ) : (
        readOnly.coinIds.length > 0 && <ReadOnlyBanner limit="coins" />
      )}
      <SummaryCard
        title={t('totalValue')}
        figures={valuation}
        currency={currency}
        action={<CurrencyButton portfolio={portfolio} />}
      >
        <LeftOut valuation={valuation} currency={currency} isLoading={isLoading} />
        <PriceStatus coinIds={heldIds.concat(DISPLAY_COINS[currency] ?? [])} />
      </SummaryCard>
      <PeriodCard
        periods={valuation.periods}
        currency={currency}
        now={now}
        isLoading={arePeriodsLoading}
      />
      <Text role="heading" aria-level={2} variant="overline">
        {t('assets')}
      </Text>
    </View>
  );

  return (
    <FlashList
      data={assets}
      keyExtractor={(asset) => asset.coinId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListFooterComponent={KeptHere}
      renderItem={({ item }) => (
        <AssetRow
          asset={item}
          currency={currency}
          isReadOnly={readOnly.coinIds.includes(item.coinId)}
          onPress={() => navigation.navigate('Asset', { portfolioId, coinId: item.coinId })}
        />
      )}
    />
  );
}

function CurrencyButton({ portfolio: { id, displayCurrency } }: { portfolio: Portfolio }) {
  const { t } = useTranslation(['portfolio', 'common']);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('common:choice', { label: t('displayCurrency'), value: displayCurrency })}
        onPress={() => setOpen(true)}
        style={styles.currency}
      >
        <Text variant="label" tone="link">
          {displayCurrency}
        </Text>
        <Icon icon={ChevronDown} size={16} tone="link" />
      </Touchable>
      <CurrencyPicker
        hasCoins
        isOpen={isOpen}
        title={t('displayCurrency')}
        value={displayCurrency}
        onSelect={(currency) => changePortfolio(id, { displayCurrency: currency })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.xs },
  currency: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
});
