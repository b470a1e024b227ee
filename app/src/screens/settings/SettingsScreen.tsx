import { LANGUAGES } from '@crypto-news/core/api/common';
import Banknote from 'lucide-react-native/icons/banknote';
import Languages from 'lucide-react-native/icons/languages';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CurrencyPicker } from '../../components/CurrencyPicker';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { OptionPicker } from '../../components/OptionPicker';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { LANGUAGE_NAMES } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { setPreferences, usePreferences } from '../../state/preferences';
import { space } from '../../theme/metrics';
import { NotificationSwitches } from './NotificationSwitches';
import { PermissionBanner } from './PermissionBanner';
import { SubscriptionRow } from './SubscriptionRow';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const Heading = ({ children }: { children: string }) => (
  <Text role="heading" aria-level={2} variant="overline" style={styles.heading}>
    {children}
  </Text>
);

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { theme, fiat, uiLanguage } = usePreferences();
  const [picker, setPicker] = useState<'currency' | 'language'>();
  const close = () => setPicker(undefined);
  return (
    <Screen title={t('common:menu.settings')}>
      <Heading>{t('subscription')}</Heading>
      <Card padding="none">
        <SubscriptionRow />
      </Card>

      <Heading>{t('theme.label')}</Heading>
      <Segments
        label={t('theme.label')}
        options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={(value) => setPreferences({ theme: value })}
      />

      <Heading>{t('general')}</Heading>
      <Card padding="none">
        <ListRow
          icon={Banknote}
          label={t('currency')}
          caption={fiat}
          hasChevron
          onPress={() => setPicker('currency')}
        />
        <Divider />
        <ListRow
          icon={Languages}
          label={t('language')}
          caption={LANGUAGE_NAMES[uiLanguage]}
          hasChevron
          onPress={() => setPicker('language')}
        />
        <Divider />
        <ListRow
          icon={Newspaper}
          label={t('feed.label')}
          caption={t('feed.caption')}
          hasChevron
          onPress={() => navigation.navigate('FeedSettings')}
        />
      </Card>

      <Heading>{t('common:menu.notifications')}</Heading>
      <PermissionBanner />
      <NotificationSwitches />

      <CurrencyPicker
        isOpen={picker === 'currency'}
        value={fiat}
        onSelect={(value) => setPreferences({ fiat: value })}
        onClose={close}
      />
      <OptionPicker
        isOpen={picker === 'language'}
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        value={uiLanguage}
        onSelect={(value) => setPreferences({ uiLanguage: value })}
        onClose={close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm, marginBottom: -space.xs } });
