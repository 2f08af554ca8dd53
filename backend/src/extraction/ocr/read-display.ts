import { countDigits, getMeanProbability, type TextSpan } from '../text';
import { type Box, moveBox } from './box';
import { cropRaster } from './crop';
import { type DetectionOptions, detectText } from './detection';
import type { OcrModels } from './models';
import { type Raster, rotateRaster } from './raster';
import { type RecognitionOptions, recognizeText } from './recognition';

const MAX_BOX_COUNT = 40;
/** Narrower boxes are single symbols and wider ones are prose. */
const ASPECT_RATIO_RANGE = { min: 1.2, max: 10 };
const MAX_TILT_RADIANS = Math.PI / 3;
const MIN_SPAN_PROBABILITY = 0.5;
const MAX_REREAD_COUNT = 5;
const LEGIBLE_PROBABILITY = 0.9;
/** With this many legible characters, a photo is upright and no other rotation is tried. */
const UPRIGHT_CHARACTER_COUNT = 14;
/** Seven-segment digits are also legible upside down, so another rotation must be this much better. */
const ROTATION_ADVANTAGE = 1.5;

/** Another way to crop and read a number, which gives one more vote. */
export interface Rereading extends RecognitionOptions {
  /** Added to the box's width, in box heights: detection often cuts off a narrow 1 at either end. */
  widening: number;
  heightScale?: number;
}

/** An upright photo of a pump or a dashboard, and the text found on it. */
interface Display {
  raster: Raster;
  spans: TextSpan[];
}

/** Finds text boxes within `region` of an upright photo, or in all of it. */
export async function detectBoxes(
  models: OcrModels,
  raster: Raster,
  options: DetectionOptions,
  region?: Box,
): Promise<Box[]> {
  if (region === undefined) return (await detectText(models, raster, { ...options, knownAngle: 0 })).boxes;
  const scale = options.inputSide / Math.sqrt(region.width * region.height);
  const view = cropRaster(raster, region, Math.ceil(region.width * scale), Math.ceil(region.height * scale));
  return (await detectBoxes(models, view, options)).map((box) => ({
    ...moveBox(region, (box.centerX - view.width / 2) / scale, (box.centerY - view.height / 2) / scale),
    width: box.width / scale,
    height: box.height / scale,
    angle: region.angle + box.angle,
  }));
}

export async function readBoxes(models: OcrModels, raster: Raster, boxes: Box[]): Promise<TextSpan[]> {
  const lineBoxes = boxes
    .filter(({ width, height }) => width >= height * ASPECT_RATIO_RANGE.min && width <= height * ASPECT_RATIO_RANGE.max)
    .filter(({ angle }) => Math.abs(angle) <= MAX_TILT_RADIANS)
    .sort((a, b) => b.width - a.width)
    .slice(0, MAX_BOX_COUNT);
  const spans: TextSpan[] = [];
  for (const box of lineBoxes) spans.push(await recognizeText(models, raster, box));
  return spans.filter((span) => getMeanProbability(span) >= MIN_SPAN_PROBABILITY);
}

/** Returns the display's spans, followed by one more span per rereading of each prominent number. */
export async function rereadNumbers(
  models: OcrModels,
  { raster, spans }: Display,
  rereadings: Rereading[],
): Promise<TextSpan[]> {
  const measureProminence = (span: TextSpan): number => countDigits(span.text) ** 2 * span.height;
  const numbers = spans
    .filter((span) => countDigits(span.text) >= 2)
    .sort((a, b) => measureProminence(b) - measureProminence(a))
    .slice(0, MAX_REREAD_COUNT);
  const allSpans = [...spans];
  for (const number of numbers) {
    for (const { widening, heightScale = 1, ...options } of rereadings) {
      const box = { ...number, width: number.width + widening * number.height, height: number.height * heightScale };
      const { text, probabilities } = await recognizeText(models, raster, box, options);
      allSpans.push({ ...number, text, probabilities });
    }
  }
  return allSpans;
}

function countLegibleCharacters({ spans }: Display): number {
  return spans
    .filter((span) => span.text.length > 2 && getMeanProbability(span) >= LEGIBLE_PROBABILITY)
    .reduce((count, span) => count + span.text.length, 0);
}

export async function readDisplay(models: OcrModels, raster: Raster, options: DetectionOptions): Promise<Display> {
  return { raster, spans: await readBoxes(models, raster, await detectBoxes(models, raster, options)) };
}

/** Returns `display` itself unless the photo reads clearly better after a quarter or half turn. */
export async function correctRotation(
  models: OcrModels,
  display: Display,
  options: DetectionOptions,
): Promise<Display> {
  if (countLegibleCharacters(display) >= UPRIGHT_CHARACTER_COUNT) return display;
  let best = display;
  let requiredCount = ROTATION_ADVANTAGE * countLegibleCharacters(display) + 3;
  for (const degrees of [90, 270, 180]) {
    const rotated = await readDisplay(models, await rotateRaster(display.raster, degrees), options);
    if (countLegibleCharacters(rotated) <= requiredCount) continue;
    best = rotated;
    requiredCount = countLegibleCharacters(rotated);
  }
  return best;
}
