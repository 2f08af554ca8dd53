import type { Box } from './ocr/box';

/** One run of recognized text. */
export interface TextSpan extends Box {
  text: string;
  /** The model's probability for each character of `text`. */
  probabilities: number[];
}

/** Spans on one printed line, left to right, in the coordinates of the upright page. */
export interface TextRow {
  /** The spans' text, joined with spaces. */
  text: string;
  probabilities: number[];
  spans: TextSpan[];
}

export function createRow(spans: TextSpan[]): TextRow {
  return {
    text: spans.map((span) => span.text).join(' '),
    probabilities: spans.flatMap((span) => [...span.probabilities, 1]).slice(0, -1),
    spans,
  };
}

export function getMeanProbability({ probabilities }: { probabilities: number[] }): number {
  return probabilities.reduce((sum, probability) => sum + probability, 0) / Math.max(probabilities.length, 1);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}
