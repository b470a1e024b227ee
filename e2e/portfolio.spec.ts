import { DAY, isoTime } from '@crypto-news/core/time';
import { expect } from '@playwright/test';
import { portfolioScreens } from './support/portfolio';
import { test } from './support/withProvider';

test.use({ timezoneId: 'UTC' });

const daysAgo = (days: number) => `${isoTime(Date.now() - days * DAY).slice(0, 10)}T12:00`;

test.beforeEach(({ page }) => page.goto('/app/portfolios'));

test('acceptance check 7: buying 2 BTC and selling 1 leaves 1 and realizes +10,000', async ({
  page,
}) => {
  const { addTrade, asset, figure, text } = portfolioScreens(page);
  await expect(text('Your trades are kept only on this phone.')).toBeVisible();
  await addTrade({ coin: 'Bitcoin', quantity: '2', price: '30,000' });
  await addTrade({ side: 'Sell', coin: 'Bitcoin', quantity: '1', price: '40,000' });
  await expect(figure('Total P/L')).toContainText('+$30,000.00(+50.00%)');

  await page.reload();
  await asset('BTC').click();
  await expect(figure('Quantity')).toHaveText('Quantity1 BTC');
  await expect(figure('Realized')).toContainText('+$10,000.00');
  await expect(figure('Unrealized')).toContainText('+$20,000.00');
});

test('acceptance check 8: selling 2 of 1 is refused, and nothing is saved', async ({ page }) => {
  const { addTrade, submitTrade, asset, button, field, figure, text } = portfolioScreens(page);
  await addTrade({ coin: 'Bitcoin', quantity: '1', price: '30000' });
  await submitTrade({ side: 'Sell', coin: 'Bitcoin', quantity: '2', price: '40000' });
  await expect(page.getByRole('alert')).toHaveText('Not enough balance');
  await expect(field('Quantity')).toHaveValue('2');
  await expect(button(/^Sell all: 1\sBTC$/)).toBeVisible();

  await page.goto('/app/portfolios');
  await asset('BTC').click();
  await expect(figure('Quantity')).toHaveText('Quantity1 BTC');
  await expect(text('Trades (1)')).toBeVisible();
});

test('acceptance check 9: the total in EUR is the USD total × the rate', async ({ page }) => {
  const { addTrade, figure, showIn } = portfolioScreens(page);
  await addTrade({ coin: 'Bitcoin', quantity: '0.123457', price: '30000' });
  await expect(figure('Total value')).toHaveText('$6,172.85');
  await showIn('EUR');
  // 6,172.85 × 0.9 = 5,555.565, which floats round down.
  await expect(figure('Total value')).toHaveText('€5,555.57');
});

