import { getMeanProbability, type TextRow, type TextSpan } from '../text';
import { type Box, reverseBox, rotateBox } from './box';
import { type DetectionOptions, detectText } from './detection';
import type { OcrModels } from './models';
import type { Raster } from './raster';
import { recognizeText } from './recognition';
import { groupRows } from './rows';

const MAX_BOX_COUNT = 400;
const PROBE_BOX_COUNT = 8;
/** Probes that read this well are upright, so the opposite direction is not tried. */
const UPRIGHT_LEGIBILITY = 0.75;
const MIN_SPAN_PROBABILITY = 0.5;
const LONG_LINE_ASPECT_RATIO = 4;
const LONG_LINE_WIDTH_SCALE = 0.72;
const CERTAIN_PROBABILITY = 0.9;
const FIGURE = /\d[.,:/-] ?\d\d(?!\d\d)/;

export interface PageOptions extends DetectionOptions {
  compressesLongLines: boolean;
}

/** Reads a long line compressed, since most are prose, and again at full width when it has an uncertain figure. */
async function recognizeCompressed(models: OcrModels, raster: Raster, box: Box): Promise<TextSpan> {
  if (box.width / box.height < LONG_LINE_ASPECT_RATIO) return recognizeText(models, raster, box);
  const span = await recognizeText(models, raster, box, { widthScale: LONG_LINE_WIDTH_SCALE });
  const needsFullWidth = FIGURE.test(span.text) && Math.min(...span.probabilities) < CERTAIN_PROBABILITY;
  return needsFullWidth ? recognizeText(models, raster, box) : span;
}

/** The exponent lets a few well-read lines outweigh lines that are illegible in both directions. */
function measureLegibility(spans: TextSpan[]): number {
  return spans.reduce((sum, span) => sum + getMeanProbability(span) ** 4 / spans.length, 0);
}

/** Reads a printed page or a screenshot at any rotation. */
export async function readPage(models: OcrModels, raster: Raster, options: PageOptions): Promise<TextRow[]> {
  const recognizeBox = options.compressesLongLines ? recognizeCompressed : recognizeText;
  async function recognizeBoxes(boxes: Box[]): Promise<TextSpan[]> {
    const spans: TextSpan[] = [];
    for (const box of boxes) spans.push(await recognizeBox(models, raster, box));
    return spans;
  }

  const detection = await detectText(models, raster, options);
  const boxes = detection.boxes.toSorted((a, b) => b.width * b.height - a.width * a.height).slice(0, MAX_BOX_COUNT);
  // Probes are spread over the larger half, because the very largest can be logos or print from the reverse side.
  const probeStep = Math.ceil(boxes.length / (2 * PROBE_BOX_COUNT));
  const probeBoxes = boxes.filter((_, index) => index % probeStep === 0).slice(0, PROBE_BOX_COUNT);
  const otherBoxes = boxes.filter((box) => !probeBoxes.includes(box));

  const forwardProbes = await recognizeBoxes(probeBoxes);
  const isUpright = measureLegibility(forwardProbes) >= UPRIGHT_LEGIBILITY;
  const reversedProbes = isUpright ? [] : await recognizeBoxes(probeBoxes.map(reverseBox));
  const isReversed = measureLegibility(reversedProbes) > measureLegibility(forwardProbes);

  const otherSpans = await recognizeBoxes(isReversed ? otherBoxes.map(reverseBox) : otherBoxes);
  const pageAngle = detection.angle + (isReversed ? Math.PI : 0);
  return groupRows(
    [...(isReversed ? reversedProbes : forwardProbes), ...otherSpans]
      .filter((span) => getMeanProbability(span) >= MIN_SPAN_PROBABILITY)
      .map((span) => rotateBox(span, -pageAngle)),
  );
}
