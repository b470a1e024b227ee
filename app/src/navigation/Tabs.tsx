import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MarketsScreen } from '../screens/markets/MarketsScreen';
import { PortfoliosScreen } from '../screens/portfolio/PortfoliosScreen';
import type { TabParams } from './routes';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Markets" component={MarketsScreen} />
      <Tab.Screen name="Portfolios" component={PortfoliosScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
    </Tab.Navigator>
  );
}
