import { DISPLAY_COINS } from '@crypto-news/core/money/currencies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { newId } from '../../platform/ids';
import { tradeRecords, useChosenPortfolio, usePortfolios } from '../../state/portfolio/records';
import { usePreferences } from '../../state/preferences';
import { GoneScreen } from './GoneScreen';
import { RecordsGate } from './RecordsGate';
import { TradeForm } from './TradeForm';
import { tradeDrafts, valuesOf, type TradeValues } from './tradeValues';

export function TradeFormScreen({ route: { params = {} } }: ScreenProps<'TradeForm'>) {
  const { t } = useTranslation('portfolio');
  const title = t(params.tradeId ? 'editTrade' : 'addTrade');
  const subject = params.tradeId ?? `new/${params.portfolioId ?? ''}/${params.coinId ?? ''}`;
  const draft = tradeDrafts.useDraft(subject);
  return (
    <RecordsGate title={title}>
      {draft === undefined ? (
        <Screen title={title}>
          <Skeleton />
        </Screen>
      ) : (
        <StartedForm key={subject} {...{ title, params, subject, draft }} />
      )}
    </RecordsGate>
  );
}

interface Props {
  title: string;
  params: NonNullable<StackParams['TradeForm']>;
  subject: string;
  draft: TradeValues | null;
}

/** Starts the form from a kept draft, from the trade to edit, or blank. */
function StartedForm({ title, params, subject, draft }: Props) {
  const { t } = useTranslation('portfolio');
  const language = useLanguage();
  const fiat = usePreferences((preferences) => preferences.fiat);
  const portfolios = usePortfolios();
  const chosen = useChosenPortfolio();
  const [tradeId] = useState(() => params.tradeId ?? newId());
  const trade = tradeRecords.useItems().find(({ id }) => id === params.tradeId);
  const [restored, setRestored] = useState(draft);
  if (params.tradeId && !trade) return <GoneScreen title={title} />;

  const portfolioOf = (wanted?: string) => portfolios.find(({ id }) => id === wanted);
  const portfolio = portfolioOf(restored?.portfolioId) ?? portfolioOf(params.portfolioId) ?? chosen;
  const currency = portfolio?.displayCurrency ?? fiat;
  const blank = {
    coinId: params.coinId ?? '',
    side: 'buy',
    quantity: '',
    price: '',
    priceCurrency: currency in DISPLAY_COINS ? fiat : currency,
    tradedAt: null,
    note: '',
  } as const;
  const values = restored ?? (trade ? valuesOf(trade, language) : blank);

  async function startOver() {
    if (await tradeDrafts.discard(subject)) setRestored(null);
  }

  const action = { label: t('form.discardDraft'), onPress: startOver };
  return (
    <TradeForm
      key={restored ? 'draft' : 'fresh'}
      title={title}
      tradeId={tradeId}
      isNew={!trade}
      draftSubject={subject}
      initial={{ ...values, portfolioId: trade?.portfolioId ?? portfolio?.id ?? '' }}
      notice={restored && <Banner message={t('form.draft')} action={action} />}
    />
  );
}
