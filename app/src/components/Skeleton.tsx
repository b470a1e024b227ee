import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Card } from './Card';

interface Props {
  shape?: 'card' | 'row';
  count?: number;
}

/** Still stand-ins for a first load. A refresh keeps the old data instead. */
export function Skeleton({ shape = 'card', count = 3 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bar = (width: DimensionValue, height = 12) => (
    <View style={[styles.block, { width, height }]} />
  );
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padding={shape}>
          <View style={styles.line}>
            {shape === 'row' && <View style={[styles.block, styles.disc]} />}
            <View style={styles.lines}>
              {bar('45%', 14)}
              {bar('70%')}
            </View>
            {bar(64, 16)}
          </View>
          {shape === 'card' && bar('100%', 32)}
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 40 },
  lines: { flex: 1, gap: space.sm },
  block: { borderRadius: 4, backgroundColor: colors.inset },
  disc: { width: 32, height: 32, borderRadius: 16 },
}));
