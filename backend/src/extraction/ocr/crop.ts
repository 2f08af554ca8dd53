import type { Box } from './box';
import type { Raster } from './raster';

const MAX_SAMPLES_PER_AXIS = 3;

/** Resamples the content of `box` into an upright raster of `width` × `height`, with bilinear interpolation. */
export function cropRaster(source: Raster, box: Box, width: number, height: number): Raster {
  const { pixels } = source;
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Averaging several samples per pixel prevents aliasing when the box is scaled down.
  const samplesPerAxis = Math.min(Math.max(Math.round(box.height / height), 1), MAX_SAMPLES_PER_AXIS);
  const sampleWeight = 1 / samplesPerAxis ** 2;
  const sums = new Float32Array(width * height * 3);

  for (let row = 0; row < height * samplesPerAxis; row += 1) {
    const across = ((row + 0.5) / (height * samplesPerAxis) - 0.5) * box.height;
    for (let column = 0; column < width * samplesPerAxis; column += 1) {
      const along = ((column + 0.5) / (width * samplesPerAxis) - 0.5) * box.width;
      // A point outside the source takes the nearest edge pixel.
      const x = Math.min(Math.max(box.centerX + along * cos - across * sin - 0.5, 0), source.width - 1);
      const y = Math.min(Math.max(box.centerY + along * sin + across * cos - 0.5, 0), source.height - 1);
      const rightWeight = x - Math.floor(x);
      const lowerWeight = y - Math.floor(y);
      const upperStart = (Math.floor(y) * source.width + Math.floor(x)) * 3;
      const lowerStart = (Math.ceil(y) * source.width + Math.floor(x)) * 3;
      const targetStart = (Math.floor(row / samplesPerAxis) * width + Math.floor(column / samplesPerAxis)) * 3;
      for (let channel = 0; channel < 3; channel += 1) {
        const upper = interpolatePixel(pixels[upperStart + channel], pixels[upperStart + channel + 3], rightWeight);
        const lower = interpolatePixel(pixels[lowerStart + channel], pixels[lowerStart + channel + 3], rightWeight);
        const sum = sums[targetStart + channel] ?? 0;
        sums[targetStart + channel] = sum + interpolatePixel(upper, lower, lowerWeight) * sampleWeight;
      }
    }
  }
  return { pixels: new Uint8Array(sums), width, height };
}

function interpolatePixel(start = 0, end = 0, endWeight: number): number {
  return start + (end - start) * endWeight;
}
