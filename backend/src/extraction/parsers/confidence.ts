import { CONFIDENCE_THRESHOLD, type ExtractedField } from '@roadtally/domain/scan/extraction';

/** Review highlights every level below `clear`. */
export const CONFIDENCE = {
  /** Independent evidence agrees, such as a sum or a second occurrence. */
  confirmed: 0.97,
  /** Read once, but legibly, plausibly and with no close alternative. */
  clear: 0.85,
  /** The best of several candidates, or read with a doubtful character. */
  likely: 0.6,
  guessed: 0.3,
};

export function isConfident(field: ExtractedField<unknown> | undefined): boolean {
  return field !== undefined && field.confidence >= CONFIDENCE_THRESHOLD;
}
