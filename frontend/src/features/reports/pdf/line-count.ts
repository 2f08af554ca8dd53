// Character widths at the tables' font size, rounded up: an underestimate could overflow a page.
const NARROW_CHARACTER_WIDTH_PX = 5.4;
const CAPITAL_LETTER_WIDTH_PX = 9;
const WIDE_CHARACTER_WIDTH_PX = 11;
const SPACE_WIDTH_PX = 3;

function estimateCharacterWidth(character: string): number {
  if (/\p{Lu}/u.test(character)) return CAPITAL_LETTER_WIDTH_PX;
  const isLatinOrLowerCase = /[ -\u024f\p{Ll}]/u.test(character);
  return isLatinOrLowerCase ? NARROW_CHARACTER_WIDTH_PX : WIDE_CHARACTER_WIDTH_PX;
}

/** Estimates how many lines `text` wraps to in a cell that is `lineWidthPx` wide. */
export function estimateLineCount(text: string, lineWidthPx: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = Array.from(word, estimateCharacterWidth).reduce((sum, width) => sum + width, 0);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidthPx) {
      lineCount += 1;
      usedWidth = 0;
    }
    // A word that is wider than the cell breaks across lines.
    lineCount += Math.floor(wordWidth / lineWidthPx);
    usedWidth += (wordWidth % lineWidthPx) + SPACE_WIDTH_PX;
  }
  return lineCount;
}
