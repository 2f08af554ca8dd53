import sharp from 'sharp';

import { createPipeline, type Raster, renderRaster } from './raster';

const CLAHE_OPTIONS = { width: 32, height: 32, maxSlope: 4 };
const SEGMENT_BLUR_SIGMA = 1;
const BACKGROUND_BLUR_SIGMA = 8;
const FLAT_BACKGROUND_LEVEL = 160;
const FLAT_CONTRAST = 70;
/** Keeps sensor noise in an even area from being amplified. */
const NOISE_FLOOR = 4;

export type RasterFilter = (raster: Raster) => Promise<Raster>;

function expandGray(gray: Uint8Array | Uint8ClampedArray, { width, height }: Raster): Promise<Raster> {
  return renderRaster(sharp(gray, { raw: { width, height, channels: 1 } }));
}

function blurToGray(raster: Raster, sigma: number): Promise<Buffer> {
  return createPipeline(raster).grayscale().blur(sigma).raw().toBuffer();
}

/** Equalizes contrast locally (CLAHE), which recovers digits behind glare. Slow on a large raster. */
export async function equalizeContrast(raster: Raster): Promise<Raster> {
  return expandGray(await createPipeline(raster).grayscale().clahe(CLAHE_OPTIONS).raw().toBuffer(), raster);
}

/** Equalizes, then blurs slightly to close the gaps between the segments of a seven-segment digit. */
export async function enhanceSegments(raster: Raster): Promise<Raster> {
  return expandGray(await blurToGray(await equalizeContrast(raster), SEGMENT_BLUR_SIGMA), raster);
}

/** Subtracts the local mean and divides by the local deviation, which removes reflections and shadows. */
export async function flattenLighting(raster: Raster): Promise<Raster> {
  const gray = await blurToGray(raster, SEGMENT_BLUR_SIGMA);
  const background = await blurToGray(raster, BACKGROUND_BLUR_SIGMA);
  const detail = Int16Array.from(gray, (level, index) => level - (background[index] ?? 0));
  const deviation = await blurToGray(
    await expandGray(Uint8Array.from(detail, Math.abs), raster),
    BACKGROUND_BLUR_SIGMA,
  );
  const flattened = Uint8ClampedArray.from(
    detail,
    (level, index) => FLAT_BACKGROUND_LEVEL + (FLAT_CONTRAST * level) / ((deviation[index] ?? 0) + NOISE_FLOOR),
  );
  return expandGray(flattened, raster);
}
