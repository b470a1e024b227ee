import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.circle}>
        <Icon icon={icon} size={36} tone="link" />
      </View>
      <Text role="heading" variant="display" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  intro: { gap: space.md, paddingVertical: space.lg },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    height: 84,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
}));
