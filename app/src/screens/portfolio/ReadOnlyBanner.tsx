import { FREE_LIMITS } from '@crypto-news/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function ReadOnlyBanner({ limit }: { limit: 'portfolios' | 'coins' }) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Paywall', { reason: limit });
  return (
    <Banner
      kind="pro"
      title={t('readOnly.label')}
      message={t(`readOnly.${limit}`, { most: FREE_LIMITS.coinsPerPortfolio })}
      action={{ label: t('readOnly.action'), onPress }}
    />
  );
}
