import { stemsOf, type Word } from './words';

/** Finds phrases among words, the longest first, so that "Bitcoin Cash" is not also "Bitcoin". */
export class Phrases<Meaning> {
  private readonly byFirstStem = new Map<string, { stems: string[]; meaning: Meaning }[]>();

  add(phrase: string, meaning: Meaning): void {
    const stems = stemsOf(phrase);
    const [first = ''] = stems;
    const entries = [...(this.byFirstStem.get(first) ?? []), { stems, meaning }];
    this.byFirstStem.set(
      first,
      entries.sort((a, b) => b.stems.length - a.stems.length),
    );
  }

  /** Each meaning found, with the position of the word after its phrase. */
  find(words: Word[]): { meaning: Meaning; end: number }[] {
    const found = [];
    for (let start = 0; start < words.length;) {
      const match = this.byFirstStem
        .get(words[start]?.stem ?? '')
        ?.find(({ stems }) => stems.every((stem, offset) => words[start + offset]?.stem === stem));
      start += match?.stems.length ?? 1;
      if (match) found.push({ meaning: match.meaning, end: start });
    }
    return found;
  }
}
