import type { Article, CategoryId } from '@crypto-news/core/api/articles';
import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Blocks from 'lucide-react-native/icons/blocks';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Coins from 'lucide-react-native/icons/coins';
import Cpu from 'lucide-react-native/icons/cpu';
import Gem from 'lucide-react-native/icons/gem';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Palette from 'lucide-react-native/icons/palette';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { radius } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';

const ICONS: Record<CategoryId, LucideIcon> = {
  bitcoin: Bitcoin,
  ethereum: Gem,
  altcoins: Coins,
  markets: ChartCandlestick,
  defi: Blocks,
  nft: Palette,
  regulation: Scale,
  security: ShieldCheck,
  business: Briefcase,
  technology: Cpu,
};

/** The article's picture, over its category's sign, which shows if there is none or it fails. */
export function Thumbnail({ article }: { article: Article }) {
  const styles = useStyles();
  const { imageUrl, categoryIds } = article;
  const icon = categoryIds[0] ? ICONS[categoryIds[0]] : Newspaper;
  return (
    <View aria-hidden style={styles.frame}>
      <Icon icon={icon} size={28} strokeWidth={1.5} tone="brand" />
      {imageUrl && (
        <Image source={imageUrl} alt="" recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
}));
