import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CoinPicker } from '../../components/CoinPicker';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { ListedCoin } from '../../state/market/snapshot';

/** Offers to point the holding at a listed coin. That may merge two holdings, so it asks first. */
export function UnlistedBanner({ onMove }: { onMove: (coinId: string) => void }) {
  const { t } = useTranslation('portfolio');
  const [step, setStep] = useState<'choosing' | 'asking'>();
  const [coin, setCoin] = useState<ListedCoin>();

  function choose() {
    setCoin(undefined);
    setStep('choosing');
  }

  return (
    <>
      <Banner
        kind="warning"
        title={t('unlisted.title')}
        message={t('unlisted.message')}
        action={{ label: t('unlisted.action'), onPress: choose }}
      />
      <CoinPicker
        isOpen={step === 'choosing'}
        onSelect={setCoin}
        onClose={() => setStep(undefined)}
        onClosed={() => coin && setStep('asking')}
      />
      <ConfirmDialog
        isOpen={step === 'asking'}
        title={t('unlisted.confirmTitle', { name: coin?.name })}
        message={t('unlisted.confirmMessage')}
        confirmLabel={t('unlisted.confirm')}
        onClose={() => setStep(undefined)}
        onConfirm={() => coin && onMove(coin.id)}
      />
    </>
  );
}
