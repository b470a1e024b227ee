import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { refreshMarket } from '../state/market/live';
import { useMarket } from '../state/market/store';
import { Empty } from './Empty';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** What stands in for the coin list while there is none: loading, failed or empty. */
export function NoCoins() {
  const { t } = useTranslation(['markets', 'common']);
  const status = useMarket((market) => market.status);
  const failedAt = useMarket((market) => market.failedAt);
  const retry = () => void refreshMarket();

  if (status === 'loading') return <Skeleton shape="row" count={6} />;
  if (failedAt !== null)
    return <ErrorState title={t('failed')} onRetry={retry} lastTriedAt={failedAt} />;
  return (
    <Empty
      icon={ChartLine}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  );
}
