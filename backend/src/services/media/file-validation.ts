import sharp from 'sharp';

import { ApiError } from '../../errors';

const MAX_IMAGE_PIXELS = 25_000_000;
// JPEG, PNG or WebP. Checked first so that no other decoder, such as SVG's, parses an upload.
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTES = 12;
const PDF_SIGNATURE = '%PDF-';

/** Checks format and pixel count from the header, without decoding, and returns the MIME type. */
export async function validateImage(content: Buffer): Promise<string> {
  const hasSignature = IMAGE_SIGNATURE.test(content.toString('latin1', 0, SIGNATURE_BYTES));
  const metadata = hasSignature
    ? await sharp(content, { limitInputPixels: false })
        .metadata()
        .catch(() => null)
    : null;
  if (metadata === null) {
    throw new ApiError(415, 'unsupported_file', 'The file content is not a JPEG, PNG or WebP image.');
  }
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    throw new ApiError(413, 'too_large', `The image exceeds ${MAX_IMAGE_PIXELS} pixels.`);
  }
  return `image/${metadata.format}`;
}

export async function validateImageOrPdf(content: Buffer): Promise<string> {
  const isPdf = content.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE;
  return isPdf ? 'application/pdf' : validateImage(content);
}
