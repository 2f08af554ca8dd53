import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { Box } from './ocr/box';
import { enhanceSegments, flattenLighting } from './ocr/filters';
import type { OcrModels } from './ocr/models';
import type { Raster } from './ocr/raster';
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

// Compression suits seven-segment digits, which are wider than printed ones.
const REREADINGS: Rereading[] = [
  { widening: 0.5, heightScale: 1.05, widthScale: 0.6 },
  { widening: 0.8, heightScale: 1.2, widthScale: 0.6 },
  { widening: 0.5, heightScale: 1.05, widthScale: 0.6, filter: flattenLighting },
  { widening: 0.5, heightScale: 1.05, widthScale: 0.9, filter: enhanceSegments },
];

/** Collects readings of the display in several ways, until volume × price confirms the amount. */
export async function extractPump(models: OcrModels, photo: Raster, hints: ReadingHints): Promise<ExtractedFields> {
  const overview = await correctRotation(models, await readDisplay(models, photo, { inputSide: 640 }), {
    inputSide: 448,
  });
  const { raster } = overview;
  const region = findPumpRegion(overview.spans);
  const spans = await rereadNumbers(models, overview, REREADINGS);
  const passes: (() => Box[] | Promise<Box[]>)[] = [
    () => detectBoxes(models, raster, { inputSide: 256, filter: enhanceSegments }, region),
    () => detectBoxes(models, raster, { inputSide: 256, filter: flattenLighting }, region),
    () => detectBoxes(models, raster, { inputSide: 384 }, region),
    () => predictFigureBoxes(overview.spans, spans),
  ];

  for (const findBoxes of passes) {
    if (isConfident(parsePump(spans, hints).amountMinor)) break;
    const display = { raster, spans: await readBoxes(models, raster, await findBoxes()) };
    spans.push(...(await rereadNumbers(models, display, REREADINGS)));
  }
  return parsePump(spans, hints);
}
