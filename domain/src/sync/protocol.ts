import type { User } from '../records/account';
import type { Entity, RecordOf } from '../records/entities';

export const MAX_PUSH_CHANGES = 500;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;

/** Entities whose records own a stored file. The file's storage key is the record's id. */
export const FILE_ENTITIES = ['attachment', 'report'] as const;
export type FileEntity = (typeof FILE_ENTITIES)[number];

export function isFileEntity(entity: string): entity is FileEntity {
  return FILE_ENTITIES.some((fileEntity) => fileEntity === entity);
}

/** Only the server creates records of a pull-only entity. */
export function isPullOnlyEntity(entity: Entity): boolean {
  return entity === 'chatMessage';
}

export type Change = { [Name in Entity]: { entity: Name; record: RecordOf<Name> } }[Entity];

export interface Rejection {
  entity: string;
  id: string | null;
  reason: string;
}

export interface PushResponse {
  rejected: Rejection[];
  /** Absent when no record was valid. */
  checkpoint?: string;
}

export interface PullResponse {
  changes: Change[];
  cursor: string;
  hasMore: boolean;
  /** Sent back with the next call, which fails with `history_lost` when the server no longer has this state. */
  checkpoint: string;
  /** Records after this page. Counted on the first page only, for the progress bar. */
  remainingCount?: number;
  isPro: boolean;
  proExpiresAt: string | null;
  user: User;
  /** Lets a new phone skip onboarding before the profile's page arrives. */
  isOnboarded: boolean;
}

export function groupByEntity(changes: readonly Change[]): Map<Entity, RecordOf<Entity>[]> {
  const groups = new Map<Entity, RecordOf<Entity>[]>();
  for (const { entity, record } of changes) {
    const records = groups.get(entity) ?? [];
    records.push(record);
    groups.set(entity, records);
  }
  return groups;
}
