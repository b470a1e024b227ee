import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Empty } from '../../components/Empty';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { space } from '../../theme/metrics';
import { SearchFilters, type Filters } from './SearchFilters';
import { SearchResults } from './SearchResults';

/** In ms. The server is asked once the typing pauses. */
const TYPING_PAUSE = 300;

export function SearchScreen() {
  const { t } = useTranslation(['search', 'common']);
  const [text, setText] = useState('');
  const [words, setWords] = useState('');
  const [filters, setFilters] = useState<Filters>({ language: 'mine', period: 'any' });

  useEffect(() => {
    const timer = setTimeout(() => setWords(text.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Screen title={t('common:menu.search')} isScrollable={false}>
      <View style={styles.top}>
        <SearchField autoFocus label={t('field')} value={text} onChangeText={setText} />
        <SearchFilters filters={filters} onChange={setFilters} />
      </View>
      {words === '' ? (
        <ScrollView>
          <Empty icon={Search} title={t('start.title')} message={t('start.message')} />
        </ScrollView>
      ) : (
        <SearchResults words={words} filters={filters} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingTop: space.md, paddingHorizontal: space.lg },
});
