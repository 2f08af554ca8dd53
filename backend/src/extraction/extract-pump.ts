import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { Box } from './ocr/box';
import type { OcrModels } from './ocr/models';
import { enhanceSegments, type Raster } from './ocr/raster';
import {
  correctRotation,
  detectBoxes,
  readBoxes,
  readDisplay,
  type Rereading,
  rereadNumbers,
} from './ocr/read-display';
import { isConfident } from './parsers/confidence';
import { parsePump } from './parsers/pump';
import { findPumpRegion, predictFigureBoxes } from './parsers/pump-layout';
import type { ReadingHints } from './photo-reader';

const REREADINGS: Rereading[] = [
  { widening: 0.6, widthScale: 0.75 },
  { widening: 0.6, filter: enhanceSegments },
  { widening: 0.3, heightScale: 0.85, widthScale: 0.65, filter: enhanceSegments },
];

/** Collects readings of the display in several ways, until volume × price confirms the amount. */
export async function extractPump(models: OcrModels, photo: Raster, hints: ReadingHints): Promise<ExtractedFields> {
  const overview = await correctRotation(models, await readDisplay(models, photo, { inputSide: 640 }), {
    inputSide: 448,
  });
  const { raster } = overview;
  const region = findPumpRegion(overview.spans);
  const passes: (() => Box[] | Promise<Box[]>)[] = [
    () => detectBoxes(models, raster, { inputSide: 256, filter: enhanceSegments }, region),
    () => detectBoxes(models, raster, { inputSide: 224 }),
    () => predictFigureBoxes(overview.spans),
    () => detectBoxes(models, raster, { inputSide: 384 }, region),
  ];

  const spans = await rereadNumbers(models, overview, REREADINGS);
  for (const findBoxes of passes) {
    if (isConfident(parsePump(spans, hints).amountMinor)) break;
    const display = { raster, spans: await readBoxes(models, raster, await findBoxes()) };
    spans.push(...(await rereadNumbers(models, display, REREADINGS)));
  }
  return parsePump(spans, hints);
}
