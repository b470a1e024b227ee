import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useReadOnly } from '../../state/portfolio/limits';
import { useChosenPortfolio, useTrades } from '../../state/portfolio/records';
import { space } from '../../theme/metrics';
import { Holdings } from './Holdings';
import { KeptHere } from './KeptHere';
import { PortfolioPicker } from './PortfolioPicker';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { RecordsGate } from './RecordsGate';

/** On a narrower screen the button's label would break the title in two. */
const WIDTH_FOR_LABEL = 360;

export function PortfoliosScreen() {
  const title = useTranslation().t('tabs.portfolios');
  return (
    <RecordsGate title={title}>
      <Portfolios title={title} />
    </RecordsGate>
  );
}

function Portfolios({ title }: { title: string }) {
  const { t } = useTranslation(['portfolio', 'common']);
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const portfolio = useChosenPortfolio();
  const trades = useTrades(portfolio?.id);
  const readOnly = useReadOnly(portfolio?.id ?? '');
  const hasTrades = portfolio !== undefined && trades.length > 0;

  const addTrade = () =>
    readOnly.isPortfolio
      ? navigation.navigate('Paywall', { reason: 'portfolios' })
      : navigation.navigate('TradeForm', portfolio && { portfolioId: portfolio.id });

  const action =
    hasTrades &&
    (width / fontScale < WIDTH_FOR_LABEL ? (
      <IconButton isInset icon={Plus} tone="link" label={t('addTrade')} onPress={addTrade} />
    ) : (
      <Button
        isCompact
        icon={Plus}
        label={t('common:add')}
        aria-label={t('addTrade')}
        onPress={addTrade}
      />
    ));
  return (
    <Screen title={title} action={action} isScrollable={false}>
      <PortfolioPicker portfolio={portfolio} isReadOnly={readOnly.isPortfolio} />
      {hasTrades ? (
        <Holdings key={portfolio.id} portfolio={portfolio} trades={trades} readOnly={readOnly} />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          {readOnly.isPortfolio && <ReadOnlyBanner limit="portfolios" />}
          <Empty
            icon={Wallet}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('addTrade'), icon: Plus, onPress: addTrade }}
          />
          <KeptHere />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, padding: space.lg } });
