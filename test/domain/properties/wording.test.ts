import { assertForAnyInput } from './arbitraries';
import { listAdviceTexts } from './listAdviceTexts';

const DEFECT_PATTERNS = [
  /^\s*$/,
  /[a-z]\.[a-z]|_/, // A translation key.
  /\{\{|\[object/,
  /\b(null|undefined|NaN|Infinity|Invalid)\b/,
  /[-−]0(?![.\d])/,
  /^ |[^.] $| {2}| [.,]/, // An interpolation value that is empty.
];

test.each(['metric', 'imperial'] as const)(
  'no %s text is empty or holds a key, a placeholder or an invalid value',
  async (region) => {
    await assertForAnyInput((input) => {
      const texts = listAdviceTexts(input, region);

      expect(texts.filter((text) => DEFECT_PATTERNS.some((pattern) => pattern.test(text ?? '')))).toEqual([]);
    });
  },
);
