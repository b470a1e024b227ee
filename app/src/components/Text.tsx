import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import type { Typography } from '../theme/typography';

const IS_WEB = Platform.OS === 'web';

/** These start large. Doubled, they would break a sum of money across lines on a small phone. */
const MOST_GROWTH: Partial<Record<keyof Typography, number>> = { display: 1.3, numberLarge: 1.5 };

type Align = 'start' | 'center' | 'end';

interface Props extends TextProps {
  variant?: keyof Typography;
  /** Captions and overlines are muted unless told otherwise. */
  tone?: Tone | 'onFill';
  align?: Align;
  /** Written by a user or a publisher, so it runs in its own direction. */
  isContent?: boolean;
}

/** Phones swap left and right in a right-to-left layout by themselves; browsers don't. */
function textAlignment(align: Align, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  return (align === 'start') === (IS_WEB && isRtl) ? 'right' : 'left';
}

export function Text({ variant = 'body', tone, align, isContent, style, ...rest }: Props) {
  const { colors, type, isRtl } = useTheme();
  const isQuiet = variant === 'caption' || variant === 'overline';
  const layoutDirection = isRtl && !variant.startsWith('number') ? 'rtl' : 'ltr';
  const direction = isContent ? 'auto' : layoutDirection;
  const own: TextStyle = {
    color: colors[tone ?? (isQuiet ? 'muted' : 'text')],
    textAlign: textAlignment(align ?? 'start', isRtl),
    ...(!IS_WEB && { writingDirection: direction }),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      {...(IS_WEB && { dir: direction })}
      {...rest}
      style={[type[variant], own, style]}
    />
  );
}
