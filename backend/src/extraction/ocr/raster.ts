import sharp, { type Sharp } from 'sharp';

const MAX_DECODED_SIDE = 2400;

// The operation cache would keep photos in memory after they are read.
sharp.cache(false);

/** An image as interleaved 8-bit RGB. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function renderRaster(pipeline: Sharp): Promise<Raster> {
  const { data, info } = await pipeline.toColorspace('srgb').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function createPipeline({ pixels, width, height }: Raster): Sharp {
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
