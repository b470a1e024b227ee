import type { AdChoice } from '@crypto-news/core/ads/choose';
import { AD_REPORT_REASONS, type AdReportReason } from '@crypto-news/core/api/ads';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Sheet } from '../../components/Sheet';
import { offerNoAds } from './offerNoAds';
import { WhyThisAd } from './WhyThisAd';

export type AdSheet = 'menu' | 'why' | 'report';

interface Props {
  choice: AdChoice;
  sheet: AdSheet | null;
  onSheet(sheet: AdSheet | null): void;
  onHide(): void;
  onReport(reason: AdReportReason): void;
}

export function AdMenu({ choice, sheet, onSheet, onHide, onReport }: Props) {
  const { t } = useTranslation('ads');
  const close = () => onSheet(null);
  return (
    <>
      <ActionSheet
        isOpen={sheet === 'menu'}
        title={t('menu.title')}
        onClose={close}
        actions={[
          { label: t('menu.why'), icon: Info, onPress: () => onSheet('why') },
          { label: t('menu.hide'), icon: EyeOff, onPress: onHide },
          { label: t('menu.report'), icon: Flag, onPress: () => onSheet('report') },
          { label: t('menu.remove'), icon: Sparkles, onPress: offerNoAds },
        ]}
      />
      <Sheet isOpen={sheet === 'why'} title={t('menu.why')} onClose={close}>
        <WhyThisAd {...choice} />
      </Sheet>
      <ActionSheet
        isOpen={sheet === 'report'}
        title={t('report.title')}
        onClose={close}
        actions={AD_REPORT_REASONS.map((reason) => ({
          label: t(`report.${reason}`),
          onPress: () => onReport(reason),
        }))}
      />
    </>
  );
}
