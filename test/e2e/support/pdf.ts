import type { Browser } from '@playwright/test';
import jsQR from 'jsqr';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

// 144 dpi.
const RENDER_SCALE = 2;

function openPdf(pdf: Buffer) {
  return getDocument({ data: new Uint8Array(pdf) }).promise;
}

/** Prints `html` with Chromium's PDF engine, which is also the one in Android's WebView. */
export async function printHtmlToPdf(browser: Browser, html: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

/** Returns the text of each page, with whitespace collapsed. */
export async function readPageTexts(pdf: Buffer) {
  const document = await openPdf(pdf);
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
    pageTexts.push(text.replace(/\s+/g, ' '));
  }
  return pageTexts;
}

/** Renders the first page and decodes the QR code from its pixels. */
export async function renderFirstPage(pdf: Buffer) {
  const document = await openPdf(pdf);
  const page = await document.getPage(1);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const { canvas, context } = document.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvasContext: context, viewport }).promise;
  const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
  return { png: canvas.toBuffer('image/png') as Buffer, qrText: jsQR(data, width, height)?.data };
}
