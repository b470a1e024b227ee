import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { ListedCoin } from '../state/market/snapshot';
import { CoinIcon } from './CoinIcon';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NoCoins } from './NoCoins';
import { SearchSheet } from './SearchSheet';
import { useCoinSearch } from './useCoinSearch';

interface Props {
  isOpen: boolean;
  title?: string;
  /** The id of the coin chosen so far. */
  value?: string | null;
  /** The picker closes itself after calling this. */
  onSelect: (coin: ListedCoin) => void;
  onClose: () => void;
  onClosed?: () => void;
}

export function CoinPicker({ title, value, onSelect, ...sheet }: Props) {
  const { t } = useTranslation('markets');
  const search = useCoinSearch(sheet.isOpen);
  return (
    <SearchSheet
      {...sheet}
      title={title ?? t('chooseCoin')}
      searchLabel={t('search')}
      search={search}
      keyOf={(coin) => coin.id}
      whenEmpty={<NoCoins />}
      renderRow={(coin) => (
        <ListRow
          leading={<CoinIcon symbol={coin.symbol} iconUrl={coin.iconUrl} />}
          label={coin.name}
          caption={coin.symbol}
          // Tickers and even names repeat, and the rank tells such coins apart.
          value={`#${coin.rank}`}
          trailing={coin.id === value && <Icon icon={Check} tone="link" strokeWidth={2.2} />}
          onPress={() => {
            onSelect(coin);
            sheet.onClose();
          }}
        />
      )}
    />
  );
}
