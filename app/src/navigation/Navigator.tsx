import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AlertFormScreen } from '../screens/alerts/AlertFormScreen';
import { ArticleScreen } from '../screens/article/ArticleScreen';
import { BookmarksScreen } from '../screens/bookmarks/BookmarksScreen';
import { CoinScreen } from '../screens/coin/CoinScreen';
import { FeedSettingsScreen } from '../screens/feed/FeedSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { AssetScreen } from '../screens/portfolio/AssetScreen';
import { TradeFormScreen } from '../screens/portfolio/TradeFormScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import { linking } from './linking';
import { navigationRef, type StackParams } from './routes';
import { Scene } from './Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

/**
 * Under a card, a browser takes the screen out of the layout. Its list's rows then measure 0, and
 * every one of them is drawn. Under a transparent modal it stays laid out, and `Scene` hides it.
 */
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function Navigator() {
  const { t } = useTranslation();
  const { colors, isDark, isRtl } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, presentation }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Coin" component={CoinScreen} />
        <Stack.Screen name="Asset" component={AssetScreen} />
        <Stack.Screen name="TradeForm" component={TradeFormScreen} />
        <Stack.Screen name="AlertForm" component={AlertFormScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="FeedSettings" component={FeedSettingsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
