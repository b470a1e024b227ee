import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed look, which is a fade. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** Ignores presses without looking disabled. */
  isBusy?: boolean;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a button of thumb size that shows its state. */
export function Touchable({ style, pressedStyle, isBusy, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
