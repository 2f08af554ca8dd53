import { type Box, moveBox } from '../ocr/box';
import { countDigits, getMeanProbability, type TextSpan } from '../text';
import { createLabelPattern, normalizeLabel } from './labels';

const DISPLAY_LABEL =
  createLabelPattern(`sale, total, amount, price, prix, preis, betrag, importe, importo, euro, rupees,
  volume, gallons, litre, liter, litro, litri, abgabe, menge`);
const MAX_LABEL_LENGTH = 20;
const MAX_SIDE_LABEL_LENGTH = 8;
const MAX_SIDE_LABEL_COUNT = 4;
/** These are in heights of the tallest label or number. */
const MAX_ANCHOR_DISTANCE = 12;
const REGION_PADDING = 2;
/** The usual size of a figure, in heights of the label beside it. */
const FIGURE_SIZE = { width: 6.5, height: 1.8 };
/** The distance between two figures, in heights of their boxes, which overlap. */
const ROW_PITCH = 0.9;
const LEGIBLE_PROBABILITY = 0.9;

function isLabel({ text }: TextSpan): boolean {
  return text.length <= MAX_LABEL_LENGTH && DISPLAY_LABEL.test(normalizeLabel(text));
}

function isNumber({ text }: TextSpan): boolean {
  return countDigits(text) >= Math.max(3, text.length / 2);
}

function sortByHeight<Shape extends Box>(boxes: Shape[]): Shape[] {
  return boxes.toSorted((a, b) => b.height - a.height);
}

/** Returns the part of a photo that holds a pump's display, from the labels and numbers found so far. */
export function findPumpRegion(spans: TextSpan[]): Box | undefined {
  const anchors = sortByHeight(spans.filter((span) => isLabel(span) || isNumber(span)));
  const [tallest] = anchors;
  if (tallest === undefined) return undefined;

  const nearby = anchors.filter(
    ({ centerX, centerY }) =>
      Math.hypot(centerX - tallest.centerX, centerY - tallest.centerY) < MAX_ANCHOR_DISTANCE * tallest.height,
  );
  const left = Math.min(...nearby.map((span) => span.centerX - span.width / 2));
  const right = Math.max(...nearby.map((span) => span.centerX + span.width / 2));
  const top = Math.min(...nearby.map((span) => span.centerY));
  const bottom = Math.max(...nearby.map((span) => span.centerY));
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left + REGION_PADDING * tallest.height,
    height: bottom - top + 2 * REGION_PADDING * tallest.height,
    angle: 0,
  };
}

/** Figures are right-aligned, so a unit label on their right marks where every row ends. */
function predictBesideLabels(spans: TextSpan[]): Box[] {
  const region = findPumpRegion(spans);
  if (region === undefined) return [];
  const labels = sortByHeight(spans.filter((span) => isLabel(span) && span.text.length <= MAX_SIDE_LABEL_LENGTH));
  const unitLabel = labels.find((label) => label.centerX > region.centerX);
  return labels.slice(0, MAX_SIDE_LABEL_COUNT).map((label) => {
    const [width, height] = [FIGURE_SIZE.width * label.height, FIGURE_SIZE.height * label.height];
    const right = unitLabel ? unitLabel.centerX - unitLabel.width / 2 : label.centerX + label.width / 2 + width;
    return { ...moveBox(label, right - width / 2 - label.centerX, 0), width, height };
  });
}

/** Detection often misses seven-segment digits, so this guesses their boxes: beside a label, or stacked on a number. */
export function predictFigureBoxes(overviewSpans: TextSpan[], allSpans: TextSpan[]): Box[] {
  const stacked = sortByHeight(
    allSpans.filter((span) => isNumber(span) && getMeanProbability(span) >= LEGIBLE_PROBABILITY),
  )
    .slice(0, 1)
    .flatMap((number) => [-ROW_PITCH, ROW_PITCH].map((pitch) => moveBox(number, 0, pitch * number.height)));
  return [...predictBesideLabels(overviewSpans), ...stacked];
}
