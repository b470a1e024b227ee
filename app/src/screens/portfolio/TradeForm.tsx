import { Decimal } from '@crypto-news/core/money/decimal';
import { MAX_NOTE_LENGTH } from '@crypto-news/core/portfolio/schemas';
import { isoTime, SECOND } from '@crypto-news/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CoinField } from '../../components/CoinField';
import { CurrencyField } from '../../components/CurrencyField';
import { DateTimeField } from '../../components/DateTimeField';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { useNow } from '../../platform/clock';
import { space } from '../../theme/metrics';
import { PortfolioField } from './PortfolioField';
import { PriceField } from './PriceField';
import { QuantityField } from './QuantityField';
import { readValues, toMinute } from './tradeValues';
import { useTradeForm, type TradeFormSetup } from './useTradeForm';

const SIDES = ['buy', 'sell'] as const;

interface Props extends TradeFormSetup {
  title: string;
  isNew: boolean;
  /** Above the fields. */
  notice?: ReactNode;
}

export function TradeForm({ title, isNew, notice, ...setup }: Props) {
  const { t } = useTranslation('portfolio');
  const language = useLanguage();
  const format = useMoneyFormat();
  const now = useNow(5 * SECOND);
  const {
    values,
    symbol,
    change,
    lacksBalance,
    isSubmitted,
    isSubmitting,
    quantityInput,
    priceInput,
    noteInput,
    save,
  } = useTradeForm(setup);
  const { quantity, price, time, faults } = readValues(values, { language, symbol, now });
  const validTime = faults.tradedAt ? null : time;
  const total = quantity && price ? new Decimal(quantity).times(price) : null;
  // A date that is being typed passes through the other two faults.
  const dateFault = (isSubmitted || faults.tradedAt === 'future') && faults.tradedAt;

  const changeDate = (date: Date) =>
    change('tradedAt')(Number.isNaN(date.getTime()) ? '' : isoTime(toMinute(date.getTime())));

  const footer = (
    <>
      <View role="group" aria-label={t('form.total')} style={styles.total}>
        <Text variant="overline">{t('form.total')}</Text>
        <Text variant="numberLarge" style={styles.amount}>
          {format.money(total, values.priceCurrency)}
        </Text>
      </View>
      <Button label={t('form.save')} isBusy={isSubmitting} onPress={save} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {notice}
      <Segments
        label={t('form.side')}
        options={SIDES.map((side) => ({ value: side, label: t(`form.${side}`) }))}
        value={values.side}
        onChange={change('side')}
      />
      {isNew && <PortfolioField value={values.portfolioId} onChange={change('portfolioId')} />}
      <CoinField
        value={values.coinId}
        error={isSubmitted && faults.coinId ? t('form.noCoin') : undefined}
        onChange={change('coinId')}
      />
      {/* Before the amounts, since what can be sold and the price offered follow from it. */}
      <DateTimeField
        label={t('form.date')}
        value={new Date(time)}
        maximum={new Date(now)}
        error={dateFault ? t(`form.dateFault.${dateFault}`) : undefined}
        onChange={changeDate}
      />
      <QuantityField
        ref={quantityInput}
        tradeId={setup.tradeId}
        values={values}
        unit={symbol || undefined}
        time={validTime}
        placeholder={format.editable('0.5')}
        lacksBalance={lacksBalance}
        showFault={isSubmitted}
        onChangeText={change('quantity')}
      />
      <PriceField
        ref={priceInput}
        value={values.price}
        price={price}
        unit={values.priceCurrency}
        coinId={values.coinId}
        time={validTime}
        showFault={isSubmitted}
        onChangeText={change('price')}
      />
      <CurrencyField value={values.priceCurrency} onChange={change('priceCurrency')} />
      <Field
        ref={noteInput}
        label={t('form.note')}
        value={values.note}
        error={faults.note ? t('form.noteTooLong', { most: MAX_NOTE_LENGTH }) : undefined}
        onChangeText={change('note')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  amount: { maxWidth: '100%' },
});
