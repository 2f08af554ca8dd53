import { normalizeNumberText } from '../input/decimal';
import { budgetSchema } from '../records/planning';

/** Parses a whole percentage from 1 to 100, with or without its sign. Returns null for anything else. */
export function parseAlertPercent(text: string): number | null {
  const digits = /^%? ?(\d{1,3})(?:[.,]0{0,2})? ?[%٪]?$/.exec(normalizeNumberText(text))?.[1];
  return budgetSchema.shape.alertAtPct.safeParse(Number(digits)).data ?? null;
}
