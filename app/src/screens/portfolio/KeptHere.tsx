import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { ownerFile } from '../../state/owner';
import { space } from '../../theme/metrics';

/** Signed out, there is no other copy of the trades. */
export function KeptHere() {
  const { t } = useTranslation('portfolio');
  if (useStore(ownerFile.store, ({ content }) => content !== 'device')) return null;
  return (
    <Text variant="caption" align="center" style={styles.note}>
      {t('keptHere')}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: space.sm } });
