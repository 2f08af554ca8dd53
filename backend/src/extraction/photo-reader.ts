import type { ExtractedFields, ScanKind } from '@roadtally/domain/scan/extraction';

/** What the phone knows that helps to interpret a photo. */
export interface ReadingHints {
  locale: string;
  /** YYYY-MM-DD in the phone's time zone. */
  today: string;
  currency?: string;
  lastOdometer?: number;
}

export interface ReadRequest extends ReadingHints {
  image: Uint8Array;
  kind: ScanKind;
}

export interface PhotoReader {
  /**
   * Resolves to no fields when the photo shows nothing plausible for `request.kind`.
   * Rejects with a 503 ApiError, `reader_busy` or `reader_unavailable`.
   */
  readPhoto: (request: ReadRequest) => Promise<ExtractedFields>;
  close: () => Promise<void>;
}
