import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { space } from '../theme/metrics';
import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** The current choice or status, at the end. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  tone?: Tone;
}

/** A row of a menu, a sheet or a `<Card padding="none">`. It brings the gutter with it. */
export function ListRow(props: ListRowProps) {
  const { label, caption, icon, leading, value, trailing, hasChevron, tone, style, ...rest } =
    props;
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <Text tone={tone} isContent>
          {label}
        </Text>
        {caption && <Text variant="caption">{caption}</Text>}
      </View>
      {value && (
        <Text variant="caption" align="end" isContent style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} isDirectional />}
    </>
  );
  if (!rest.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...rest} style={[styles.row, style]} pressedStyle={styles.pressed}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  pressed: { backgroundColor: colors.inset },
  body: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '45%' },
}));
