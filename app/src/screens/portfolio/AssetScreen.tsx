import { inReplayOrder } from '@crypto-news/core/portfolio/order';
import type { Trade } from '@crypto-news/core/portfolio/schemas';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CoinIcon } from '../../components/CoinIcon';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Empty } from '../../components/Empty';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useReadOnly } from '../../state/portfolio/limits';
import { usePortfolios, useTrades } from '../../state/portfolio/records';
import { deleteTrades, moveTrades } from '../../state/portfolio/tradeEdits';
import { AssetSummary } from './AssetSummary';
import { GoneScreen } from './GoneScreen';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { RecordsGate } from './RecordsGate';
import { rowStyles } from './rowStyles';
import { TradeActions } from './TradeActions';
import { TradeRow } from './TradeRow';
import { UnlistedBanner } from './UnlistedBanner';
import { useCoinLabel } from './useCoinLabel';

export function AssetScreen(props: ScreenProps<'Asset'>) {
  return (
    <RecordsGate title={useTranslation().t('tabs.portfolios')}>
      <Asset {...props} />
    </RecordsGate>
  );
}

function Asset({ navigation, route: { params } }: ScreenProps<'Asset'>) {
  const { portfolioId, coinId } = params;
  const { t } = useTranslation(['portfolio', 'common']);
  const { name, symbol, iconUrl, isUnlisted } = useCoinLabel(coinId);
  const portfolio = usePortfolios().find(({ id }) => id === portfolioId);
  const trades = useTrades(portfolioId, coinId);
  const newestFirst = useMemo(() => inReplayOrder(trades).reverse(), [trades]);
  const { isPortfolio: isReadOnly, coinIds: readOnlyCoinIds } = useReadOnly(portfolioId);
  const [actions, setActions] = useState<{ trade: Trade; isOpen: boolean }>();
  const [isAsking, setAsking] = useState(false);

  const openForm = useCallback(
    (tradeId?: string) =>
      isReadOnly
        ? navigation.navigate('Paywall', { reason: 'portfolios' })
        : navigation.navigate('TradeForm', tradeId ? { tradeId } : { portfolioId, coinId }),
    [isReadOnly, navigation, portfolioId, coinId],
  );
  const edit = useCallback((trade: Trade) => openForm(trade.id), [openForm]);
  const showActions = useCallback((trade: Trade) => setActions({ trade, isOpen: true }), []);

  async function moveTo(otherId: string) {
    if (await moveTrades(portfolioId, coinId, otherId)) navigation.setParams({ coinId: otherId });
  }

  if (!portfolio) return <GoneScreen title={name} />;
  const hasTrades = trades.length > 0;
  const header = hasTrades ? (
    <View style={rowStyles.header}>
      {(isReadOnly || readOnlyCoinIds.includes(coinId)) && (
        <ReadOnlyBanner limit={isReadOnly ? 'portfolios' : 'coins'} />
      )}
      {isUnlisted && !isReadOnly && <UnlistedBanner onMove={moveTo} />}
      <AssetSummary
        trades={trades}
        symbol={symbol}
        currency={portfolio.displayCurrency}
        onFix={openForm}
      />
      <Text role="heading" aria-level={2} variant="overline">
        {t('trades', { number: trades.length })}
      </Text>
    </View>
  ) : null;

  return (
    <Screen
      title={name}
      caption={portfolio.name}
      leading={<CoinIcon symbol={symbol} iconUrl={iconUrl} />}
      action={
        hasTrades && (
          <IconButton
            icon={Trash}
            label={t('deleteAsset.action')}
            onPress={() => setAsking(true)}
          />
        )
      }
      footer={<Button icon={Plus} label={t('addTrade')} onPress={() => openForm()} />}
      isScrollable={false}
    >
      <FlashList
        data={newestFirst}
        keyExtractor={({ trade }) => trade.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={rowStyles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Empty icon={Wallet} title={t('empty.title')} message={t('empty.asset')} />
        }
        renderItem={({ item }) => (
          <TradeRow trade={item.trade} symbol={symbol} onEdit={edit} onMore={showActions} />
        )}
      />
      {actions && (
        <TradeActions
          {...actions}
          symbol={symbol}
          onEdit={edit}
          onClose={() => setActions({ ...actions, isOpen: false })}
        />
      )}
      <ConfirmDialog
        isDestructive
        isOpen={isAsking}
        title={t('deleteAsset.title', { name })}
        message={t('deleteAsset.message')}
        confirmLabel={t('common:delete')}
        onClose={() => setAsking(false)}
        onConfirm={async () => (await deleteTrades(portfolioId, coinId)) && navigation.goBack()}
      />
    </Screen>
  );
}