test('the total follows the market, and an unlisted coin can be pointed at another', async ({
  page,
  provider,
}) => {
  const { addTrade, asset, button, figure, text } = portfolioScreens(page);
  await addTrade({ coin: 'Bitcoin', quantity: '1', price: '30000' });
  await addTrade({ coin: 'Solana', quantity: '10', price: '50' });
  provider.setPrice('bitcoin', 20_000);
  await expect(figure('Total value')).toHaveText('$21,000.00', { timeout: 30_000 });

  // The server keeps a missing coin's last price for a long while, so the list is cut here.
  await page.route('**/coins', async (route) => {
    const list = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...list, coins: list.coins.filter(({ id }) => id !== 'solana') },
    });
  });
  await page.reload();
  await expect(text('Value and profit leave out solana: no price.')).toBeVisible();
  await expect(figure('Total value')).toHaveText('$20,000.00');
  await asset('solana').click();
  await button('Point at another coin').click();
  await button(/^Ethereum ETH /).click();
  await button('Move').click();
  await expect(figure('Value')).toHaveText('$25,000.00');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('on an empty server, a three-year ledger in euros shows every period in EUR, USD and BTC, its history fetched as needed', async ({
  page,
  provider,
}) => {
  const { addTrade, choosePeriod, figure, showIn } = portfolioScreens(page);
  // A dollar was €0.80 until 600 days ago and €0.90 since. BTC closed at $40,000 and is $50,000.
  provider.setPastRates('EUR', (date) => (date < daysAgo(600) ? 0.8 : 0.9));
  const euros = { coin: 'Bitcoin', currency: 'EUR' };
  await addTrade({ ...euros, quantity: '2', price: '16000', time: daysAgo(1095) });
  await addTrade({ ...euros, side: 'Sell', quantity: '1', price: '27000', time: daysAgo(200) });
  await addTrade({ ...euros, quantity: '0.5', price: '40500', time: daysAgo(15) });

  const gains = {
    EUR: ['+€13,500.00', '+€13,500.00', '+€11,250.00', '+€2,250.00', '+€42,250.00'],
    USD: ['+$15,000.00', '+$15,000.00', '+$12,500.00', '+$2,500.00', '+$42,500.00'],
    BTC: ['+0.30000000', '+0.30000000', '+0.25000000', '+0.05000000', '+0.85000000'],
  };
  const returns = ['+25.00%', '+25.00%', '+31.25%', '+3.13%', '—'];
  for (const [currency, expected] of Object.entries(gains)) {
    await showIn(currency);
    for (const [index, period] of ['24h', '7D', '30D', '1Y', 'All'].entries()) {
      await choosePeriod(period);
      await expect(figure('Gain')).toContainText(expected[index], { timeout: 30_000 });
      await expect(figure('Return')).toContainText(returns[index]);
    }
  }
  await expect(figure('On amount invested')).toContainText('+68.00%');
});

test('offline, the figures come from the phone, and a trade can still be added', async ({
  page,
}) => {
  const { addTrade, choosePeriod, figure, text } = portfolioScreens(page);
  await addTrade({
    coin: 'Bitcoin',
    quantity: '1',
    price: '27000',
    currency: 'EUR',
    time: daysAgo(90),
  });
  await choosePeriod('30D');
  await expect(figure('Gain')).toContainText('+$10,000.00');
  await expect(figure('Cost')).toContainText('$30,000.00');

  // A phone has the app itself installed, so only that still loads.
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.reload();
  await expect(text(/^Offline · prices as of/)).toBeVisible();
  await choosePeriod('30D');
  await expect(figure('Gain')).toContainText('+$10,000.00');
  await expect(figure('Cost')).toContainText('$30,000.00');
  await addTrade({ coin: 'Ethereum', quantity: '2', price: '2000' });
  await expect(figure('Total value')).toHaveText('$55,000.00');
});

test('the form shows how it read the amounts, offers the price of the date, and keeps a draft', async ({
  page,
}) => {
  const { button, field, figure, fillTrade, text } = portfolioScreens(page);
  await button('Add trade').click();
  await fillTrade({ coin: 'Bitcoin', quantity: '1,250', price: '4000', time: daysAgo(400) });
  await expect(text('Read as 1,250 BTC')).toBeVisible();
  await button(/^I meant 1\.25\sBTC$/).click();
  await expect(text(/ten times or more off the market price on that date, \$40,000/)).toBeVisible();
  await button('Use market price: $40,000').click();
  await expect(figure('Total')).toContainText('$50,000.00');

  await fillTrade({ price: '€5', time: daysAgo(-2) });
  await button('Save trade').click();
  await expect(page.getByRole('alert')).toHaveText([/in the future/, /another currency/]);

  await page.reload();
  await expect(field('Price per coin')).toHaveValue('€5');
  await button('Start over').click();
  await expect(field('Quantity')).toHaveValue('');
});

