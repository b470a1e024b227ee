import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { useFieldStyles } from './FieldFrame';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A text input in its box, with no label of its own. */
export function InputBox({ leading, trailing, isInvalid, style, ...input }: InputBoxProps) {
  const styles = useFieldStyles();
  const { colors, isDark, isRtl } = useTheme();
  const [isFocused, setFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input, which throws on blur in a browser.
  const isInSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<TextInputProps>;
  return (
    <View style={[styles.box, isInvalid && styles.invalid, isFocused && styles.focused, style]}>
      {leading}
      <Input
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        aria-invalid={isInvalid}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        // Unlike text, an input is not mirrored by the phone.
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { textAlign: isRtl ? 'right' : 'left' },
        ]}
      />
      {trailing}
    </View>
  );
}
