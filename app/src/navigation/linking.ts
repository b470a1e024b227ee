import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['cryptonews://'],
  config: {
    path: 'app',
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Feed: 'feed', Markets: 'markets', Portfolios: 'portfolios', Alerts: 'alerts' },
      },
      Coin: 'coins/:coinId',
      Asset: 'portfolios/:portfolioId/:coinId',
      TradeForm: 'trade',
      AlertForm: 'alert',
      Notifications: 'notifications',
      Paywall: 'pro',
      Article: 'articles/:articleId',
      Search: 'search',
      Bookmarks: 'bookmarks',
      FeedSettings: 'feed-settings',
      Settings: 'settings',
    },
  },
};
