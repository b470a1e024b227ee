import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { askPermission, openSystemSettings, usePermission } from '../../notifications/permission';
import { usePreferences } from '../../state/preferences';

/** Says so when a switch is on, and the system would show nothing all the same. */
export function PermissionBanner() {
  const { t } = useTranslation(['settings', 'alerts', 'onboarding']);
  const permission = usePermission((state) => state.permission);
  const isWanted = usePreferences((chosen) => chosen.pushAlerts || chosen.pushMarketEvents);
  if (!isWanted || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: t('alerts:denied.action'), onPress: openSystemSettings }
      : { label: t('onboarding:allow'), onPress: askPermission };
  return <Banner kind="warning" icon={BellOff} message={t('notAllowed')} action={action} />;
}
