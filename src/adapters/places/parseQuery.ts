import { getSearchKeys, splitIntoWords } from './searchKey';

/** One reading of the search text: a name, then the words of a region, a country or both. */
export type Interpretation = { nameKey: string; areaWords: string[] };

/** The ASCII, Arabic, ideographic and full-width commas. */
const COMMAS = /[,\u060c\u3001\uff0c]/;
const POSTAL_CODE = /^\d{4,}$/;
/** Later words are ignored, which bounds the number of readings. */
const MAX_WORD_COUNT = 12;

function splitQueryWords(text: string): string[] {
  return splitIntoWords(text).filter((word) => !POSTAL_CODE.test(word));
}

/** Returns the readings of `text`, longest name first. The name ends at the first comma or at any word before it. */
export function parseQuery(text: string): Interpretation[] {
  const parts = text
    .split(COMMAS)
    .map(splitQueryWords)
    .filter((partWords) => partWords.length > 0);
  const words = parts.flat().slice(0, MAX_WORD_COUNT);
  const interpretations: Interpretation[] = [];
  for (let nameWordCount = Math.min(parts[0]?.length ?? 0, words.length); nameWordCount > 0; nameWordCount--) {
    const areaWords = words.slice(nameWordCount);
    for (const nameKey of getSearchKeys(words.slice(0, nameWordCount))) interpretations.push({ nameKey, areaWords });
  }
  return interpretations;
}
