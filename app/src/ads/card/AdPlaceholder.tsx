import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

export function AdPlaceholder() {
  const { t } = useTranslation();
  return (
    <Card testID="ad-placeholder">
      <Text>{t('appName')}</Text>
    </Card>
  );
}
