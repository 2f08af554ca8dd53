import type { BaseRecord } from '../records/fields';

type Version = Pick<BaseRecord, 'updatedAt' | 'deletedAt'> & { status?: string };

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Serializes with sorted keys, so the result does not depend on property order. */
function serializeCanonically(record: BaseRecord): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    value === null || typeof value !== 'object' || Array.isArray(value)
      ? value
      : Object.fromEntries(Object.entries(value).sort(([left], [right]) => compareText(left, right))),
  );
}

/** Deleting a record and ending a shift are final: an edit from a phone that had not seen them cannot undo them. */
function getFinality({ deletedAt, status }: Version): number {
  if (deletedAt !== null) return 2;
  return status === 'closed' ? 1 : 0;
}

/** Positive when `left` supersedes `right`: the more final version wins, then the later `updatedAt`. */
export function compareVersions(left: Version, right: Version): number {
  return getFinality(left) - getFinality(right) || compareText(left.updatedAt, right.updatedAt);
}

/** A total order: equal versions are ordered by content, and 0 means the records are identical. */
export function compareRecords(left: BaseRecord, right: BaseRecord): number {
  return compareVersions(left, right) || compareText(serializeCanonically(left), serializeCanonically(right));
}

/** Returns an `updatedAt` later than `previousUpdatedAt`, even when the clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}
