import { moneyFormat, type MoneyFormat } from '@crypto-news/core/money/format';
import { useLanguage } from './language';

export const useMoneyFormat = (): MoneyFormat => moneyFormat(useLanguage());
