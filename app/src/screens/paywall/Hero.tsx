import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { toneTint } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function Hero({ icon, title, message }: Props) {
  return (
    <View style={styles.hero}>
      <View style={styles.disc}>
        <Icon icon={icon} size={24} tone="gold" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs },
  disc: { padding: space.md, borderRadius: radius.pill, backgroundColor: toneTint('gold') },
});
