import { CONFIDENCE_THRESHOLD, type ExtractedField } from './extraction';

/** Why Review highlights a field. */
export type Uncertainty = 'lowConfidence' | 'notFound';

/** The value that Review prefills. `uncertainty` is null when the value needs no highlight. */
export interface Suggestion<Value> {
  value: Value;
  uncertainty: Uncertainty | null;
}

export function getUncertainty(field: ExtractedField<unknown> | undefined): Uncertainty | null {
  if (field === undefined) return 'notFound';
  return field.confidence < CONFIDENCE_THRESHOLD ? 'lowConfidence' : null;
}
