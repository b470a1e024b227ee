import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useEntitlement } from '../../state/entitlement';

export function SubscriptionRow() {
  const { t } = useTranslation(['settings', 'common', 'paywall']);
  const language = useLanguage();
  const navigation = useNavigation();
  const { status, entitlement } = useEntitlement();
  if (status === 'loading') return <ListRow icon={Sparkles} label={t('common:loading')} />;

  const { plan, expiresAt } = entitlement ?? {};
  const held = {
    label: t(plan === 'trial' ? 'paywall:held.trial' : 'paywall:held.pro'),
    caption: expiresAt ? t('activeUntil', { date: formatDate(expiresAt, language) }) : undefined,
  };
  return (
    <ListRow
      {...(status === 'pro' ? held : { label: t('free.label'), caption: t('free.caption') })}
      leading={<Icon icon={Sparkles} tone="gold" />}
      hasChevron
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
