import { CATEGORY_IDS, type CategoryId } from '@crypto-news/core/api/articles';
import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip, Chips } from '../../components/Chips';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../platform/connectivity';
import { usePreferences } from '../../state/preferences';
import { space } from '../../theme/metrics';
import { FeedList } from './FeedList';
import { useArticlePages } from './useArticlePages';
import { useReaderFilter } from './useReaderFilter';

export function FeedScreen() {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [category, setCategory] = useState<CategoryId | null>(null);
  const followed = usePreferences(({ categoryIds }) => categoryIds);
  const mine = CATEGORY_IDS.filter((id) => followed.includes(id));
  // Whoever follows every category also wants the articles that have none.
  const myFeed = mine.length < CATEGORY_IDS.length ? mine.join() : '';
  const query = { ...useReaderFilter(), category: category ?? myFeed };
  const pages = useArticlePages('/articles', query, { isSaved: true });

  const openSettings = () => navigation.navigate('FeedSettings');
  const action = (
    <IconButton icon={SlidersHorizontal} label={t('settings')} onPress={openSettings} />
  );
  return (
    <Screen title={t('common:tabs.feed')} action={action} isScrollable={false}>
      <View style={styles.chips}>
        <Chips label={t('chooseCategory')} isScrollable>
          {[null, ...new Set([...mine, ...CATEGORY_IDS])].map((id) => (
            <Chip
              key={id ?? 'mine'}
              label={t(id ? `categories.${id}` : 'myFeed')}
              isExclusive
              isSelected={id === category}
              onPress={() => (id === category ? pages.refresh() : setCategory(id))}
            />
          ))}
        </Chips>
      </View>
      {pages.articles.length > 0 && (!isOnline || pages.isBehind) && (
        <Banner
          kind="warning"
          icon={WifiOff}
          message={t(isOnline ? 'behind' : 'offline')}
          action={isOnline ? { label: t('common:retry'), onPress: pages.refresh } : undefined}
          style={styles.banner}
        />
      )}
      <FeedList
        key={pages.listId}
        pages={pages}
        category={category}
        onOpenSettings={openSettings}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: space.sm, paddingBottom: space.xs },
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
});
