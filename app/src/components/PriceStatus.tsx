import { useIsFocused } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatMoment } from '../i18n/dates';
import { useLanguage } from '../i18n/language';
import { clock } from '../platform/clock';
import { useIsOnline } from '../platform/connectivity';
import { useFreshness } from '../state/market/freshness';
import { useMarket, useMarketWhile } from '../state/market/store';
import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Badge } from './Badge';
import { Text } from './Text';

const TONES = { fresh: 'gain', aging: 'warning', stale: 'loss' } as const;

interface Props {
  /** The coins whose prices the screen shows, if not the whole list. The oldest of them counts. */
  coinIds?: readonly string[];
  coinId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Says how old the prices on a screen are, and whose they are or that they are samples. */
export function PriceStatus({ coinId, coinIds = coinId ? [coinId] : [], style }: Props) {
  const { t } = useTranslation('markets');
  const language = useLanguage();
  const { colors } = useTheme();
  const isAwake = useIsFocused();
  const isOnline = useIsOnline();
  const isSample = useMarket((market) => market.isSample);
  const source = useMarket((market) => market.source);
  const oldest = useMarketWhile(
    isAwake,
    ({ coins, asOf }) => coinIds.flatMap((id) => coins.get(id)?.asOf ?? []).sort()[0] ?? asOf,
  );
  const { freshness, asOf } = useFreshness(oldest ?? undefined);
  if (source === '') return null;

  const tone = TONES[freshness];
  const age =
    asOf &&
    t(isOnline ? 'status.asOf' : 'status.offline', {
      time: formatMoment(asOf, language, clock.now()),
    });
  const live = isSample ? null : t('status.live');
  const status = freshness === 'fresh' ? live : age;
  return (
    <View style={[styles.line, style]}>
      {status && (
        <View style={styles.status}>
          <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
          <Text variant="caption" tone={tone} style={styles.shrinking}>
            {status}
          </Text>
        </View>
      )}
      {isSample ? (
        <Badge tone="warning" icon={FlaskConical} label={t('status.sample')} />
      ) : (
        <Text variant="caption" style={styles.shrinking}>
          {t('status.source', { source })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  shrinking: { flexShrink: 1 },
});
