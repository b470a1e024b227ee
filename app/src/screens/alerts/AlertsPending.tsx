import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { alertRecords } from '../../state/alerts/records';

/** A screen whose stored alerts are still being read, or could not be. */
export function AlertsPending({ title }: { title: string }) {
  const { t } = useTranslation('notifications');
  return (
    <Screen title={title}>
      {alertRecords.useStatus() === 'failed' ? (
        <ErrorState message={t('storage.loadFailed.message')} onRetry={alertRecords.load} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
