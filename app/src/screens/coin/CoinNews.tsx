export const CoinNews = (_: { coinId: string }) => null;
