import type { Portfolio } from '@crypto-news/core/portfolio/schemas';
import { isoTime } from '@crypto-news/core/time';
import { clock } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { usePreferences } from '../preferences';
import { chosenPortfolioId, portfolioRecords } from './records';
import { deleteTrades } from './tradeEdits';

/** Gives the new portfolio's id, or null if saving failed. */
export async function createPortfolio(name: string): Promise<string | null> {
  const id = newId();
  const isSaved = await portfolioRecords.edit((portfolios) => {
    // The oldest is the free one, so a clock set back must not put the new one first.
    const times = portfolios.map(({ createdAt }) => Date.parse(createdAt) + 1);
    const createdAt = isoTime(Math.max(clock.now(), ...times));
    return { save: [{ id, name, createdAt, displayCurrency: usePreferences.getState().fiat }] };
  });
  if (!isSaved) return null;
  await chosenPortfolioId.set(id);
  return id;
}

export const changePortfolio = (
  id: string,
  fields: Partial<Pick<Portfolio, 'name' | 'displayCurrency'>>,
): Promise<boolean> =>
  portfolioRecords.edit((portfolios) => ({
    save: portfolios.filter((other) => other.id === id).map((old) => ({ ...old, ...fields })),
  }));

/** The trades go first, so that a failure halfway leaves none behind unseen. */
export const deletePortfolio = async (id: string): Promise<boolean> =>
  (await deleteTrades(id)) && portfolioRecords.remove(id);
