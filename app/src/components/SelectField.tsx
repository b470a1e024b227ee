import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldFrameProps {
  value: string | undefined;
  placeholder?: string;
  /** 24 wide. */
  leading?: ReactNode;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. It is a button named "Label: value". */
export function SelectField(props: Props) {
  const { value, placeholder, leading, icon = ChevronDown, disabled, onPress, ...frame } = props;
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const shown = value ?? placeholder ?? t('choose');
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame {...frame}>
      <View>
        <Touchable
          aria-label={t('choice', { label: frame.label, value: shown })}
          disabled={disabled}
          onPress={open}
          style={[
            styles.box,
            Boolean(frame.error) && styles.invalid,
            Boolean(leading) && own.indented,
          ]}
        >
          <Text tone={value ? 'text' : 'muted'} isContent style={styles.value}>
            {shown}
          </Text>
          <Icon icon={icon} />
        </Touchable>
        {leading ? <View style={own.leading}>{leading}</View> : null}
      </View>
    </FieldFrame>
  );
}

const own = StyleSheet.create({
  // Laid over the button, so that a letter in it is not part of the button's text.
  leading: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  indented: { paddingStart: space.md + 24 + space.sm },
});
