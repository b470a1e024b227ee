import { useId } from 'react';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface Props extends FieldFrameProps, Omit<InputBoxProps, 'isInvalid'> {
  /** A unit after the value, such as "BTC" or "%". */
  suffix?: string;
}

export function Field({ label, error, hint, suffix, style, trailing, ...input }: Props) {
  const noteId = useId();
  const note = error || hint;
  return (
    <FieldFrame label={label} error={error} hint={hint} noteId={noteId} style={style}>
      <InputBox
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        isInvalid={Boolean(error)}
        trailing={suffix ? <Text variant="caption">{suffix}</Text> : trailing}
        {...input}
      />
    </FieldFrame>
  );
}
