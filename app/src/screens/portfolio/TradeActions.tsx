import type { Trade } from '@crypto-news/core/portfolio/schemas';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../components/Toast';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { deleteTrade } from '../../state/portfolio/tradeEdits';

interface Props {
  /** Stays set after closing, while the sheet slides away and the question is asked. */
  trade: Trade;
  symbol: string;
  isOpen: boolean;
  onEdit: (trade: Trade) => void;
  onClose: () => void;
}

export function TradeActions({ trade, symbol, onEdit, ...sheet }: Props) {
  const { t } = useTranslation(['portfolio', 'common']);
  const format = useMoneyFormat();
  const [isAsking, setAsking] = useState(false);
  const title = t(`trade.${trade.side}`, { quantity: format.exact(trade.quantity, symbol) });

  async function remove() {
    if ((await deleteTrade(trade.id)) !== 'not-enough-balance') return;
    showToast(`${t('balance.refused')}. ${t('balance.neededLater')}`);
  }

  return (
    <>
      <ActionSheet
        {...sheet}
        title={title}
        actions={[
          { label: t('editTrade'), icon: Pencil, onPress: () => onEdit(trade) },
          {
            label: t('trade.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setAsking(true),
          },
        ]}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isAsking}
        title={t('trade.deleteTitle')}
        message={t('trade.deleteMessage', { trade: title })}
        confirmLabel={t('common:delete')}
        onClose={() => setAsking(false)}
        onConfirm={remove}
      />
    </>
  );
}
