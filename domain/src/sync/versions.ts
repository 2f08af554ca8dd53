import type { BaseRecord } from '../records/fields';

type Version = Pick<BaseRecord, 'updatedAt' | 'deletedAt'>;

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

/** Positive when `left` supersedes `right`: a tombstone beats any edit, then the later `updatedAt` wins. */
export function compareVersions(left: Version, right: Version): number {
  return (
    Number(left.deletedAt !== null) - Number(right.deletedAt !== null) || compareText(left.updatedAt, right.updatedAt)
  );
}

/** A total order: equal versions are ordered by content, and 0 means the records are identical. */
export function compareRecords(left: BaseRecord, right: BaseRecord): number {
  return compareVersions(left, right) || compareText(serializeCanonically(left), serializeCanonically(right));
}

/** Returns an `updatedAt` later than `previousUpdatedAt`, even when the clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}
