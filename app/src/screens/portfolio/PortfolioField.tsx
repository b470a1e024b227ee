import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionPicker } from '../../components/OptionPicker';
import { SelectField } from '../../components/SelectField';
import { usePortfolios } from '../../state/portfolio/records';

/** Shown only when there is a choice. */
export function PortfolioField({
  value,
  onChange,
}: {
  value: string;
  onChange: (id: string) => void;
}) {
  const { t } = useTranslation('portfolio');
  const options = usePortfolios().map(({ id, name }) => ({ value: id, label: name }));
  const [isOpen, setOpen] = useState(false);
  if (options.length < 2) return null;
  return (
    <>
      <SelectField
        label={t('portfolio')}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        title={t('portfolio')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
