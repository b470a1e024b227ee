import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Feed: undefined;
  Markets: undefined;
  Portfolios: undefined;
  Alerts: undefined;
};

/** Forms are screens of the stack, so that the Paywall can open over a kept draft. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Coin: { coinId: string };
  Asset: { portfolioId: string; coinId: string };
  TradeForm: { portfolioId?: string; coinId?: string; tradeId?: string } | undefined;
  AlertForm: { alertId?: string; coinId?: string } | undefined;
  Notifications: undefined;
  Paywall: { reason?: string } | undefined;
  Article: { articleId: string };
  Search: undefined;
  Bookmarks: undefined;
  FeedSettings: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** For code outside any screen, such as a notification's handler. */
export const navigationRef = createNavigationContainerRef<StackParams>();
