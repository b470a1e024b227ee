import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchSheet } from './SearchSheet';
import { Sheet } from './Sheet';

const MOST_OPTIONS_WITHOUT_SEARCH = 8;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  caption?: string;
  leading?: ReactNode;
}

interface Props<Value extends string> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** The picker closes itself after calling this. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option in a sheet. A long list gets a search field. */
export function OptionPicker<Value extends string>(props: Props<Value>) {
  const { options, value, onSelect, ...sheet } = props;
  const { t } = useTranslation();

  const renderRow = ({ value: own, ...row }: Option<Value>) => (
    <ListRow
      key={own}
      {...row}
      role="radio"
      aria-checked={own === value}
      trailing={own === value && <Icon icon={Check} tone="link" strokeWidth={2.2} />}
      onPress={() => {
        onSelect(own);
        sheet.onClose();
      }}
    />
  );

  if (options.length <= MOST_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet}>
        <View role="radiogroup" style={styles.rows}>
          {options.map(renderRow)}
        </View>
      </Sheet>
    );
  }

  const search = (query: string) =>
    options.filter(({ label, caption = '' }) =>
      `${label} ${caption}`.toLowerCase().includes(query.trim().toLowerCase()),
    );
  return (
    <SearchSheet
      {...sheet}
      searchLabel={t('search')}
      search={search}
      keyOf={(option) => option.value}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
