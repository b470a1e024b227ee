import { stemsOf } from '../news/labels/words';

/** Shorter words are mostly grammar, in all five languages. */
const SHORTEST_TELLING_WORD = 4;
const FEWEST_SHARED_WORDS = 3;
const LEAST_SHARE_OF_WORDS = 0.6;

interface Headline {
  title: string;
  language: string;
}

/** Groups articles, given oldest first, whose titles share most words with a story's first. */
export function groupIntoStories<Article extends Headline>(articles: Article[]): Article[][] {
  const stories: { wordCount: number; articles: Article[] }[] = [];
  const storiesByWord = new Map<string, typeof stories>();

  for (const article of articles) {
    const words = [...new Set(stemsOf(article.title))]
      .filter((stem) => stem.length >= SHORTEST_TELLING_WORD)
      .map((stem) => `${article.language}:${stem}`);
    const shared = new Map<(typeof stories)[number], number>();
    for (const story of words.flatMap((word) => storiesByWord.get(word) ?? [])) {
      shared.set(story, (shared.get(story) ?? 0) + 1);
    }
    const match = [...shared].find(
      ([story, count]) =>
        count >= FEWEST_SHARED_WORDS &&
        count >= LEAST_SHARE_OF_WORDS * ((story.wordCount + words.length) / 2),
    );
    if (match) {
      match[0].articles.push(article);
      continue;
    }
    const story = { wordCount: words.length, articles: [article] };
    stories.push(story);
    for (const word of words) storiesByWord.set(word, [...(storiesByWord.get(word) ?? []), story]);
  }
  return stories.map((story) => story.articles);
}
