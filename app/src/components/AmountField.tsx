import { AMOUNT_RULES, type AmountKind } from '@crypto-news/core/money/amountSchemas';
import { moneyFormat } from '@crypto-news/core/money/format';
import { parseAmount, type AmountFault } from '@crypto-news/core/money/parseAmount';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLanguage } from '../i18n/language';
import { space } from '../theme/metrics';
import { Chip } from './Chips';
import { Field } from './Field';

/** Far above any amount, so that a long paste is refused with its cause and not cut to fit. */
const MAX_LENGTH = 200;

/** A good amount passes through these while it is typed. */
const PASSING_FAULTS: AmountFault[] = ['empty', 'zero', 'bad-grouping', 'not-a-number'];

interface Props extends Omit<ComponentProps<typeof Field>, 'suffix' | 'children'> {
  /** The text as typed. Read it with `parseAmount`, given the same `kind` and `unit`. */
  value: string;
  onChangeText: (text: string) => void;
  kind: AmountKind;
  /** A currency code, a ticker or `%`. */
  unit?: string;
  /** Saving was tried, so any fault is shown at once. */
  showFault?: boolean;
  /** Being empty is no fault. */
  isOptional?: boolean;
  /** `Chip`s that fill the field in. */
  suggestions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Says how it read the amount, or why it could not. `error` is for the form's own rules. */
export function AmountField(props: Props) {
  const { kind, unit, showFault, isOptional, suggestions, error, hint, style, ...field } = props;
  const { t } = useTranslation('portfolio');
  const language = useLanguage();
  const format = moneyFormat(language);
  const [isEditing, setEditing] = useState(false);

  const reading = parseAmount(field.value, { language, kind, unit });
  const otherReading = reading.ok ? reading.otherReading : undefined;

  function faultText(reason: AmountFault) {
    const isDue =
      reason === 'empty'
        ? showFault && !isOptional
        : showFault || !isEditing || !PASSING_FAULTS.includes(reason);
    if (!isDue) return undefined;
    const example = format.exact('1234.5');
    return t(`amount.${reason}`, { example, places: AMOUNT_RULES[kind].places });
  }

  return (
    <View style={style}>
      <Field
        inputMode="decimal"
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_LENGTH}
        {...field}
        suffix={unit}
        hint={reading.ok ? t('amount.readAs', { amount: format.exact(reading.value, unit) }) : hint}
        error={(reading.ok ? undefined : faultText(reading.reason)) ?? error}
        onFocus={(event) => {
          setEditing(true);
          field.onFocus?.(event);
        }}
        onBlur={(event) => {
          setEditing(false);
          field.onBlur?.(event);
        }}
      />
      <View style={styles.suggestions}>
        {otherReading && (
          <Chip
            icon={ArrowLeftRight}
            label={t('amount.otherReading', { amount: format.exact(otherReading, unit) })}
            onPress={() => field.onChangeText(format.editable(otherReading))}
          />
        )}
        {suggestions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
