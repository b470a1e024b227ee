import { CATEGORY_PHRASES } from './categoryVocabulary';
import { findCoins, type ListedCoins } from './coinTags';
import { Phrases } from './phrases';
import { wordsOf } from './words';

type CategoryId = keyof typeof CATEGORY_PHRASES | 'bitcoin' | 'ethereum';

const STABLECOINS = new Set(['tether', 'usd-coin', 'dai']);

const categories = new Phrases<CategoryId>();
for (const [id, phrases] of Object.entries(CATEGORY_PHRASES)) {
  for (const phrase of phrases.split(/[,\n]/)) categories.add(phrase, id as CategoryId);
}

function categoryOfCoin(id: string): CategoryId {
  if (id === 'bitcoin' || id === 'ethereum') return id;
  return STABLECOINS.has(id) ? 'markets' : 'altcoins';
}

/** One set of rules serves every language, since articles mix them. */
export function labelArticle(
  { title, excerpt }: { title: string; excerpt: string },
  coins: ListedCoins,
): { categoryIds: CategoryId[]; coinIds: string[] } {
  const texts = [wordsOf(title), wordsOf(excerpt)];
  const coinIds = [...new Set(texts.flatMap((words) => findCoins(words, coins)))];
  const named = texts.flatMap((words) => categories.find(words)).map(({ meaning }) => meaning);
  return { categoryIds: [...new Set([...coinIds.map(categoryOfCoin), ...named])], coinIds };
}
