import type { ExtractedFields } from '@roadtally/domain/scan/extraction';

import type { Phone } from './phone';

const EXTRACTIONS_PATTERN = '**/api/v1/extractions';

export function createConfidentField<const Value>(value: Value) {
  return { value, confidence: 0.95 };
}

export function createUncertainField<const Value>(value: Value) {
  return { value, confidence: 0.4 };
}

/** Answers the phone's extraction requests with `fields`. */
export async function stubExtraction(phone: Phone, fields: ExtractedFields) {
  await phone.page.route(EXTRACTIONS_PATTERN, (route) => route.fulfill({ json: { fields } }));
}

export async function stubExtractionError(phone: Phone, status: number, code: string) {
  await phone.page.route(EXTRACTIONS_PATTERN, (route) =>
    route.fulfill({ status, json: { error: { code, message: code } } }),
  );
}

/** Like `stubExtraction`, but responses wait until the returned function is called. */
export async function stubDelayedExtraction(phone: Phone, fields: ExtractedFields) {
  let releaseResponses = () => {};
  const released = new Promise<void>((resolve) => (releaseResponses = resolve));
  await phone.page.route(EXTRACTIONS_PATTERN, async (route) => {
    await released;
    await route.fulfill({ json: { fields } });
  });
  return releaseResponses;
}
