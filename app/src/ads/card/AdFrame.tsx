import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Text } from '../../components/Text';
import { radius, space, TOUCH_TARGET } from '../../theme/metrics';
import { makeStyles } from '../../theme/theme';

/** Flat, outlined and on the inset colour, where articles and alerts are raised cards. */
export const AdFrame = (props: ViewProps) => <View {...props} style={useStyles().frame} />;

export function AdHeading({ sponsor, children }: { sponsor: string; children?: ReactNode }) {
  const { t } = useTranslation('ads');
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View accessible style={styles.names}>
        <Text variant="label" style={styles.label}>
          {t('label')}
        </Text>
        <Text variant="label" tone="muted" isContent style={styles.sponsor}>
          {sponsor}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + space.xs,
    paddingTop: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  label: {
    paddingVertical: 1,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: space.xs,
  },
  sponsor: { flexShrink: 1, maxWidth: '100%' },
}));
