const SMALL_NUMBERS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const DIGIT_WORD = `(?:${SMALL_NUMBERS.slice(0, 10).join('|')})`;
const NUMBER_WORDS = new RegExp(
  `\\b(?:(?:${TENS.join('|')})(?:[ -]${DIGIT_WORD})?|${SMALL_NUMBERS.join('|')})\\b`,
  'gi',
);

function parseNumberWord(word: string): number {
  return TENS.includes(word)
    ? (TENS.indexOf(word) + 2) * 10
    : SMALL_NUMBERS.indexOf(word);
}

/** Writes the numbers below 100 as digits. Recognizers and models use either spelling. */
export function convertNumberWords(text: string): string {
  return text.replace(NUMBER_WORDS, match => {
    const [first = 0, second = 0] = match
      .toLowerCase()
      .split(/[ -]/)
      .map(parseNumberWord);
    return String(first + second);
  });
}
