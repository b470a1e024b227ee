import { oldestFirst } from '@crypto-news/core/portfolio/freeLimits';
import { portfolioSchema, tradeSchema } from '@crypto-news/core/portfolio/schemas';
import type { Portfolio, Trade } from '@crypto-news/core/portfolio/schemas';
import { useMemo } from 'react';
import { z } from 'zod';
import { createRecordStore } from '../records';
import { createOwnedValue } from '../storedValue';

export const portfolioRecords = createRecordStore('portfolios', portfolioSchema);
export const tradeRecords = createRecordStore('trades', tradeSchema);
export const chosenPortfolioId = createOwnedValue('chosen-portfolio', z.string().nullable(), null);

export const loadPortfolios = () => Promise.all([portfolioRecords.load(), tradeRecords.load()]);

export function usePortfolioStatus(): 'loading' | 'ready' | 'failed' {
  const statuses = [portfolioRecords.useStatus(), tradeRecords.useStatus()];
  const isChoiceLoading = chosenPortfolioId.useStatus() === 'loading';
  if (statuses.includes('failed')) return 'failed';
  return statuses.includes('loading') || isChoiceLoading ? 'loading' : 'ready';
}

/** Oldest first. */
export function usePortfolios(): Portfolio[] {
  const portfolios = portfolioRecords.useItems();
  return useMemo(() => oldestFirst(portfolios), [portfolios]);
}

export function useChosenPortfolio(): Portfolio | undefined {
  const portfolios = usePortfolios();
  const chosenId = chosenPortfolioId.useValue();
  return portfolios.find(({ id }) => id === chosenId) ?? portfolios[0];
}

export const tradesOf = (trades: readonly Trade[], portfolioId?: string, coinId?: string) =>
  trades.filter(
    (trade) => trade.portfolioId === portfolioId && (!coinId || trade.coinId === coinId),
  );

/** Of one portfolio, or of one coin in it. */
export function useTrades(portfolioId: string | undefined, coinId?: string): Trade[] {
  const trades = tradeRecords.useItems();
  return useMemo(() => tradesOf(trades, portfolioId, coinId), [trades, portfolioId, coinId]);
}
