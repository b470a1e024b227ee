import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { space } from '../../theme/metrics';
import { AdFrame, AdHeading } from './AdFrame';
import { offerNoAds } from './offerNoAds';

export function AdPlaceholder() {
  const { t } = useTranslation('ads');
  return (
    <AdFrame testID="ad-placeholder">
      <AdHeading sponsor={t('placeholder')} />
      <Button
        variant="quiet"
        isCompact
        label={t('menu.remove')}
        onPress={offerNoAds}
        style={styles.remove}
      />
    </AdFrame>
  );
}

const styles = StyleSheet.create({
  remove: { alignSelf: 'flex-start', marginHorizontal: space.xs, marginBottom: space.xs },
});
