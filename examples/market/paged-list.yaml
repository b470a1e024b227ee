# A provider that lists its coins in pages of flat rows, under the same ids as ours, with
# reference rates from a second one. Set MARKET_URL, MARKET_KEY and MARKET_RATES_URL.
name: Paged-list provider # The app shows this: put your provider's name.
key: { header: x-cg-demo-api-key }
limits: { perMinute: 30, perMonth: 10000, historyDays: 365 }
errors:
  - { when: 'status.error_code = 429', means: rate-limit }

ratesProvider:
  everyMinutes: 60

calls:
  coins:
    url: /coins/markets?vs_currency=usd&order=market_cap_desc&price_change_percentage=1h,24h,7d&per_page={pageSize}&page={page}
    paging: { pageSize: 250, pages: 4 }
    map: &coin |
      {
        "id": id,
        "symbol": symbol,
        "name": name,
        "rank": market_cap_rank,
        "price": current_price,
        "change1h": price_change_percentage_1h_in_currency,
        "change24h": price_change_percentage_24h_in_currency,
        "change7d": price_change_percentage_7d_in_currency,
        "marketCap": market_cap,
        "volume24h": total_volume,
        "supply": circulating_supply,
        "asOf": last_updated
      }
  coinsById:
    url: /coins/markets?vs_currency=usd&price_change_percentage=1h,24h,7d&per_page=250&ids={ids}
    atMost: 200
    map: *coin
  global:
    url: /global
    map: |
      data.{
        "totalMarketCap": total_market_cap.usd,
        "btcDominance": market_cap_percentage.btc,
        "updatedAt": updated_at
      }

  # Rows of [time, price] need no map. A daily point at 00:00 is the close of the day before.
  closes:
    url: /coins/{id}/market_chart?vs_currency=usd&interval=daily&days={days}
    rows: prices
  hourlyCloses: &points
    url: /coins/{id}/market_chart?vs_currency=usd&days={days}
    rows: prices
  points: *points
  candles:
    ranges:
      1d: /coins/{id}/ohlc?vs_currency=usd&days=1
      7d: /coins/{id}/ohlc?vs_currency=usd&days=7
      1m: /coins/{id}/ohlc?vs_currency=usd&days=30
      1y: /coins/{id}/ohlc?vs_currency=usd&days=365
    stampedBy: close
    map: '{ "time": $[0], "open": $[1], "high": $[2], "low": $[3], "close": $[4] }'
  exchanges:
    url: /coins/{id}/tickers?order=volume_desc
    rows: tickers
    map: |
      $not(is_anomaly = true or is_stale = true) ? {
        "exchange": market.name,
        "pair": base & "/" & target,
        "baseId": coin_id,
        "price": converted_last.usd,
        "volume24h": converted_volume.usd
      }

  # Already { date, base, rates }.
  rates:
    url: /v1/latest?base=USD
  rateHistory:
    url: /v2/rates?base=USD&quotes={currency}&from={from}
    map: |
      base = "USD" and quote = $currency ? { "date": date, "rate": rate } :
      base = $currency and quote = "USD" ? { "date": date, "rate": 1 / rate }
