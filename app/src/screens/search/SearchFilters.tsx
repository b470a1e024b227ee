import { LANGUAGES, type Language } from '@crypto-news/core/api/common';
import { DAY } from '@crypto-news/core/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, Chips } from '../../components/Chips';
import { OptionPicker } from '../../components/OptionPicker';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { clock } from '../../platform/clock';

const PERIODS = ['any', 'day', 'week', 'month'] as const;
const DAYS = { day: 1, week: 7, month: 30 };

export interface Filters {
  language: Language | 'mine' | 'all';
  period: (typeof PERIODS)[number];
  /** When the period starts, fixed as it is chosen so that every page shares it. */
  from?: string;
}

const startOf = (period: Filters['period']) =>
  period === 'any' ? undefined : new Date(clock.now() - DAYS[period] * DAY).toISOString();

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ filters, onChange }: Props) {
  const { t } = useTranslation('search');
  const [picker, setPicker] = useState<'language' | 'date' | null>(null);
  const names = { mine: t('language.mine'), all: t('language.all'), ...LANGUAGE_NAMES };
  const close = () => setPicker(null);
  const opener = (name: typeof picker) => () => {
    Keyboard.dismiss();
    setPicker(name);
  };
  return (
    <>
      <Chips label={t('filters')}>
        <Chip icon={Languages} label={names[filters.language]} onPress={opener('language')} />
        <Chip icon={Calendar} label={t(`date.${filters.period}`)} onPress={opener('date')} />
      </Chips>
      <OptionPicker
        isOpen={picker === 'language'}
        title={t('language.title')}
        options={(['mine', 'all', ...LANGUAGES] as const).map((value) => ({
          value,
          label: names[value],
        }))}
        value={filters.language}
        onSelect={(language) => onChange({ ...filters, language })}
        onClose={close}
      />
      <OptionPicker
        isOpen={picker === 'date'}
        title={t('date.title')}
        options={PERIODS.map((value) => ({ value, label: t(`date.${value}`) }))}
        value={filters.period}
        onSelect={(period) => onChange({ ...filters, period, from: startOf(period) })}
        onClose={close}
      />
    </>
  );
}
