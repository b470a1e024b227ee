import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';

/** A list under a header of cards, whose rows have words at the start and figures at the end. */
export const rowStyles = StyleSheet.create({
  list: { padding: space.lg },
  header: { gap: space.md, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  spaced: { paddingBottom: space.sm },
  body: { flex: 1, gap: 2, paddingVertical: 2 },
  // With large text or long figures the end drops below the start, and nothing is cut.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  start: { maxWidth: '100%' },
  end: { flexGrow: 1, maxWidth: '100%' },
});
