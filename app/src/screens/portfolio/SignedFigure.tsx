import type { SignedText } from '@crypto-news/core/money/format';
import { Figure } from '../../components/Figure';
import { TREND_TONES } from '../../theme/trendTones';

export function SignedFigure({ label, figure }: { label: string; figure: SignedText }) {
  return <Figure label={label} value={figure.text} tone={TREND_TONES[figure.trend]} />;
}
