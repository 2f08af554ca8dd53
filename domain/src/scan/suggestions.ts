import { parseISO } from 'date-fns/parseISO';

import { getDefaultCategoryId } from '../records/default-categories';
import type { Category, Platform } from '../records/ledger';
import { normalizeName } from '../records/names';
import { formatCalendarDate } from '../time/dates';
import { getPeriod } from '../time/periods';
import { getUncertainty, type Suggestion } from './confidence';
import type { ExtractedFields, ScanKind } from './extraction';

// Noon stays on the same calendar day in nearby time zones.
const DEFAULT_TIME = '12:00';

/** Suggests the transaction's ISO instant. It is never on a later day than `capturedAt`. */
export function suggestDate(kind: ScanKind, fields: ExtractedFields, capturedAt: string): Suggestion<string> {
  const { date, time, periodStart } = fields;
  // A pump display shows no date, so its absence is not a reading failure.
  if (date === undefined) return { value: capturedAt, uncertainty: kind === 'fuel' ? null : 'notFound' };

  const captureDay = formatCalendarDate(new Date(capturedAt));
  const uncertainty = getUncertainty(date);
  if (date.value > captureDay) {
    const isPeriodInProgress = periodStart !== undefined && periodStart.value <= captureDay;
    return { value: capturedAt, uncertainty: isPeriodInProgress ? uncertainty : 'notFound' };
  }

  const printedTime = getUncertainty(time) === null ? time?.value : undefined;
  if (printedTime === undefined && date.value === captureDay) return { value: capturedAt, uncertainty };
  return { value: parseISO(`${date.value}T${printedTime ?? DEFAULT_TIME}`).toISOString(), uncertainty };
}

/** Suggests a statement's first day (YYYY-MM-DD). Without a usable one, it is the Monday before `endAt`. */
export function suggestPeriodStart({ periodStart }: ExtractedFields, endAt: string): Suggestion<string> {
  const end = new Date(endAt);
  if (periodStart !== undefined && periodStart.value <= formatCalendarDate(end)) {
    return { value: periodStart.value, uncertainty: getUncertainty(periodStart) };
  }
  return { value: formatCalendarDate(getPeriod('week', end).start), uncertainty: 'notFound' };
}

export function suggestCategoryId(
  kind: ScanKind,
  fields: ExtractedFields,
  categories: readonly Pick<Category, 'id' | 'kind'>[],
): Suggestion<string | null> {
  const field = kind === 'fuel' ? ({ value: 'fuel', confidence: 1 } as const) : fields.categoryKind;
  const candidates = categories.filter((category) => category.kind === field?.value);
  // Several categories can share a kind. Without a subcategory, the general one, such as Fees, is the safest.
  const subcategoryId = fields.subcategory && getDefaultCategoryId(fields.subcategory.value);
  const category =
    candidates.find(({ id }) => id === subcategoryId) ??
    candidates.find((candidate) => candidate.id === getDefaultCategoryId(candidate.kind)) ??
    candidates[0];
  if (category === undefined) return { value: null, uncertainty: 'notFound' };
  return { value: category.id, uncertainty: getUncertainty(field) };
}

function normalizePlatformName(name: string): string {
  return normalizeName(name).replaceAll(' ', '');
}

/** A partial match, such as "Uber Eats" for "Uber", has low confidence. */
export function suggestPlatformId(
  { platform: field }: ExtractedFields,
  platforms: readonly Pick<Platform, 'id' | 'name'>[],
): Suggestion<string | null> {
  if (field === undefined) return { value: null, uncertainty: 'notFound' };
  const extractedName = normalizePlatformName(field.value);
  const candidates = platforms.map(({ id, name }) => ({ id, name: normalizePlatformName(name) }));

  const exactMatch = candidates.find(({ name }) => name === extractedName);
  if (exactMatch) return { value: exactMatch.id, uncertainty: getUncertainty(field) };

  const partialMatch = candidates.find(({ name }) => name.startsWith(extractedName) || extractedName.startsWith(name));
  if (partialMatch) return { value: partialMatch.id, uncertainty: 'lowConfidence' };
  return { value: null, uncertainty: 'notFound' };
}
