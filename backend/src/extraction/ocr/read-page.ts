import { getMeanProbability, type TextRow, type TextSpan } from '../text';
import { type Box, reverseBox, rotateBox } from './box';
import { detectText } from './detection';
import type { OcrModels } from './models';
import type { Raster } from './raster';
import { recognizeText } from './recognition';
import { groupRows } from './rows';

const MAX_BOX_COUNT = 400;
const PROBE_BOX_COUNT = 6;
/** Probes that read this well are upright, so the opposite direction is not tried. */
const UPRIGHT_PROBABILITY = 0.9;
const MIN_SPAN_PROBABILITY = 0.5;

async function recognizeBoxes(models: OcrModels, raster: Raster, boxes: Box[]): Promise<TextSpan[]> {
  const spans: TextSpan[] = [];
  for (const box of boxes) spans.push(await recognizeText(models, raster, box));
  return spans;
}

function measureLegibility(spans: TextSpan[]): number {
  return getMeanProbability({ probabilities: spans.map(getMeanProbability) });
}

/** Reads a printed page or a screenshot at any rotation. */
export async function readPage(models: OcrModels, raster: Raster, inputSide: number): Promise<TextRow[]> {
  const detection = await detectText(models, raster, inputSide);
  const boxes = detection.boxes.toSorted((a, b) => b.width * b.height - a.width * a.height).slice(0, MAX_BOX_COUNT);
  const [probeBoxes, otherBoxes] = [boxes.slice(0, PROBE_BOX_COUNT), boxes.slice(PROBE_BOX_COUNT)];

  const forwardProbes = await recognizeBoxes(models, raster, probeBoxes);
  const isUpright = measureLegibility(forwardProbes) >= UPRIGHT_PROBABILITY;
  const reversedProbes = isUpright ? [] : await recognizeBoxes(models, raster, probeBoxes.map(reverseBox));
  const isReversed = measureLegibility(reversedProbes) > measureLegibility(forwardProbes);

  const otherSpans = await recognizeBoxes(models, raster, isReversed ? otherBoxes.map(reverseBox) : otherBoxes);
  const pageAngle = detection.angle + (isReversed ? Math.PI : 0);
  return groupRows(
    [...(isReversed ? reversedProbes : forwardProbes), ...otherSpans]
      .filter((span) => getMeanProbability(span) >= MIN_SPAN_PROBABILITY)
      .map((span) => rotateBox(span, -pageAngle)),
  );
}
