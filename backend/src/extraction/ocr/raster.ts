import sharp, { type Sharp } from 'sharp';

const MAX_DECODED_SIDE = 2400;
const CLAHE_OPTIONS = { width: 32, height: 32, maxSlope: 4 };
const SEGMENT_BLUR_SIGMA = 1;

// The operation cache would keep photos in memory after they are read.
sharp.cache(false);

/** An image as interleaved 8-bit RGB. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export type RasterFilter = (raster: Raster) => Promise<Raster>;

async function renderRaster(pipeline: Sharp): Promise<Raster> {
  const { data, info } = await pipeline.toColorspace('srgb').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function createPipeline({ pixels, width, height }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function decodeImage(image: Uint8Array): Promise<Raster> {
  return renderRaster(
    sharp(image, { autoOrient: true, failOn: 'error' })
      .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  );
}

export function resizeRaster(raster: Raster, width: number, height: number): Promise<Raster> {
  return renderRaster(createPipeline(raster).resize(width, height, { fit: 'fill' }));
}

export function rotateRaster(raster: Raster, degrees: number): Promise<Raster> {
  return renderRaster(createPipeline(raster).rotate(degrees));
}

/** Equalizes contrast locally (CLAHE), which recovers faded print and digits behind glare. Slow on a large raster. */
export async function equalizeRaster(raster: Raster): Promise<Raster> {
  const gray = await createPipeline(raster).grayscale().clahe(CLAHE_OPTIONS).raw().toBuffer();
  return renderRaster(sharp(gray, { raw: { width: raster.width, height: raster.height, channels: 1 } }));
}

/** Equalizes, then blurs slightly to close the gaps between the segments of a seven-segment digit. */
export async function enhanceSegments(raster: Raster): Promise<Raster> {
  return renderRaster(createPipeline(await equalizeRaster(raster)).blur(SEGMENT_BLUR_SIGMA));
}