test('sample prices neither fill in a price nor warn of one', async ({ page }) => {
  const { button, figure, fillTrade, text } = portfolioScreens(page);
  await page.route('**/coins', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), isSample: true } });
  });
  await page.reload();
  await button('Add trade').click();
  await fillTrade({ coin: 'Bitcoin', quantity: '1', price: '3' });
  await expect(figure('Total')).toContainText('$3.00');
  await expect(text(/market price/)).toHaveCount(0);
  await button('Save trade').click();
  await expect(text('Sample prices')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('trades are edited and deleted after a question, and a portfolio renamed and deleted', async ({
  page,
}) => {
  const { addTrade, asset, button, field, figure, fillTrade, text } = portfolioScreens(page);
  async function deleteTrade(trade: RegExp) {
    await button(trade).click();
    await button('Delete trade').click();
    await button('Delete').click();
  }
  await addTrade({ coin: 'Bitcoin', quantity: '2', price: '30000' });
  await asset('BTC').click();
  await addTrade({ side: 'Sell', quantity: '1', price: '40000' });
  await button(/^Bought 2/).click();
  await fillTrade({ price: '35000' });
  await button('Save trade').click();
  await expect(figure('Realized')).toContainText('+$5,000.00');

  await deleteTrade(/^Options: Bought/);
  await expect(text(/^Not enough balance/)).toBeVisible();
  await deleteTrade(/^Options: Sold/);
  await expect(figure('Quantity')).toHaveText('Quantity2 BTC');

  await button('Back').click();
  await button('Portfolio options').click();
  await button('Rename').click();
  await field('Name').fill('<b>Cold</b>');
  await button('Save').click();
  await expect(button('Portfolio: <b>Cold</b>')).toBeVisible();
  await button('Portfolio options').click();
  await button('Delete portfolio').click();
  await button('Delete').click();
  await expect(text('No trades yet')).toBeVisible();
});

test('past the free limits the Paywall opens, and after a lapse the rest is read-only', async ({
  page,
}) => {
  test.slow();
  const { addTrade, submitTrade, asset, button, field, figure, text } = portfolioScreens(page);
  async function restartOn(plan: string) {
    await page.route('**/entitlement', (route) =>
      route.fulfill({ json: { plan, expiresAt: null } }),
    );
    await Promise.all([page.waitForResponse('**/entitlement'), page.goto('/app/portfolios')]);
  }
  const one = { quantity: '1', price: '1' };
  for (const coin of [
    'Bitcoin',
    'Ethereum',
    'Tether',
    'BNB',
    'Solana',
    'XRP',
    'Dogecoin',
    'Cardano',
    'TRON',
    'Chainlink',
  ]) {
    await addTrade({ coin, ...one });
  }
  await button('New portfolio').click();
  await expect(page).toHaveURL(/\/pro/);
  await page.goBack();
  await submitTrade({ coin: 'Litecoin', quantity: '7', price: '1' });
  await expect(page).toHaveURL(/\/pro/);
  await page.goBack();
  await expect(field('Quantity')).toHaveValue('7');

  await restartOn('pro');
  await addTrade({});
  await expect(figure('Cost')).toContainText('$17.00');
  await button('New portfolio').click();
  await field('Name').fill('Second');
  await button('Save').click();
  await addTrade({ coin: 'Bitcoin', ...one });

  await restartOn('free');
  await expect(text(/only your oldest portfolio can be changed/)).toBeVisible();
  await expect(figure('Total value')).toHaveText('$50,000.00');
  await button('Add trade').click();
  await expect(page).toHaveURL(/\/pro/);
  await page.goBack();
  await button('Portfolio: Second').click();
  await page.getByRole('radio', { name: 'My portfolio' }).click();
  await expect(figure('Cost')).toContainText('$17.00');
  await expect(asset('LTC')).toContainText('Read-only');
  await addTrade({ side: 'Sell', coin: 'Litecoin', quantity: '7', price: '2' });
  await expect(figure('Realized')).toContainText('+$7.00');
  await expect(text('Read-only')).toHaveCount(0);
});
