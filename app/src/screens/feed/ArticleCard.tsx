import type { Article } from '@crypto-news/core/api/articles';
import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { queryClient } from '../../api/queryClient';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatAge } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { space } from '../../theme/metrics';
import { Thumbnail } from './Thumbnail';
import { useMinute } from './useMinute';

interface Props extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  article: Article;
  /** A browser ends a drag with a click, which must not open the article. */
  isDragged?: boolean;
}

export const ArticleCard = memo(function ArticleCard({ article, isDragged, ...actions }: Props) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { id, title, sourceName, important, isSample } = article;
  const age = formatAge(article.publishedAt, useLanguage(), useMinute());
  const reactions = Object.values(article.reactionCounts).reduce((sum, count) => sum + count, 0);

  function open() {
    if (isDragged) return;
    // The Article screen then opens at once, and offline too.
    queryClient.setQueryData(['article', id], (held?: Article) => (held ? undefined : article), {
      updatedAt: 0,
    });
    navigation.navigate('Article', { articleId: id });
  }

  return (
    <Card
      {...actions}
      testID="article-card"
      stripe={important ? 'link' : undefined}
      onPress={open}
      style={styles.card}
    >
      <View style={styles.top}>
        <View style={styles.words}>
          <View style={styles.origin}>
            <Text variant="label" tone="muted" isContent style={styles.source}>
              {sourceName}
            </Text>
            {important && <Badge tone="link" icon={Zap} label={t('important')} />}
            {isSample && <Badge icon={FlaskConical} label={t('sample')} />}
          </View>
          <Text variant="strong" isContent>
            {title}
          </Text>
        </View>
        <Thumbnail article={article} />
      </View>
      <View style={styles.facts}>
        <Text variant="caption" style={styles.age}>
          {age}
        </Text>
        <View role="img" aria-label={t('reactions', { number: reactions })} style={styles.count}>
          <Icon icon={Smile} size={14} />
          <Text variant="numberSmall" tone="muted">
            {reactions}
          </Text>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
  origin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  source: { maxWidth: '100%' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  age: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
