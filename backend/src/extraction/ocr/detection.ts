import type { Box } from './box';
import type { RasterFilter } from './filters';
import { type Normalization, type OcrModels, runModel } from './models';
import { type Raster, resizeRaster } from './raster';
import { estimatePageAngle, findRegions, fitBox } from './regions';

const NORMALIZATION: Normalization = { mean: [0.485, 0.456, 0.406], deviation: [0.229, 0.224, 0.225] };
const MODEL_STRIDE = 32;

export interface DetectionOptions {
  /** The image is scaled to the area of a square with this side. */
  inputSide: number;
  /** Applied to the scaled image before inference. */
  filter?: RasterFilter;
  /** The reading direction. Estimated from the text lines when absent. */
  knownAngle?: number;
}

interface Detection {
  boxes: Box[];
  /** The reading direction of the page, or its opposite. */
  angle: number;
}

function roundToStride(length: number): number {
  return Math.max(Math.round(length / MODEL_STRIDE), 1) * MODEL_STRIDE;
}

/** Finds text lines. Boxes are in the pixels of `raster`. */
export async function detectText(
  models: OcrModels,
  raster: Raster,
  { inputSide, knownAngle, filter }: DetectionOptions,
): Promise<Detection> {
  // The second term bounds the input of an extremely narrow image.
  const scale = inputSide / Math.max(Math.sqrt(raster.width * raster.height), raster.width / 3, raster.height / 3);
  const input = await resizeRaster(raster, roundToStride(raster.width * scale), roundToStride(raster.height * scale));
  const regions = findRegions(
    await runModel(models.detection, filter ? await filter(input) : input, NORMALIZATION),
    input.width,
  );
  const pageAngle = knownAngle ?? estimatePageAngle(regions);

  const [scaleX, scaleY] = [raster.width / input.width, raster.height / input.height];
  const scaleAngle = (angle: number): number => Math.atan2(Math.sin(angle) * scaleY, Math.cos(angle) * scaleX);
  const boxes = regions.map((region) => {
    const box = fitBox(region, pageAngle);
    const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
    return {
      centerX: box.centerX * scaleX,
      centerY: box.centerY * scaleY,
      width: box.width * Math.hypot(cos * scaleX, sin * scaleY),
      height: box.height * Math.hypot(sin * scaleX, cos * scaleY),
      angle: scaleAngle(box.angle),
    };
  });
  return { boxes, angle: scaleAngle(pageAngle) };
}
