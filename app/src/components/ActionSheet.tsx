import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useFollowUp } from './useFollowUp';

interface SheetAction {
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Runs once the sheet has gone, so keep the sheet mounted. */
  onPress: () => void;
}

interface Props {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheet }: Props) {
  const { closeThen, onClosed } = useFollowUp(sheet.onClose);
  return (
    <Sheet {...sheet} onClosed={onClosed}>
      <View style={styles.rows}>
        {actions.map(({ isDestructive, onPress, ...row }) => (
          <ListRow
            key={row.label}
            {...row}
            tone={isDestructive ? 'loss' : undefined}
            onPress={() => closeThen(onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
