import { getMeanProbability, type TextSpan } from '../text';

const FIGURE = /^\D{0,12}(\d{1,7})(?:[.,:](\d{1,4}))?\D{0,8}$/;
/** A reading with a decimal point in the wrong position, or none, probably lost or gained a digit. */
const INFERRED_POINT_WEIGHT = 0.6;
const TRUNCATED_WEIGHT = 0.3;

/** One number on the display, with every reading of it. */
export interface Figure {
  box: TextSpan;
  readings: Reading[];
}

interface Reading {
  integer: string;
  fraction?: string;
  weight: number;
}

export interface FigureValue {
  value: number;
  decimals: number;
  votes: number;
}

function isSameFigure(a: TextSpan, b: TextSpan): boolean {
  return (
    Math.abs(a.centerY - b.centerY) < 0.4 * Math.min(a.height, b.height) &&
    Math.abs(a.centerX - b.centerX) < Math.max(a.width, b.width) / 2
  );
}

export function groupFigures(spans: TextSpan[]): Figure[] {
  const figures: Figure[] = [];
  // The most legible reading comes first, so that it gives the figure its box.
  for (const span of spans.toSorted((a, b) => getMeanProbability(b) - getMeanProbability(a))) {
    const [, integer, fraction] = FIGURE.exec(span.text.replaceAll(' ', '')) ?? [];
    if (integer === undefined || integer.length + (fraction?.length ?? 0) < 3) continue;
    const reading = { integer, fraction, weight: getMeanProbability(span) ** 4 };
    const figure = figures.find(({ box }) => isSameFigure(box, span));
    if (figure === undefined) figures.push({ box: span, readings: [reading] });
    else figure.readings.push(reading);
  }
  return figures;
}

function interpretReading({ integer, fraction, weight }: Reading, decimals: number): FigureValue[] {
  if (fraction === undefined)
    return [{ value: Number(integer) / 10 ** decimals, decimals, votes: weight * INFERRED_POINT_WEIGHT }];
  // Without decimals, the separator groups thousands.
  if (decimals === 0)
    return fraction.length === 3 ? [{ value: Number(integer + fraction), decimals, votes: weight }] : [];
  if (fraction.length < decimals) return [];
  const votes = fraction.length === decimals ? weight : weight * TRUNCATED_WEIGHT;
  return [{ value: Number(`${integer}.${fraction.slice(0, decimals)}`), decimals, votes }];
}

/** Lists the values that a figure can have with `decimals` decimal places, most votes first. */
export function listFigureValues({ readings }: Figure, decimals: number): FigureValue[] {
  const votesByValue = new Map<number, number>();
  for (const { value, votes } of readings.flatMap((reading) => interpretReading(reading, decimals))) {
    if (value > 0) votesByValue.set(value, (votesByValue.get(value) ?? 0) + votes);
  }
  return [...votesByValue].map(([value, votes]) => ({ value, decimals, votes })).sort((a, b) => b.votes - a.votes);
}

/** Lists a figure's digits at every scale that unit prices use, such as 1.429 for "142.9" pence. */
export function listUnitPrices({ readings }: Figure): number[] {
  const digitValues = new Set(readings.map(({ integer, fraction = '' }) => Number(integer + fraction)));
  return [...digitValues].flatMap((digits) => [digits / 1000, digits / 100, digits / 10, digits]);
}
