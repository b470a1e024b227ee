import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { Card } from '../../components/Card';
import { CoinIcon } from '../../components/CoinIcon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import type { ListedCoin } from '../../state/market/snapshot';
import { togglePin } from '../../state/pins';
import { radius, space } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';
import { PriceCell } from './PriceCell';

/** Narrower than this, the name gives its line to the price, which is never cut. */
const LEAST_NAME_WIDTH = 56;

interface Props extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  coin: ListedCoin;
  isPinned: boolean;
  /** Laid over the row's start. */
  handle?: ReactNode;
}

export const CoinRow = memo(function CoinRow({ coin, isPinned, handle, ...actions }: Props) {
  const { id, name, symbol, rank, iconUrl } = coin;
  const { t } = useTranslation('markets');
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  // The row moves, often out of sight, so a toast says where it went.
  const toggle = async () => {
    if (await togglePin(id)) showToast(t(isPinned ? 'didUnpin' : 'didPin', { name }));
  };

  return (
    <Card padding="none" style={styles.card} testID={`coin-${id}`}>
      <Touchable
        {...actions}
        onPress={() => navigation.navigate('Coin', { coinId: id })}
        onLongPress={toggle}
        style={styles.body}
        pressedStyle={styles.pressed}
      >
        <CoinIcon symbol={symbol} iconUrl={iconUrl} />
        <View style={styles.columns}>
          <View style={[styles.names, { flexBasis: LEAST_NAME_WIDTH * fontScale }]}>
            <Text variant="strong" isContent numberOfLines={1}>
              {symbol}
            </Text>
            <View style={styles.subline}>
              <Text variant="numberTiny" tone="muted" style={styles.rank}>
                {rank}
              </Text>
              <Text variant="caption" isContent numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            </View>
          </View>
          <PriceCell coinId={id} />
        </View>
      </Touchable>
      <IconButton
        icon={Star}
        size={18}
        tone={isPinned ? 'link' : 'muted'}
        isFilled={isPinned}
        label={t(isPinned ? 'unpin' : 'pin', { name })}
        onPress={toggle}
      />
      {handle}
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: 'row', borderRadius: radius.button },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingStart: space.lg,
  },
  pressed: { backgroundColor: colors.inset },
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  names: { flexGrow: 100, flexShrink: 1, overflow: 'hidden' },
  subline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rank: { paddingHorizontal: space.xs, borderRadius: 4, backgroundColor: colors.inset },
  name: { flexShrink: 1 },
}));
