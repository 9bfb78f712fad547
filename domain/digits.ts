const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_CHARACTER = /[^ -~]/gu;

/** Unicode encodes every script's digits as a run of ten from zero; some runs are adjacent. */
function getDigitValue(codePoint: number): number {
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart--;
  return (codePoint - runStart) % 10;
}

/** Replaces the decimal digits of any script, such as `٠١٢` and `۰۱۲`, with `012`. */
export function foldDigits(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, (character) =>
    DECIMAL_DIGIT.test(character)
      ? String(getDigitValue(character.codePointAt(0) ?? 0))
      : character,
  );
}
