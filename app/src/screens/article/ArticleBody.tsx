import type { Article } from '@crypto-news/core/api/articles';
import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useCoinSearch } from '../../components/useCoinSearch';
import { formatDateTime } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { radius, space } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';
import { CoinSection } from '../search/CoinSection';

export function ArticleBody({ article }: { article: Article }) {
  const { t } = useTranslation(['article', 'feed']);
  const styles = useStyles();
  const language = useLanguage();
  const { title, excerpt, imageUrl, important, isSample } = article;
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const coins = useCoinSearch(useIsFocused())('').filter(({ id }) => article.coinIds.includes(id));
  return (
    <>
      {(important || isSample) && (
        <View style={styles.line}>
          {important && <Badge tone="link" icon={Zap} label={t('feed:important')} />}
          {isSample && <Badge icon={FlaskConical} label={t('feed:sample')} />}
        </View>
      )}
      <Text role="heading" aria-level={2} variant="title" isContent selectable>
        {title}
      </Text>
      <View style={styles.line}>
        <Text variant="label" isContent>
          {article.sourceName}
        </Text>
        <Text variant="caption">{formatDateTime(article.publishedAt, language)}</Text>
      </View>
      {imageUrl && imageUrl !== brokenUrl && (
        <Image
          source={imageUrl}
          alt=""
          onError={() => setBrokenUrl(imageUrl)}
          style={styles.image}
        />
      )}
      {excerpt !== '' && (
        <Text isContent selectable>
          {excerpt}
        </Text>
      )}
      <CoinSection title={t('coins')} coins={coins} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  image: { aspectRatio: 16 / 9, borderRadius: radius.card, backgroundColor: colors.inset },
}));
