import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { loadPortfolios, usePortfolioStatus } from '../../state/portfolio/records';

/** Every screen that shows portfolio data draws it inside this, once the records are read. */
export function RecordsGate({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation('portfolio');
  const status = usePortfolioStatus();
  if (status === 'ready') return children;
  return (
    <Screen title={title}>
      {status === 'loading' ? (
        <Skeleton />
      ) : (
        <ErrorState
          title={t('failed.title')}
          message={t('failed.message')}
          onRetry={loadPortfolios}
        />
      )}
    </Screen>
  );
}
