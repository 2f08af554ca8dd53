import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { DetectionOptions } from './ocr/detection';
import { equalizeContrast, flattenLighting } from './ocr/filters';
import type { OcrModels } from './ocr/models';
import type { Raster } from './ocr/raster';
import { correctRotation, readDisplay, type Rereading, rereadNumbers } from './ocr/read-display';
import { CONFIDENCE, isConfident } from './parsers/confidence';
import { parseOdometer } from './parsers/odometer';
import type { ReadingHints } from './photo-reader';

const FIRST_PASS: DetectionOptions = { inputSide: 720 };
const FURTHER_PASSES: DetectionOptions[] = [
  { inputSide: 448 },
  { inputSide: 1088 },
  { inputSide: 640, filter: equalizeContrast },
];
const REREADINGS: Rereading[] = [
  { widening: 1 },
  { widening: 0.6, filter: flattenLighting },
  { widening: 0.8, heightScale: 1.05, widthScale: 0.65 },
  { widening: 1.6, heightScale: 1.15, widthScale: 1.2 },
];

/** Collects readings of the dashboard at several scales, until they agree on a plausible one. */
export async function extractOdometer(models: OcrModels, photo: Raster, hints: ReadingHints): Promise<ExtractedFields> {
  const overview = await readDisplay(models, photo, FIRST_PASS);
  const overviewSpans = await rereadNumbers(models, overview, REREADINGS);
  const isUpright = (parseOdometer(overviewSpans, hints).odometer?.confidence ?? 0) >= CONFIDENCE.likely;
  const upright = isUpright ? overview : await correctRotation(models, overview, FIRST_PASS);

  const spans = upright === overview ? overviewSpans : await rereadNumbers(models, upright, REREADINGS);
  for (const pass of FURTHER_PASSES) {
    if (isConfident(parseOdometer(spans, hints).odometer)) break;
    spans.push(...(await rereadNumbers(models, await readDisplay(models, upright.raster, pass), REREADINGS)));
  }
  return parseOdometer(spans, hints);
}
