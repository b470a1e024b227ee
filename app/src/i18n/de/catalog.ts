import account from './account.json';
import ads from './ads.json';
import alerts from './alerts.json';
import article from './article.json';
import coin from './coin.json';
import comments from './comments.json';
import common from './common.json';
import feed from './feed.json';
import lock from './lock.json';
import markets from './markets.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import portfolio from './portfolio.json';
import search from './search.json';
import settings from './settings.json';

export const de = {
  account,
  ads,
  alerts,
  article,
  coin,
  comments,
  common,
  feed,
  lock,
  markets,
  notifications,
  onboarding,
  paywall,
  portfolio,
  search,
  settings,
};
