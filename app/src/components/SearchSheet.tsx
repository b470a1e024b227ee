import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/metrics';
import { KEYBOARD_DISMISS_MODE } from './keyboard';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface ResultsProps<Item> {
  searchLabel: string;
  search: (query: string) => readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Shown when there is nothing to search in. */
  whenEmpty?: ReactElement;
}

interface Props<Item> extends ResultsProps<Item> {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  onClosed?: () => void;
}

/** A tall sheet with a search field over a long list. The query is forgotten on closing. */
export function SearchSheet<Item>({ isOpen, title, onClose, onClosed, ...results }: Props<Item>) {
  return (
    <Sheet isTall isOpen={isOpen} title={title} onClose={onClose} onClosed={onClosed}>
      <Results {...results} />
    </Sheet>
  );
}

function Results<Item>({ searchLabel, search, keyOf, renderRow, whenEmpty }: ResultsProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} style={styles.field} />
      <FlashList
        data={search(query)}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={query === '' ? whenEmpty : <NoMatches />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        contentContainerStyle={{ paddingBottom: bottom + space.lg }}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: space.lg } });
