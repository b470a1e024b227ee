import { ALERT_REPEATS, ALERT_TYPES } from '@crypto-news/core/alerts/rule';
import { sideOf } from '@crypto-news/core/alerts/value';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CoinField } from '../../components/CoinField';
import { CurrencyField } from '../../components/CurrencyField';
import { FieldFrame } from '../../components/FieldFrame';
import { Figure } from '../../components/Figure';
import { PriceStatus } from '../../components/PriceStatus';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import { askPermission } from '../../notifications/permission';
import { formatWatched, unitOf } from '../../notifications/wording';
import { saveAlert } from '../../state/alerts/edits';
import { useWatchedValue } from '../../state/alerts/watchedValue';
import { useMarket } from '../../state/market/store';
import { alertDrafts, readValues, type AlertValues } from './alertValues';
import { DeliveryBanner } from './DeliveryBanner';

interface Props {
  title: string;
  alertId: string;
  draftSubject: string;
  draft: AlertValues | null;
  /** The values without the draft. */
  clean: AlertValues;
}

export function AlertForm({ title, alertId, draftSubject, draft, clean }: Props) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const language = useLanguage();
  const form = useForm({ defaultValues: draft ?? clean });
  alertDrafts.useKeepDraft(draftSubject, form);
  const [isRestored, setRestored] = useState(draft !== null);
  const values = useWatch({ control: form.control }) as AlertValues;
  const current = useWatchedValue(values, useIsFocused());
  const refreshSeconds = useMarket((market) => market.refreshSeconds);
  const upperInput = useRef<TextInput>(null);
  const lowerInput = useRef<TextInput>(null);

  const { isSubmitted, isSubmitting } = form.formState;
  const { rule, faults, isLowerAtFault } = readValues(values, language);
  const hasCoin = values.type !== 'btcDominance';
  const errorOf = (name: keyof typeof faults) =>
    isSubmitted && faults[name] ? t(`fault.${faults[name]}`) : undefined;
  const bind = <Name extends keyof AlertValues>(name: Name) => ({
    value: values[name],
    onChange: (value: AlertValues[Name]) => form.setValue<keyof AlertValues>(name, value),
  });
  const boundProps = (name: 'lower' | 'upper') => ({
    label: t(name),
    value: values[name],
    onChangeText: bind(name).onChange,
    unit: unitOf(values),
    hint: t(`form.${name}Hint`),
    showFault: isSubmitted,
    error: errorOf(name),
  });

  async function save() {
    if (!rule) return (isLowerAtFault ? lowerInput : upperInput).current?.focus();
    const outcome = await saveAlert(alertId, rule);
    if (outcome === 'past-limit') navigation.navigate('Paywall', { reason: 'alerts' });
    if (outcome !== 'saved') return;
    await alertDrafts.discard(draftSubject);
    navigation.goBack();
    void askPermission();
  }

  function startOver() {
    form.reset(clean);
    setRestored(false);
    void alertDrafts.discard(draftSubject);
  }

  const submit = () => form.handleSubmit(save)();
  return (
    <Screen
      title={title}
      footer={<Button label={t('form.save')} isBusy={isSubmitting} onPress={submit} />}
    >
      <DeliveryBanner />
      {isRestored && (
        <Banner
          message={t('form.restored')}
          action={{ label: t('form.startOver'), onPress: startOver }}
        />
      )}
      <Segments
        label={t('form.type')}
        options={ALERT_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
        {...bind('type')}
      />
      {hasCoin && <CoinField {...bind('coinId')} error={errorOf('coinId')} />}
      {(!hasCoin || values.coinId !== null) && (
        <Card>
          <Figure isLarge label={t('now')} value={formatWatched(current, values, language)} />
          <PriceStatus coinId={(hasCoin && values.coinId) || undefined} />
        </Card>
      )}
      <AmountField ref={upperInput} kind="bound" isOptional {...boundProps('upper')} />
      <AmountField ref={lowerInput} kind="bound" isOptional {...boundProps('lower')} />
      {rule && current && sideOf(current, rule) !== 'inside' && (
        <Banner kind="warning" message={t('form.alreadyOutside')} />
      )}
      {hasCoin && <CurrencyField {...bind('currency')} />}
      <FieldFrame label={t('form.repeat')} hint={t(`form.${values.repeat}Hint`)}>
        <Segments
          label={t('form.repeat')}
          options={ALERT_REPEATS.map((value) => ({ value, label: t(`repeat.${value}`) }))}
          {...bind('repeat')}
        />
      </FieldFrame>
      <Text variant="caption">{t('form.delivery', { seconds: Math.round(refreshSeconds) })}</Text>
    </Screen>
  );
}
