import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/Switch';
import { setPreferences, usePreferences } from '../../state/preferences';

function PreferenceSwitch({ name }: { name: 'pushAlerts' | 'pushMarketEvents' }) {
  const { t } = useTranslation('settings');
  const isOn = usePreferences((preferences) => preferences[name]);
  return (
    <SwitchRow
      label={t(`${name}.label`)}
      caption={t(`${name}.caption`)}
      value={isOn}
      onChange={(value) => setPreferences({ [name]: value })}
    />
  );
}

export const NotificationSwitches = () => (
  <Card padding="none">
    <PreferenceSwitch name="pushAlerts" />
    <Divider />
    <PreferenceSwitch name="pushMarketEvents" />
  </Card>
);
