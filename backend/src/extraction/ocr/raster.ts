import sharp, { type Sharp } from 'sharp';

import type { Box } from './box';

const MAX_DECODED_SIDE = 2400;
const MAX_SAMPLES_PER_AXIS = 3;

/** An image as interleaved 8-bit RGB. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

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

/** Bilinear interpolation. Coordinates outside the raster take the nearest edge pixel. */
function sampleChannel({ pixels, width, height }: Raster, x: number, y: number, channel: number): number {
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const rightShare = clampedX - left;
  const upperIndex = (top * width + left) * 3 + channel;
  const lowerIndex = upperIndex + width * 3;
  const upper = (pixels[upperIndex] ?? 0) * (1 - rightShare) + (pixels[upperIndex + 3] ?? 0) * rightShare;
  const lower = (pixels[lowerIndex] ?? 0) * (1 - rightShare) + (pixels[lowerIndex + 3] ?? 0) * rightShare;
  return upper + (lower - upper) * (clampedY - top);
}

/** Resamples the content of `box` into an upright raster of `width` × `height`. */
export function cropRaster(raster: Raster, box: Box, width: number, height: number): Raster {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Averaging several samples per pixel prevents aliasing when the box is scaled down.
  const samplesPerAxis = Math.min(Math.max(Math.round(box.height / height), 1), MAX_SAMPLES_PER_AXIS);
  const sums = new Float32Array(width * height * 3);
  for (let row = 0; row < height * samplesPerAxis; row += 1) {
    const across = ((row + 0.5) / (height * samplesPerAxis) - 0.5) * box.height;
    for (let column = 0; column < width * samplesPerAxis; column += 1) {
      const along = ((column + 0.5) / (width * samplesPerAxis) - 0.5) * box.width;
      const x = box.centerX + along * cos - across * sin;
      const y = box.centerY + along * sin + across * cos;
      const index = (Math.floor(row / samplesPerAxis) * width + Math.floor(column / samplesPerAxis)) * 3;
      for (let channel = 0; channel < 3; channel += 1) {
        const share = sampleChannel(raster, x, y, channel) / (samplesPerAxis * samplesPerAxis);
        sums[index + channel] = (sums[index + channel] ?? 0) + share;
      }
    }
  }
  return { pixels: new Uint8Array(sums), width, height };
}
