import type { Language } from '@crypto-news/core/api/common';
import { DISPLAY_COINS } from '@crypto-news/core/money/currencies';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/language';
import { useMarket } from '../state/market/store';
import { usePreferences } from '../state/preferences';
import { OptionPicker } from './OptionPicker';

const names = new Map<string, string>();

/** Hermes has no `Intl.DisplayNames`, so the name is taken from "1 euro". That is slow there. */
function currencyName(currency: string, language: Language): string {
  const key = `${language}/${currency}`;
  const name =
    names.get(key) ??
    new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .replace(/[1١\u200e\u200f]/g, '')
      .trim()
      .replace(/^./, (letter) => letter.toUpperCase());
  names.set(key, name);
  return name;
}

interface Props {
  isOpen: boolean;
  title?: string;
  value: string;
  /** Offers BTC and ETH too. */
  hasCoins?: boolean;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

/** Offers the currencies that the server has a rate for, the likeliest first. */
export function CurrencyPicker({ title, hasCoins, ...picker }: Props) {
  const { t } = useTranslation('portfolio');
  const language = useLanguage();
  const fiat = usePreferences((preferences) => preferences.fiat);
  const rates = useMarket((market) => market.rates?.rates);

  const rated = Object.keys(rates ?? {}).filter((code) => !(code in DISPLAY_COINS));
  const coins = hasCoins ? Object.keys(DISPLAY_COINS) : [];
  const common = ['EUR', 'GBP'].filter((code) => rated.includes(code));
  const codes = new Set([fiat, 'USD', ...common, ...coins, ...rated.sort(), picker.value]);
  const options = [...codes].map((code) => ({
    value: code,
    label: code,
    // Worked out when a row is drawn, and not while the sheet is closed.
    get caption() {
      const coinId = DISPLAY_COINS[code];
      return coinId ? useMarket.getState().coins.get(coinId)?.name : currencyName(code, language);
    },
  }));
  return <OptionPicker {...picker} title={title ?? t('currency')} options={options} />;
}
