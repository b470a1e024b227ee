import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDateTime } from '../i18n/dates';
import { useLanguage } from '../i18n/language';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import type { FieldFrameProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

export interface DateTimeFieldProps extends FieldFrameProps {
  value: Date;
  /** In a browser, a half-typed date arrives as an invalid `Date`. */
  onChange: (value: Date) => void;
  maximum?: Date;
}

export function DateTimeField({ value, onChange, maximum, ...frame }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isDark } = useTheme();
  const [isOpen, setOpen] = useState(false);

  // Android has one dialog for the date and another for the time.
  const askOnAndroid = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate: maximum,
      onValueChange: (_event, day) => {
        onChange(day);
        DateTimePickerAndroid.open({
          mode: 'time',
          value: day,
          onValueChange: (_timeEvent, time) => onChange(time),
        });
      },
    });

  return (
    <>
      <SelectField
        {...frame}
        icon={Calendar}
        value={formatDateTime(value, language)}
        onPress={Platform.OS === 'android' ? askOnAndroid : () => setOpen(true)}
      />
      <Sheet isOpen={isOpen} title={frame.label} onClose={() => setOpen(false)}>
        <DateTimePicker
          mode="datetime"
          display="inline"
          locale={language}
          themeVariant={isDark ? 'dark' : 'light'}
          value={value}
          maximumDate={maximum}
          onValueChange={(_event, time) => onChange(time)}
        />
        <Button label={t('done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
