import { navigationRef } from '../../navigation/routes';

export const offerNoAds = (): void => navigationRef.navigate('Paywall', { reason: 'ads' });
