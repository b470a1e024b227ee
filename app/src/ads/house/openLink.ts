import { adScreenOf } from '@crypto-news/core/ads/link';
import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '../../components/Toast';
import { navigationRef } from '../../navigation/routes';
import { reportError } from '../../platform/crashReporter';

/** The catalogue's schema lets through only https and the listed screens. */
export function openLink(link: string): void {
  const screen = adScreenOf(link);
  if (screen === 'Paywall' || screen === 'AlertForm') navigationRef.navigate(screen);
  else if (screen) navigationRef.navigate('Tabs', { screen });
  else {
    Linking.openURL(link).catch((error) => {
      reportError(error, 'opening an ad');
      showToast(t('crash.title'));
    });
  }
}
