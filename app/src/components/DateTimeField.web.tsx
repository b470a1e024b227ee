import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { useId } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { DateTimeFieldProps } from './DateTimeField';
import { FieldFrame, useFieldStyles } from './FieldFrame';

const localText = (time: Date) => (isValid(time) ? format(time, "yyyy-MM-dd'T'HH:mm") : '');

export function DateTimeField({ value, onChange, maximum, ...frame }: DateTimeFieldProps) {
  const styles = useFieldStyles();
  const { colors, type, isDark } = useTheme();
  const noteId = useId();
  return (
    <FieldFrame {...frame} noteId={noteId}>
      <View style={[styles.box, Boolean(frame.error) && styles.invalid]}>
        <input
          type="datetime-local"
          aria-label={frame.label}
          aria-invalid={Boolean(frame.error)}
          aria-describedby={frame.error || frame.hint ? noteId : undefined}
          value={localText(value)}
          max={maximum && localText(maximum)}
          onChange={(event) => onChange(new Date(event.target.value))}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: TOUCH_TARGET,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
            fontFamily: type.body.fontFamily,
            // The browser's field cannot wrap, so enlarged text stops where it still fits.
            fontSize: `min(${type.body.fontSize}px, 5vw)`,
          }}
        />
      </View>
    </FieldFrame>
  );
}
