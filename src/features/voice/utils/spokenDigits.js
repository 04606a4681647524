const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const TENS_PATTERN = new RegExp(
  `\\b(${TENS.join('|')})(?:[ -](${SMALL_NUMBERS.slice(1, 10).join('|')}))?\\b`,
  'g',
);
const SMALL_NUMBER_PATTERN = new RegExp(
  `\\b(?:${SMALL_NUMBERS.join('|')})\\b`,
  'g',
);

// In every Indic script from Devanagari to Malayalam, zero's code point ends in 6.
const INDIC_DIGIT_PATTERN = /(?=\p{Nd})[\u0966-\u0d6f]/gu;
const INDIC_ZERO_OFFSET = 6;

/** Rewrites Indic digits, and lower-case English numbers below 100, in ASCII digits. */
export function convertToDigits(text) {
  return text
    .replace(
      INDIC_DIGIT_PATTERN,
      digit => (digit.codePointAt(0) % 16) - INDIC_ZERO_OFFSET,
    )
    .replace(
      TENS_PATTERN,
      (_, tens, ones = 'zero') =>
        (TENS.indexOf(tens) + 2) * 10 + SMALL_NUMBERS.indexOf(ones),
    )
    .replace(SMALL_NUMBER_PATTERN, word => SMALL_NUMBERS.indexOf(word));
}
