import { Platform, Switch as NativeSwitch, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch as a picture; the larger control around it takes the touch. */
function Knob({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const track = { false: colors.border, true: colors.fill };
  return (
    <View aria-hidden style={styles.picture}>
      {Platform.OS === 'web' ? (
        // The browser's switch is a focusable input, which can't sit inside another control.
        <View style={[styles.track, isOn && styles.on, { backgroundColor: track[`${isOn}`] }]}>
          <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
        </View>
      ) : (
        <NativeSwitch value={isOn} trackColor={track} thumbColor={colors.onFill} />
      )}
    </View>
  );
}

/** A switch alone. Its label is spoken, not shown. */
export function Switch({ label, value, onChange, disabled }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Knob isOn={value} />
    </Touchable>
  );
}

type RowProps = Props & Pick<ListRowProps, 'caption' | 'icon' | 'style'>;

export function SwitchRow({ value, onChange, ...row }: RowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Knob isOn={value} />}
    />
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  picture: { pointerEvents: 'none' },
  track: { flexDirection: 'row', width: 46, padding: 3, borderRadius: 14 },
  on: { justifyContent: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
