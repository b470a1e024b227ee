import type { SignedText } from '@crypto-news/core/money/format';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/metrics';
import { TREND_TONES } from '../../theme/trendTones';

export type StatementLine = [label: string, figure: string | SignedText];

/** A figure a line, so that the digits line up. Eight-place amounts do not fit side by side. */
export function Statement({ lines }: { lines: StatementLine[] }) {
  return (
    <View style={styles.lines}>
      {lines.map(([label, figure]) => {
        const isPlain = typeof figure === 'string';
        return (
          <View key={label} role="group" aria-label={label} style={styles.line}>
            <Text variant="overline">{label}</Text>
            <Text
              variant="number"
              align="end"
              tone={isPlain ? 'text' : TREND_TONES[figure.trend]}
              style={styles.figure}
            >
              {isPlain ? figure : figure.text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
