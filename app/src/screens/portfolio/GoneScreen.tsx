import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/Empty';
import { Screen } from '../../components/Screen';

/** For a trade or portfolio that was deleted, as on another device. */
export function GoneScreen({ title }: { title: string }) {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Tabs', { screen: 'Portfolios' }, { pop: true });
  return (
    <Screen title={title}>
      <Empty
        icon={Wallet}
        title={t('gone.title')}
        message={t('gone.message')}
        action={{ label: t('gone.action'), onPress }}
      />
    </Screen>
  );
}
