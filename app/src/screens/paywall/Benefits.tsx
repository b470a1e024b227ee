import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../theme/metrics';

export const BENEFIT_ICONS = {
  alerts: Bell,
  portfolios: Coins,
  ads: MegaphoneOff,
};
export type Benefit = keyof typeof BENEFIT_ICONS;

const BENEFITS = Object.keys(BENEFIT_ICONS) as Benefit[];

/** The benefit that the user came for leads the list. */
export function Benefits({ wanted }: { wanted?: Benefit }) {
  const { t } = useTranslation('paywall');
  const others = BENEFITS.filter((benefit) => benefit !== wanted);
  return (
    <Card role="list" style={styles.list}>
      {(wanted ? [wanted, ...others] : others).map((benefit) => (
        <View key={benefit} role="listitem" style={styles.row}>
          <Icon icon={BENEFIT_ICONS[benefit]} tone={benefit === wanted ? 'gold' : 'link'} />
          <Text variant={benefit === wanted ? 'strong' : 'body'} style={styles.words}>
            {t(`benefit.${benefit}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
