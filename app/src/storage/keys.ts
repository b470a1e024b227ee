/** Every key that the app stores under. docs/storage.md describes the values. */

/** A new format takes a new number and copies from the old, which older apps then leave alone. */
const FORMAT_VERSION = 1;
const ROOT = `v${FORMAT_VERSION}`;

/** Whose data it is: the signed-out user of this phone, or an account. */
export type Owner = 'device' | `account-${string}`;

/** Records that sync, each split across keys by `recordFile.ts`. */
export type Collection =
  | 'preferences' // one record: languages, categories, currency, theme, switches
  | 'pins' // pinned coins, with their order
  | 'alerts' // with the edits that the server has yet to get
  | 'portfolios'
  | 'trades'
  | 'bookmarks'
  | 'blocked-commenters';

/** Personal values that stay on this phone. */
export type OwnedName =
  | 'entitlement' // the last one that the server gave
  | 'notification-log' // the latest notifications, and which were shown and read
  | 'chosen-portfolio' // the one that the Portfolios tab shows
  | 'sync-cursor' // how far this phone has read the account's changes
  | `draft/${string}` // what was typed in a form and not yet saved, by form
  | `offline-article/${string}`; // an article's text, by article id

/** Values of the phone itself, whoever is signed in. */
export type DeviceName =
  | 'owner' // whose data is shown
  | 'settings' // whether onboarding is done and the portfolio lock is on
  | 'ad-history' // what was shown when, for frequency caps and hidden ads
  | 'ad-events' // ad events that the server has yet to get
  | `kept-rates/${string}`; // the daily rates that trades need, by currency

/** Copies of what the server can give again. They are bounded, and go first when space runs out. */
export type CacheName =
  | 'market' // the coin list, global figures and today's rates
  | 'closes' // past prices, by coin
  | 'charts' // by source, coin and range
  | 'exchanges' // by source and coin
  | 'feed' // the first articles of each feed
  | 'ad-catalog';

/** Kept in the keychain, which allows only letters, digits, `.`, `-` and `_` in a key. */
export type SecretKey = 'secret.device-token' | 'secret.account-token' | 'secret.pin-hash';

export const CACHES_PREFIX = `${ROOT}/cache/`;

export const ownedKey = (owner: Owner, name: Collection | OwnedName): string =>
  `${ROOT}/owner/${owner}/${name}`;

export const deviceKey = (name: DeviceName): string => `${ROOT}/device/${name}`;

/** Holds the cache's index. Its entries are beneath it. */
export const cacheKey = (name: CacheName): string => `${CACHES_PREFIX}${name}`;

/** Where a value that cannot be read is kept: under its own key, so that it stays its owner's. */
export const setAsideKey = (key: string, id: string): string => `${key}#set-aside-${id}`;
