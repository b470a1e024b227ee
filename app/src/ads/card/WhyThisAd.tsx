import type { AdChoice } from '@crypto-news/core/ads/choose';
import { categoryIdSchema } from '@crypto-news/core/api/articles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { space } from '../../theme/metrics';

export function WhyThisAd({ ad, reasons }: AdChoice) {
  const { t } = useTranslation(['ads', 'feed']);
  const { language, campaignsInDraw, viewsToday, dailyCap, viewsInAll, totalCap } = reasons;
  const category = categoryIdSchema.safeParse(reasons.categoryId).data;
  const sections = {
    picked: [
      t('why.sponsor', { sponsor: ad.sponsor }),
      t('why.language', { language: LANGUAGE_NAMES[language] }),
      category && t('why.category', { category: t(`feed:categories.${category}`) }),
      campaignsInDraw > 1 ? t('why.draw', { number: campaignsInDraw }) : t('why.first'),
      t('why.never'),
    ],
    caps: [
      dailyCap !== null && t('why.dailyCap', { views: viewsToday, cap: dailyCap }),
      totalCap !== null && t('why.totalCap', { views: viewsInAll, cap: totalCap }),
      dailyCap === null && totalCap === null && t('why.noCap'),
    ],
    sent: [t('why.sentForList'), t('why.sentForCard'), t('why.kept')],
  };
  return (['picked', 'caps', 'sent'] as const).map((name) => (
    <View key={name} style={styles.section}>
      <Text role="heading" aria-level={3} variant="overline">
        {t(`why.${name}`)}
      </Text>
      {sections[name].map((line) => line && <Text key={line}>{line}</Text>)}
    </View>
  ));
}

const styles = StyleSheet.create({ section: { gap: space.xs, marginBottom: space.xs } });
