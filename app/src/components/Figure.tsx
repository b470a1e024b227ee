import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { space } from '../theme/metrics';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  caption?: string;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** An overline over a number. It is a group named by its label. */
export function Figure({ label, value, tone, caption, isLarge, style, testID }: Props) {
  return (
    <View role="group" aria-label={label} style={[styles.figure, style]}>
      <Text variant="overline">{label}</Text>
      <Text variant={isLarge ? 'numberLarge' : 'number'} tone={tone} testID={testID}>
        {value}
      </Text>
      {caption && <Text variant="caption">{caption}</Text>}
    </View>
  );
}

/** Figures side by side. They wrap, so a long number is never cut. */
export function Figures({ children }: { children: ReactNode }) {
  return <View style={styles.figures}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { gap: 2, maxWidth: '100%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.md },
});
