import type { ReadingHints } from '@roadtally/backend/extraction/photo-reader';
import { createRow, type TextSpan } from '@roadtally/backend/extraction/text';

const LINE_HEIGHT = 20;

export function buildHints(overrides: Partial<ReadingHints> = {}): ReadingHints {
  return { locale: 'en-US', today: '2026-05-20', currency: 'USD', ...overrides };
}

export function buildSpan(
  text: string,
  { probability = 0.99, ...box }: Partial<TextSpan> & { probability?: number } = {},
): TextSpan {
  const probabilities = Array<number>(text.length).fill(probability);
  return { text, probabilities, centerX: 200, centerY: 0, width: 200, height: LINE_HEIGHT, angle: 0, ...box };
}

/** Builds rows from `layout`: "|" or a line break separates rows, two spaces separate spans, and "^" marks large text. */
export function buildRows(layout: string, probability?: number) {
  return layout.split(/[|\n]/).map((line, rowIndex) => {
    const spans = line
      .trim()
      .split('  ')
      .map((text, columnIndex) =>
        buildSpan(text.replace(/^\^/, ''), {
          centerX: 200 + 300 * columnIndex,
          centerY: 2 * LINE_HEIGHT * rowIndex,
          height: text.startsWith('^') ? 2 * LINE_HEIGHT : LINE_HEIGHT,
          probability,
        }),
      );
    return createRow(spans);
  });
}
