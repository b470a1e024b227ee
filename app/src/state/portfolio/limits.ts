import { FREE_LIMITS } from '@crypto-news/core/limits';
import { coinsPastLimit, isPastPortfolioLimit } from '@crypto-news/core/portfolio/freeLimits';
import { useMemo } from 'react';
import { refreshEntitlement, useEntitlement } from '../entitlement';
import { portfolioRecords, usePortfolios, useTrades } from './records';

/** Waits for the entitlement, so that a subscriber never meets the Paywall while it loads. */
export async function isOnFreePlan(): Promise<boolean> {
  if (useEntitlement.getState().status === 'loading') await refreshEntitlement();
  return useEntitlement.getState().status !== 'pro';
}

export const mayAddPortfolio = async (): Promise<boolean> =>
  portfolioRecords.getItems().length < FREE_LIMITS.portfolios || !(await isOnFreePlan());

/** What is past the free limits, as after PRO has lapsed. */
export function useReadOnly(portfolioId: string) {
  const isFree = useEntitlement(({ status }) => status === 'free');
  const portfolios = usePortfolios();
  const trades = useTrades(portfolioId);
  const coinIds = useMemo(() => (isFree ? coinsPastLimit(trades) : []), [isFree, trades]);
  return { isPortfolio: isFree && isPastPortfolioLimit(portfolios, portfolioId), coinIds };
}
