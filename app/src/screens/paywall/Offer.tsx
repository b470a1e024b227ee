import { TRIAL_DAYS, type PlanId } from '@crypto-news/core/api/billing';
import { FREE_LIMITS } from '@crypto-news/core/limits';
import { useQuery } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { billing } from '../../billing/billing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useMoneyFormat } from '../../i18n/useMoneyFormat';
import { BENEFIT_ICONS, Benefits, type Benefit } from './Benefits';
import { Hero } from './Hero';
import { PlanChoice } from './PlanChoice';
import type { usePurchase } from './usePurchase';

/** What can open the Paywall, each with the benefit that answers it. */
const REASONS = {
  alerts: 'alerts',
  portfolios: 'portfolios',
  coins: 'portfolios',
  ads: 'ads',
} satisfies Record<string, Benefit>;

const isReason = (reason = ''): reason is keyof typeof REASONS =>
  Object.keys(REASONS).includes(reason);

interface Props {
  reason?: string;
  purchase: ReturnType<typeof usePurchase>;
}

export function Offer({ reason, purchase: { order, isBuying, isRestoring, problem } }: Props) {
  const { t } = useTranslation(['paywall', 'common']);
  const { money } = useMoneyFormat();
  const [chosenId, choose] = useState<PlanId>('yearly');
  // Never from a cache: the trial may have been used since.
  const query = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
  const plans = query.data ?? [];
  const plan = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const why = isReason(reason) ? reason : 'general';
  const wanted = why === 'general' ? undefined : REASONS[why];

  const footer = plan && (
    <>
      {problem && (
        <Banner
          kind={problem === 'nothingToRestore' ? 'info' : 'error'}
          message={t(`problem.${problem}`)}
        />
      )}
      <Button
        label={plan.hasTrial ? t('startTrial', { days: TRIAL_DAYS }) : t('subscribe')}
        isBusy={isBuying}
        disabled={isRestoring}
        onPress={() => order(plan.id)}
      />
      <Text variant="caption" align="center">
        {billing.isTest
          ? t('test.terms')
          : t(`${plan.id}.${plan.hasTrial ? 'trialTerms' : 'terms'}`, {
              days: TRIAL_DAYS,
              price: money(plan.price, plan.currency),
            })}
      </Text>
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <Hero
        icon={wanted ? BENEFIT_ICONS[wanted] : Sparkles}
        title={t(`reason.${why}.title`)}
        message={t(`reason.${why}.message`, FREE_LIMITS)}
      />
      <Benefits wanted={wanted} />
      {query.isPending && <Skeleton shape="row" count={2} />}
      {query.isError && !plan && (
        <Banner
          kind="error"
          title={t('plansFailed')}
          message={t('common:error.connection')}
          action={{ label: t('common:retry'), onPress: () => void query.refetch() }}
        />
      )}
      {query.isSuccess && !plan && <Banner message={t('notOnSale')} />}
      {plan && (
        <>
          <PlanChoice plans={plans} value={plan.id} onChange={choose} />
          <Button
            variant="quiet"
            label={t('restore')}
            isBusy={isRestoring}
            disabled={isBuying}
            onPress={() => order('restore')}
          />
          {billing.isTest && <Banner icon={FlaskConical} message={t('test.message')} />}
        </>
      )}
    </Screen>
  );
}
