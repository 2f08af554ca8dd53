import { PAPER, type Printer } from '@/device/printer';

import { createImagePdf, type PageImage } from './image-pdf';

const CSS_PIXELS_PER_POINT = 96 / 72;
// About 170 dpi, which keeps a year of two shifts a day below the server's upload limit.
const IMAGE_SCALE = 1.75;
const JPEG_QUALITY = 0.8;

/** Wraps `page` in an SVG, which is the only way to draw HTML on a canvas. */
function createPageSvg(page: Element): string {
  const width = PAPER.widthPt * CSS_PIXELS_PER_POINT;
  const height = PAPER.heightPt * CSS_PIXELS_PER_POINT;
  const nodes = [...page.ownerDocument.querySelectorAll('style'), page];
  const markup = nodes.map((node) => new XMLSerializer().serializeToString(node)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * IMAGE_SCALE}" height="${height * IMAGE_SCALE}">
    <rect width="100%" height="100%" fill="white" />
    <foreignObject width="100%" height="100%">
      <body xmlns="http://www.w3.org/1999/xhtml" style="padding: ${PAPER.marginPt}pt">${markup}</body>
    </foreignObject>
  </svg>`;
}

async function rasterizePage(page: Element): Promise<PageImage> {
  // XML rejects the control characters that HTML accepts.
  const svg = createPageSvg(page).replace(/\p{Cc}/gu, ' ');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { jpeg, widthPx: canvas.width, heightPx: canvas.height };
}

/** A web page cannot print to a file, so this produces a PDF with one image per page. It works offline. */
export const browserPrinter: Printer = {
  printToFile: async (html) => {
    // Browser tests read this to print the same HTML with Chromium's own PDF engine.
    sessionStorage.setItem('lastPrintedHtml', html);
    const images: PageImage[] = [];
    for (const page of new DOMParser().parseFromString(html, 'text/html').body.children) {
      images.push(await rasterizePage(page));
    }
    return URL.createObjectURL(createImagePdf(images));
  },
};
