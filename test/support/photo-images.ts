import { createRequire } from 'node:module';

import sharp from 'sharp';

// The app's own font, so the image does not depend on the fonts that the machine has.
const FONT_PATH = createRequire(import.meta.url).resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
const MARGIN_PX = 70;

/** Returns a sharp pipeline, so the caller chooses the format and metadata. */
export function createBlankImage(width = 300, height = 400) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}

export function createBlankJpeg(width?: number, height?: number) {
  return createBlankImage(width, height).jpeg().toBuffer();
}

/** Renders `lines` as black text on white paper. */
export function renderReceiptJpeg(lines: string[]) {
  const text = {
    text: lines.join('\n'),
    font: 'Inter Medium 12',
    fontfile: FONT_PATH,
    dpi: 220,
    spacing: 24,
    rgba: true,
  };
  return sharp({ text })
    .flatten({ background: 'white' })
    .extend({ top: MARGIN_PX, right: MARGIN_PX, bottom: MARGIN_PX, left: MARGIN_PX, background: 'white' })
    .jpeg()
    .toBuffer();
}

export function encodeDataUri(jpeg: Buffer) {
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
