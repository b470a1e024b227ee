import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Empty } from '../../components/Empty';
import { Text } from '../../components/Text';
import { useCoinSearch } from '../../components/useCoinSearch';
import { space } from '../../theme/metrics';
import { ArticleList } from '../feed/ArticleList';
import { useArticlePages } from '../feed/useArticlePages';
import { useReaderFilter } from '../feed/useReaderFilter';
import { CoinSection } from './CoinSection';
import type { Filters } from './SearchFilters';

/** So that the first articles are in sight. Markets lists every match. */
const MOST_COINS = 3;

export function SearchResults({ words, filters }: { words: string; filters: Filters }) {
  const { t } = useTranslation(['search', 'common']);
  const coins = useCoinSearch(useIsFocused())(words).slice(0, MOST_COINS);
  const reader = useReaderFilter();
  const chosen = filters.language === 'mine' ? reader.language : filters.language;
  const language = chosen === 'all' ? undefined : chosen;
  const pages = useArticlePages('/search', { q: words, language, from: filters.from });

  const header = (
    <View style={styles.header}>
      <CoinSection title={t('coins')} coins={coins} />
      {(coins.length > 0 || pages.articles.length > 0) && (
        <Text role="heading" aria-level={2} variant="overline" style={styles.heading}>
          {t('articles')}
        </Text>
      )}
    </View>
  );
  const empty =
    coins.length > 0 ? (
      <Text tone="muted">{t('noArticles')}</Text>
    ) : (
      <Empty icon={SearchX} title={t('common:noMatches')} message={t('noMatchesHint')} />
    );
  return <ArticleList key={pages.listId} pages={pages} header={header} empty={empty} />;
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
  heading: { marginTop: space.sm },
});
