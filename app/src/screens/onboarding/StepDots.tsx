import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';

export function StepDots({ index, count }: { index: number; count: number }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { step: index + 1, steps: count })}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, dot) => (
        <View key={dot} style={[styles.dot, dot === index && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  current: { width: 20, backgroundColor: colors.link },
}));
