# A provider that lists every coin in one reply, with nested quotes and ids such as btc-bitcoin,
# and today's rates from a second one. Set MARKET_URL, MARKET_RATES_URL and MARKET_RATES_KEY.
name: Single-list provider # The app shows this: put your provider's name.
key: { header: authorization }
limits: { perMinute: 60, perMonth: 20000, historyDays: 365 }

ratesProvider:
  key: { query: app_id }
  everyMinutes: 60

calls:
  coins:
    url: /tickers?quotes=USD
    map: |
      {
        "id": $substringAfter(id, "-"),
        "providerId": id,
        "symbol": symbol,
        "name": name,
        "rank": rank,
        "price": quotes.USD.price,
        "change1h": quotes.USD.percent_change_1h,
        "change24h": quotes.USD.percent_change_24h,
        "change7d": quotes.USD.percent_change_7d,
        "marketCap": quotes.USD.market_cap,
        "volume24h": quotes.USD.volume_24h,
        "supply": circulating_supply,
        "asOf": last_updated
      }
  global:
    url: /global
    map: |
      {
        "totalMarketCap": market_cap_usd,
        "btcDominance": bitcoin_dominance_percentage,
        "updatedAt": last_updated
      }

  # Only daily candles: no 1D chart, and hourly closes come from the server's own polls.
  closes:
    url: &daily /coins/{id}/ohlcv/historical?quote=usd&start={from}&end={to}
    map: '{ "time": time_close, "price": close }'
  candles:
    ranges: { 7d: *daily, 1m: *daily, 1y: *daily }
    stampedBy: open
    map: '{ "time": time_open, "open": open, "high": high, "low": low, "close": close }'
  exchanges:
    url: /coins/{id}/markets?quotes=USD
    map: |
      outlier = false and category = "Spot" and quotes.USD.price > 0 ? {
        "exchange": exchange_name,
        "pair": pair,
        "baseId": base_currency_id,
        "price": quotes.USD.price,
        "volume24h": quotes.USD.volume_24h
      }

  # With no rateHistory, a trade converts only if the server has seen its date's rate.
  rates:
    url: /latest.json
    map: '{ "date": timestamp, "base": base, "rates": rates }'

# The provider's id, and ours where dropping the ticker does not give it.
aliases:
  aave-new: aave
  amp-amp: amp-token
  avax-avalanche: avalanche-2
  bnb-binance-coin: binancecoin
  bsv-bitcoin-sv: bitcoin-cash-sv
  cake-pancakeswap: pancakeswap-token
  cel-celsius: celsius-degree-token
  comp-compoundd: compound-governance-token
  cro-cryptocom-chain: crypto-com-chain
  ctc-creditcoin: creditcoin-2
  egld-elrond: elrond-erd-2
  enj-enjin-coin: enjincoin
  hot-holo: holotoken
  iost-iost: iostoken
  kcs-kucoin-token: kucoin-shares
  klay-klaytn: klay-token
  luna-terra: terra-luna
  matic-polygon: matic-network
  near-near-protocol: near
  omg-omg-network: omisego
  qnt-quant: quant-network
  snx-synthetix-network-token: havven
  stx-stacks: blockstack
  tusd-trueusd: true-usd
  win-winklink: wink
  xdc-xdc: xdce-crowd-sale
  xrp-xrp: ripple
  yfi-yearnfinance: yearn-finance
  zen-horizen: zencash
