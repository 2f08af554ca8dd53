import { createRequire } from 'node:module';

import sharp from 'sharp';

const FONT_FILE = createRequire(import.meta.url).resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const WIDTH = 720;
const MARGIN = 50;
const ROW_PITCH = 70;

/** Renders rows of left-aligned text; what follows two spaces is right-aligned. */
export async function renderRows(rows: string[], { color = 'black', background = 'white', fontSize = 32 } = {}) {
  const cells = rows.flatMap((row, rowIndex) =>
    row.split('  ').map((text, columnIndex) => ({ text, rowIndex, columnIndex })),
  );
  const layers = await Promise.all(
    cells.map(async ({ text, rowIndex, columnIndex }) => {
      const markup = `<span foreground="${color}">${text}</span>`;
      const { data, info } = await sharp({
        text: { text: markup, font: `Inter ${fontSize}`, fontfile: FONT_FILE, rgba: true },
      })
        .png()
        .toBuffer({ resolveWithObject: true });
      return {
        input: data,
        left: columnIndex === 0 ? MARGIN : WIDTH - MARGIN - info.width,
        top: MARGIN + rowIndex * ROW_PITCH,
      };
    }),
  );
  const height = 2 * MARGIN + rows.length * ROW_PITCH;
  return sharp({ create: { width: WIDTH, height, channels: 3, background } })
    .composite(layers)
    .jpeg()
    .toBuffer();
}

export function renderReceipt() {
  return renderRows([
    'Harbor Fuel',
    '05/14/2026 7:05 PM',
    'Pump 4 Unleaded',
    'Gallons  10.286',
    'Price/gal  $3.499',
    'Subtotal  $35.99',
    'Tax  $1.20',
    'Total  $37.19',
    'Cash  $40.00',
    'Change  $2.81',
    'Thank you',
  ]);
}

export function buildExtractionBody(image: Buffer, fields: Record<string, string> = {}) {
  const body = new FormData();
  const allFields = { kind: 'receipt', locale: 'en-US', today: '2026-05-20', ...fields };
  for (const [name, value] of Object.entries(allFields)) body.set(name, value);
  body.set('image', new Blob([new Uint8Array(image)]), 'photo.jpg');
  return body;
}
