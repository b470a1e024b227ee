import { DISPLAY_COINS } from '../money/currencies';
import { Decimal, divide, settle, type DecimalValue } from '../money/decimal';
import { percentOf, sumOfKnown, worth, type Known } from './figures';
import { totalsAt, type Ledger } from './ledger';
import { periodReturn, PERIODS, type Holding, type Period, type PeriodReturn } from './periods';
import type { Series } from './rates';
import type { LedgerTrade } from './schemas';

/** Prices and closes are in USD. */
export interface Market {
  now: number;
  priceOf(coinId: string): DecimalValue | null | undefined;
  closesOf(coinId: string): Series | undefined;
}

interface Figures {
  value: Known;
  cost: Known;
  realized: Known;
  unrealized: Known;
  /** Realized plus unrealized. */
  profit: Known;
  /** Over the sum of all buys. */
  profitPct: Known;
}

export interface AssetValuation extends Figures {
  coinId: string;
  quantity: Known;
  price: Known;
  averageCost: Known;
  /** Why some of the figures are unknown. */
  gap?: 'oversold' | 'no-price' | 'no-rate';
  oversoldBy?: LedgerTrade;
}

export interface Valuation extends Figures {
  /** Whether a total leaves out an asset. */
  partial: boolean;
  /** The display currency has no rate or price now. */
  lacksCurrency: boolean;
  assets: AssetValuation[];
  periods: Record<Period, PeriodReturn>;
}

type ToDisplay = (figure: Known) => Known;

/** A price of 0 is a provider's way to say that it has none. */
function usdPrice(market: Market, coinId: string): Known {
  const price = new Decimal(market.priceOf(coinId) ?? 0);
  return price.isGreaterThan(0) ? price : null;
}

function displayIn(currency: string, market: Market): ToDisplay {
  const coinId = DISPLAY_COINS[currency];
  if (!coinId) return (figure) => figure;
  const price = usdPrice(market, coinId);
  return (figure) => (figure?.isZero() ? figure : figure && price && divide(figure, price));
}

/** In the ledger's fiat currency. */
function valueAsset({ position, totals, value }: Holding, price: Known, fromUsd: Known) {
  const { coinId, oversoldBy, hasQuotients } = position;
  const { quantity, buys, sells, unconverted } = totals;
  const replayedCost = hasQuotients ? settle(position.cost) : position.cost;
  const cost = oversoldBy || unconverted > 0 ? null : replayedCost;
  const profit = cost && value && value.plus(sells).minus(buys);
  const asset: AssetValuation = {
    coinId,
    quantity: oversoldBy ? null : quantity,
    price: price && fromUsd && price.times(fromUsd),
    averageCost: cost && !quantity.isZero() ? settle(divide(cost, quantity)) : null,
    value,
    cost,
    // Whatever was bought and is no longer in the cost has been sold.
    realized: cost && sells.minus(buys).plus(cost),
    unrealized: cost && value && value.minus(cost),
    profit,
    profitPct: percentOf(profit, buys),
  };
  if (oversoldBy) return { ...asset, gap: 'oversold' as const, oversoldBy };
  if (!profit) asset.gap = !value && !price ? 'no-price' : 'no-rate';
  return asset;
}

const displayed = <T extends Figures>(figures: T, toDisplay: ToDisplay): T => ({
  ...figures,
  value: toDisplay(figures.value),
  cost: toDisplay(figures.cost),
  realized: toDisplay(figures.realized),
  unrealized: toDisplay(figures.unrealized),
  profit: toDisplay(figures.profit),
});

/** Values a replayed ledger. The work grows with the number of coins, not of trades. */
export function valueLedger({ currency, converter, positions }: Ledger, market: Market): Valuation {
  const { fromUsdNow } = converter;
  const holdings = positions.map((position) => {
    const totals = totalsAt(position, Infinity);
    const price = usdPrice(market, position.coinId);
    const value = position.oversoldBy ? null : worth(totals.quantity, price, fromUsdNow);
    return { position, totals, price, value };
  });
  const assets = holdings.map((holding) => valueAsset(holding, holding.price, fromUsdNow));

  const total = (name: keyof Figures) => sumOfKnown(assets.map((asset) => asset[name]));
  const partial = assets.some((asset) => asset.gap);
  const profit = total('profit');
  const allBuys = sumOfKnown(holdings.map(({ totals }) => totals.buys));
  const figures: Figures = {
    value: total('value'),
    cost: total('cost'),
    realized: total('realized'),
    unrealized: total('unrealized'),
    profit,
    profitPct: partial ? null : percentOf(profit, allBuys),
  };

  const toDisplay = displayIn(currency, market);
  const periods = PERIODS.map((period) => {
    const result = periodReturn(period, holdings, converter, market);
    return [period, { ...result, gain: toDisplay(result.gain) }];
  });
  const shown = displayed(figures, toDisplay);
  return {
    ...shown,
    partial: partial || !shown.value || !shown.profit,
    lacksCurrency: !toDisplay(fromUsdNow),
    assets: assets.map((asset) => ({
      ...displayed(asset, toDisplay),
      price: toDisplay(asset.price),
      averageCost: toDisplay(asset.averageCost),
    })),
    periods: Object.fromEntries(periods) as Valuation['periods'],
  };
}
