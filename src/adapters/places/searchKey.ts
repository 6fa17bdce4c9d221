// The build script and the search both derive keys here, so a change to this file requires `npm run build:gazetteer`.
// The patterns list code point ranges because Unicode property escapes are a build option of Hermes.

/** Diacritics of Latin, Greek and Cyrillic; Hebrew and Arabic vowel marks; the Arabic tatweel. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0640/g;
const APOSTROPHES = /['`\u00b4\u02b9-\u02bf\u2018\u2019\u201b\u2032]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
/** Everything outside the blocks of digits and letters, which leaves spaces, punctuation, symbols and emoji. */
const WORD_SEPARATORS = /[^0-9a-z\u00df-\u00f6\u00f8-\u1fff\u2d30-\u2d7f\u3005\u3041-\u30fa\u30fc\u3400-\ud7ff]+/;

/** Letters that Unicode does not decompose, and letters that keyboards substitute for each other. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
  ی: 'ي',
  ک: 'ك',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['sint', 'saint'],
  ['ste', 'sainte'],
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Returns the lowercase words of `text` without accents, apostrophes or punctuation. */
export function splitIntoWords(text: string): string[] {
  return text
    .replace(APOSTROPHES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .split(WORD_SEPARATORS)
    .filter((word) => word !== '');
}

/**
 * Returns the literal key of `words` and, if it differs, the key with abbreviations expanded: "stlouis" and "saintlouis".
 * Keys omit word boundaries so that "la crosse" equals "lacrosse".
 */
export function getSearchKeys(words: string[]): string[] {
  const literalKey = words.join('');
  const canonicalKey = words.map((word) => CANONICAL_WORDS.get(word) ?? word).join('');
  return [...new Set([literalKey, canonicalKey])].filter((key) => key !== '');
}
