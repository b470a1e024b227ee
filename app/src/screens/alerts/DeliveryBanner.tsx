import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { openSystemSettings, usePermission } from '../../notifications/permission';
import { setPreferences, usePreferences } from '../../state/preferences';

const FIXES = {
  denied: openSystemSettings,
  muted: () => setPreferences({ pushAlerts: true }),
};

/** Says so when an alert would fire without the user hearing of it. */
export function DeliveryBanner() {
  const { t } = useTranslation('alerts');
  const isDenied = usePermission(({ permission }) => permission === 'denied');
  const isMuted = usePreferences(({ pushAlerts }) => !pushAlerts);
  if (!isDenied && !isMuted) return null;
  const cause = isMuted ? 'muted' : 'denied';
  return (
    <Banner
      kind="warning"
      icon={BellOff}
      message={t(`${cause}.message`)}
      action={{ label: t(`${cause}.action`), onPress: FIXES[cause] }}
    />
  );
}
