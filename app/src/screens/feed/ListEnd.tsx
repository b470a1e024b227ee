import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { onConnectivityChange } from '../../platform/connectivity';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { ArticlePages } from './useArticlePages';

/** Below the last article: the next page on its way, its failure, or the end. */
export function ListEnd({ pages }: { pages: ArticlePages }) {
  const { t } = useTranslation(['feed', 'common']);
  const { colors } = useTheme();
  const resume = useEffectEvent((isOnline: boolean) => {
    if (isOnline && pages.hasMoreFailed) pages.loadMore();
  });
  useEffect(() => onConnectivityChange((isOnline) => resume(isOnline)), []);

  if (pages.articles.length === 0) return null;
  const ending = pages.isLive ? 'end' : 'endOfSaved';
  return (
    <View style={styles.end}>
      {pages.hasMore && !pages.hasMoreFailed ? (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.muted} />
      ) : (
        <Text variant="caption" align="center">
          {t(pages.hasMoreFailed ? 'moreFailed' : ending)}
        </Text>
      )}
      {pages.hasMoreFailed && (
        <Button variant="quiet" isCompact label={t('common:retry')} onPress={pages.loadMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { minHeight: 88, alignItems: 'center', justifyContent: 'center', paddingTop: space.md },
});
