import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { setPreferences, usePreferences } from '../../state/preferences';
import { space } from '../../theme/metrics';

const WINDOWS = ['1h', '24h', '7d'] as const;

/** The first heading of the list, with the choice of which change its rows show. */
export function ListHeading({ title }: { title: string }) {
  const { t } = useTranslation('markets');
  const chosen = usePreferences((preferences) => preferences.changeWindow);
  return (
    <View style={styles.line}>
      <Text role="heading" aria-level={2} variant="overline" aria-live="polite">
        {title}
      </Text>
      <Segments
        label={t('changeWindow')}
        options={WINDOWS.map((value) => ({ value, label: t(`window.${value}`) }))}
        value={chosen}
        onChange={(changeWindow) => void setPreferences({ changeWindow })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
