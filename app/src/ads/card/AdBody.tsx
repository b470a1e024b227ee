import { adScreenOf } from '@crypto-news/core/ads/link';
import type { Ad } from '@crypto-news/core/api/ads';
import { Image } from 'expo-image';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverAddress } from '../../api/serverAddress';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';

/** The server gives every image this shape, so the card's height never waits for one. */
const IMAGE_SHAPE = 1200 / 628;

interface Props {
  ad: Ad;
  disabled: boolean;
  onPress(): void;
}

export function AdBody({ ad, disabled, onPress }: Props) {
  const { t } = useTranslation('ads');
  const styles = useStyles();
  const isInApp = adScreenOf(ad.link) !== undefined;
  const spoken = [t('label'), ad.sponsor, ad.title, ad.body, ad.riskWarning, ad.button];
  return (
    <Touchable
      testID="ad-open"
      role={isInApp ? 'button' : 'link'}
      aria-label={spoken.filter(Boolean).join('. ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.body}
    >
      {ad.imageUrl && (
        <View aria-hidden style={styles.picture}>
          <Icon icon={Megaphone} size={36} strokeWidth={1.5} />
          <Image source={serverAddress() + ad.imageUrl} alt="" style={StyleSheet.absoluteFill} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="section" isContent>
          {ad.title}
        </Text>
        <Text tone="muted" isContent>
          {ad.body}
        </Text>
      </View>
      {ad.riskWarning && (
        <Text variant="label" isContent style={styles.warning}>
          {ad.riskWarning}
        </Text>
      )}
      <View style={styles.action}>
        <Text variant="strong" tone="link" align="center" isContent style={styles.actionLabel}>
          {ad.button}
        </Text>
        <Icon icon={isInApp ? ChevronRight : ExternalLink} size={16} tone="link" isDirectional />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  picture: {
    width: '100%',
    aspectRatio: IMAGE_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.divider,
  },
  words: { gap: space.xs },
  warning: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.warning,
    borderRadius: radius.field,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  actionLabel: { flexShrink: 1 },
}));
