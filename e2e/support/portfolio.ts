import { expect, type Page } from '@playwright/test';

interface TypedTrade {
  side?: 'Buy' | 'Sell';
  /** The coin's name. */
  coin?: string;
  quantity?: string;
  price?: string;
  currency?: string;
  /** Local time, as `2025-06-01T12:00`. */
  time?: string;
}

/** What a user does and reads on the portfolio screens, in English. */
export function portfolioScreens(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const sheet = page.getByRole('dialog');

  async function pick(opener: RegExp, role: 'button' | 'radio', name: string) {
    await button(opener).click();
    await sheet.getByRole('searchbox').fill(name);
    await sheet
      .getByRole(role, { name: new RegExp(`^${name} `) })
      .first()
      .click();
    await expect(sheet).toBeHidden();
  }

  async function fillTrade({ side, coin, quantity, price, currency, time }: TypedTrade) {
    if (side) await page.getByRole('radio', { name: side }).click();
    if (coin) await pick(/^Coin: /, 'button', coin);
    if (quantity) await field('Quantity').fill(quantity);
    if (price) await field('Price per coin').fill(price);
    if (currency) await pick(/^Currency: /, 'radio', currency);
    if (time) await page.getByLabel('Date and time').fill(time);
  }

  async function submitTrade(trade: TypedTrade) {
    await button('Add trade').click();
    await fillTrade(trade);
    await button('Save trade').click();
  }

  return {
    button,
    field,
    fillTrade,
    submitTrade,
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    figure: (name: string) => page.getByRole('group', { name, exact: true }),
    asset: (ticker: string) => button(new RegExp(`^${ticker} `)),
    showIn: (currency: string) => pick(/^Display currency: /, 'radio', currency),
    choosePeriod: (name: string) => page.getByRole('radio', { name, exact: true }).click(),
    async addTrade(trade: TypedTrade) {
      await submitTrade(trade);
      await expect(button('Save trade')).toBeHidden();
    },
  };
}
