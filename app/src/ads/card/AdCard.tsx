import type { AdChoice } from '@crypto-news/core/ads/choose';
import type { AdReportReason } from '@crypto-news/core/api/ads';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { space } from '../../theme/metrics';
import { AdBody } from './AdBody';
import { AdFrame, AdHeading } from './AdFrame';
import { AdMenu, type AdSheet } from './AdMenu';

interface Props extends AdChoice {
  /** After `onHide` or `onReport`, until `onUndoHide`. The whole campaign is hidden. */
  isHidden: boolean;
  onOpen(): void;
  onHide(): void;
  onUndoHide(): void;
  onReport(reason: AdReportReason): void;
}

export function AdCard({ ad, reasons, isHidden, onOpen, onHide, onUndoHide, onReport }: Props) {
  const { t } = useTranslation(['ads', 'common']);
  // Undefined until the menu is first opened, so that scrolling past mounts no sheets.
  const [sheet, setSheet] = useState<AdSheet | null>();
  const [notice, setNotice] = useState<'hidden' | 'reported'>('hidden');

  function tell(outcome: typeof notice) {
    setNotice(outcome);
    AccessibilityInfo.announceForAccessibility(t(outcome));
  }

  return (
    <AdFrame testID="ad-card">
      {/* A hidden ad keeps its room, so that the articles below stay where they are. */}
      <View aria-hidden={isHidden} style={isHidden && styles.unseen}>
        <AdHeading sponsor={ad.sponsor}>
          <IconButton
            testID="ad-menu"
            icon={Ellipsis}
            label={t('menu.title')}
            disabled={isHidden}
            onPress={() => setSheet('menu')}
          />
        </AdHeading>
        <AdBody ad={ad} disabled={isHidden} onPress={onOpen} />
      </View>
      {isHidden && (
        <View style={[StyleSheet.absoluteFill, styles.notice]}>
          <Text variant="label" align="center">
            {t(notice)}
          </Text>
          <Button variant="secondary" isCompact label={t('common:undo')} onPress={onUndoHide} />
        </View>
      )}
      {sheet !== undefined && (
        <AdMenu
          choice={{ ad, reasons }}
          sheet={sheet}
          onSheet={setSheet}
          onHide={() => {
            tell('hidden');
            onHide();
          }}
          onReport={(reason) => {
            tell('reported');
            onReport(reason);
          }}
        />
      )}
    </AdFrame>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none' },
  notice: { alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
});
