import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { usePermission } from '../../notifications/permission';
import { reportError } from '../../platform/crashReporter';
import { setPreferences, usePreferences } from '../../state/preferences';

const FIXES = {
  denied: () => Linking.openSettings().catch((error) => reportError(error, 'opening settings')),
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
