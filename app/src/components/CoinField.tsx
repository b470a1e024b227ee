import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarket } from '../state/market/store';
import { CoinIcon } from './CoinIcon';
import { CoinPicker } from './CoinPicker';
import type { FieldFrameProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface Props extends Partial<FieldFrameProps> {
  /** A coin's id. One that is no longer listed shows as that id. */
  value: string | null | undefined;
  onChange: (coinId: string) => void;
  disabled?: boolean;
}

export function CoinField({ label, value, onChange, ...field }: Props) {
  const { t } = useTranslation('markets');
  const [isOpen, setOpen] = useState(false);
  const coin = useMarket((market) => market.listed).find(({ id }) => id === value);
  return (
    <>
      <SelectField
        {...field}
        label={label ?? t('coin')}
        placeholder={t('chooseCoin')}
        value={coin ? `${coin.name} (${coin.symbol})` : value || undefined}
        leading={coin && <CoinIcon symbol={coin.symbol} iconUrl={coin.iconUrl} size={24} />}
        onPress={() => setOpen(true)}
      />
      <CoinPicker
        isOpen={isOpen}
        value={value}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
