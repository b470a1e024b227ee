import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { formatDate } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { useEntitlement } from '../../state/entitlement';
import { Benefits } from './Benefits';
import { Hero } from './Hero';
import { Offer } from './Offer';
import { usePurchase } from './usePurchase';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation(['paywall', 'common']);
  const language = useLanguage();
  const { status, entitlement } = useEntitlement();
  const purchase = usePurchase();

  if (status === 'free') return <Offer reason={route.params?.reason} purchase={purchase} />;
  if (!entitlement) {
    return (
      <Screen title={t('title')}>
        <Skeleton />
      </Screen>
    );
  }

  const { plan, expiresAt } = entitlement;
  const done = <Button label={t('common:done')} onPress={() => navigation.goBack()} />;
  return (
    <Screen title={t('title')} footer={done}>
      <Hero
        icon={BadgeCheck}
        title={t(plan === 'trial' ? 'held.trial' : 'held.pro')}
        message={expiresAt ? t('held.until', { date: formatDate(expiresAt, language) }) : ''}
      />
      <Benefits />
    </Screen>
  );
}
