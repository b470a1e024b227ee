import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyPicker } from './CurrencyPicker';
import type { FieldFrameProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface Props extends Partial<FieldFrameProps> {
  /** A fiat code. */
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyField({ label, value, onChange, ...field }: Props) {
  const { t } = useTranslation('portfolio');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        label={label ?? t('currency')}
        value={value}
        onPress={() => setOpen(true)}
      />
      <CurrencyPicker
        isOpen={isOpen}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
