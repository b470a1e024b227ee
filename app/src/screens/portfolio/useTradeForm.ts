import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { showToast } from '../../components/Toast';
import { useLanguage } from '../../i18n/language';
import { clock } from '../../platform/clock';
import { createPortfolio } from '../../state/portfolio/portfolioEdits';
import { chosenPortfolioId } from '../../state/portfolio/records';
import { saveTrade, type Outcome } from '../../state/portfolio/tradeEdits';
import { readValues, tradeDrafts, type TradeValues } from './tradeValues';
import { useCoinLabel } from './useCoinLabel';

export interface TradeFormSetup {
  /** Made when the form opens, so that saving twice cannot add two trades. */
  tradeId: string;
  draftSubject: string;
  initial: TradeValues;
}

export function useTradeForm({ tradeId, draftSubject, initial }: TradeFormSetup) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const language = useLanguage();
  const form = useForm({ defaultValues: initial });
  tradeDrafts.useKeepDraft(draftSubject, form);
  const values = useWatch({ control: form.control }) as TradeValues;
  const { symbol } = useCoinLabel(values.coinId);
  const [lacksBalance, setLacksBalance] = useState(false);
  const quantityInput = useRef<TextInput>(null);
  const priceInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);

  const change =
    <Name extends keyof TradeValues>(name: Name) =>
    (value: TradeValues[Name]) => {
      setLacksBalance(false);
      form.setValue<keyof TradeValues>(name, value);
    };

  async function store(
    fields: Omit<Parameters<typeof saveTrade>[0], 'id' | 'portfolioId'>,
  ): Promise<Outcome> {
    let { portfolioId } = form.getValues();
    if (portfolioId === '') {
      // A sell has nothing to take from, and must not leave an empty portfolio behind.
      if (fields.side === 'sell') return 'not-enough-balance';
      portfolioId = (await createPortfolio(t('firstName'))) ?? '';
      if (portfolioId === '') return 'failed';
      form.setValue('portfolioId', portfolioId);
    }
    const outcome = await saveTrade({ ...fields, id: tradeId, portfolioId });
    if (outcome === 'saved')
      await Promise.all([tradeDrafts.discard(draftSubject), chosenPortfolioId.set(portfolioId)]);
    return outcome;
  }

  async function submit(typed: TradeValues) {
    const { fields, faults } = readValues(typed, { language, symbol, now: clock.now() });
    if (!fields) {
      // Focus scrolls the first fault into view. The coin and the date sit just above the quantity.
      const isFirst = faults.coinId || faults.tradedAt || faults.quantity;
      return (isFirst ? quantityInput : faults.price ? priceInput : noteInput).current?.focus();
    }
    const outcome = await store(fields);
    if (outcome === 'saved') {
      // The portfolio screens show the trade itself. A coin's page shows nothing of it.
      if (navigation.getState()?.routes.at(-2)?.name === 'Coin') showToast(t('form.saved'));
      navigation.goBack();
    } else if (outcome === 'not-enough-balance') {
      setLacksBalance(true);
      quantityInput.current?.focus();
    } else if (outcome !== 'failed') {
      const reason = outcome === 'past-coin-limit' ? 'coins' : 'portfolios';
      navigation.navigate('Paywall', { reason });
    }
  }

  const { isSubmitted, isSubmitting } = form.formState;
  return {
    values,
    symbol,
    change,
    lacksBalance,
    isSubmitted,
    isSubmitting,
    quantityInput,
    priceInput,
    noteInput,
    save: () => form.handleSubmit(submit)(),
  };
}
