import type { AdChoice } from '@crypto-news/core/ads/choose';
import type { AdReportReason } from '@crypto-news/core/api/ads';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

interface Props extends AdChoice {
  /** After `onHide` or `onReport`, until `onUndoHide`. The whole campaign is hidden. */
  isHidden: boolean;
  onOpen(): void;
  onHide(): void;
  onUndoHide(): void;
  onReport(reason: AdReportReason): void;
}

export function AdCard({ ad, onOpen }: Props) {
  return (
    <Card testID="ad-open" onPress={onOpen}>
      <Text>{ad.sponsor}</Text>
      <Text>{ad.title}</Text>
      <Text>{ad.body}</Text>
      {ad.riskWarning && <Text>{ad.riskWarning}</Text>}
    </Card>
  );
}
