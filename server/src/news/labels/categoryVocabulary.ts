/** Phrases, between commas or lines, that put an article in a category. A line a language. */
export const CATEGORY_PHRASES = {
  markets: `price, prices, market, markets, rally, crash, etf, etfs, inflows, outflows, traders, trading, bullish, bearish, futures, liquidations
    цена, курс, рынок, рынка, торги, трейдер, ралли, обвал, фьючерс
    kurs, kurse, preis, markt, rallye, prognose, anleger
    precio, precios, mercado, mercados, alcista, bajista, cotización
    سعر, أسعار, سوق, أسواق, تداول`,
  defi: `defi, dex, staking, lending, yield, liquidity pool, tvl, decentralized finance
    стейкинг, децентрализованные финансы
    dezentrale finanzen
    finanzas descentralizadas
    التمويل اللامركزي`,
  nft: `nft, nfts, opensea, metaverse, collectibles, ordinals
    нфт, метавселенная
    metaversum
    metaverso, coleccionables
    ميتافيرس, الرموز غير القابلة للاستبدال`,
  regulation: `sec, cftc, mica, regulation, regulations, regulator, regulators, regulatory, law, lawsuit, court, senate, congress, ban, tax, license, sanctions
    закон, законопроект, регулятор, регулирование, суд, запрет, налог, санкции, госдума
    regulierung, gesetz, bafin, gericht, verbot, steuer, steuern, klage
    regulación, regulador, ley, tribunal, prohibición, impuesto, impuestos
    تنظيم, قانون, محكمة, حظر, ضريبة, ترخيص`,
  security: `hack, hacked, hacker, hackers, exploit, exploited, scam, scams, fraud, phishing, stolen, theft, vulnerability, malware, breach
    взлом, взломали, хакер, мошенники, кража, фишинг, уязвимость
    hackerangriff, betrug, gestohlen, diebstahl, sicherheitslücke
    hackeo, estafa, fraude, robo, vulnerabilidad
    اختراق, احتيال, سرقة, قراصنة, ثغرة`,
  business: `funding, raises, acquires, acquisition, partnership, earnings, revenue, ipo, startup, layoffs, bankruptcy, ceo
    компания, стартап, выручка, партнерство, банкротство
    unternehmen, übernahme, umsatz, partnerschaft, börsengang, insolvenz
    empresa, adquisición, ingresos, alianza, quiebra
    شركة, استحواذ, شراكة, إيرادات, إفلاس`,
  technology: `upgrade, mainnet, testnet, hard fork, layer 2, rollup, developers, mining, miners, hashrate, quantum, smart contract
    обновление, хардфорк, разработчики, майнинг, майнеры, хешрейт
    entwickler, technologie, miner
    actualización, desarrolladores, minería, mineros, tecnología
    ترقية, تحديث, تعدين, مطورين, تقنية`,
  altcoins: `altcoin, altcoins, memecoin, memecoins, meme coin
    альткоин, альткойн, мемкоин
    العملات البديلة`,
};
