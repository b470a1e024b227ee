import { adScreenOf } from '@crypto-news/core/ads/link';
import { Linking } from 'react-native';
import { showToast } from '../../components/Toast';
import { i18n } from '../../i18n/i18n';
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
      showToast(i18n.t('ads:openFailed'));
    });
  }
}
