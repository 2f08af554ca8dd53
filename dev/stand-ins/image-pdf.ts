import { PAPER } from '@/device/printer';

export interface PageImage {
  jpeg: Blob;
  widthPx: number;
  heightPx: number;
}

// Objects 1 to 3 are the catalog, the page tree and the shared content stream. Each page adds two.
const FIRST_PAGE_OBJECT_NUMBER = 4;

function createStream(dictionaryEntries: string, content: Blob): Blob {
  return new Blob([`<< ${dictionaryEntries} /Length ${content.size} >>\nstream\n`, content, '\nendstream']);
}

function getPageObjectNumber(pageIndex: number): number {
  return FIRST_PAGE_OBJECT_NUMBER + 2 * pageIndex;
}

function createPageObjects({ jpeg, widthPx, heightPx }: PageImage, pageIndex: number): BlobPart[] {
  const resources = `<< /XObject << /PageImage ${getPageObjectNumber(pageIndex) + 1} 0 R >> >>`;
  const encoding = '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode';
  return [
    `<< /Type /Page /Parent 2 0 R /Contents 3 0 R /Resources ${resources} >>`,
    createStream(`/Type /XObject /Subtype /Image /Width ${widthPx} /Height ${heightPx} ${encoding}`, jpeg),
  ];
}

/** Numbers `objects` from 1 and appends their cross-reference table. */
function serializePdf(objects: BlobPart[]): Blob {
  let body = new Blob(['%PDF-1.4\n']);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.size).padStart(10, '0')} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, object, '\nendobj\n']);
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, crossReferences, trailer], { type: 'application/pdf' });
}

/** Creates a PDF in which each of `images` fills one page. */
export function createImagePdf(images: PageImage[]): Blob {
  const { widthPt, heightPt } = PAPER;
  const pageReferences = images.map((_image, index) => `${getPageObjectNumber(index)} 0 R`).join(' ');
  return serializePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${images.length} /MediaBox [0 0 ${widthPt} ${heightPt}] >>`,
    createStream('', new Blob([`${widthPt} 0 0 ${heightPt} 0 0 cm /PageImage Do`])),
    ...images.flatMap(createPageObjects),
  ]);
}
