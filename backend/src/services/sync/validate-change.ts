import type { User } from '@roadtally/domain/records/account';
import { describeIssue } from '@roadtally/domain/records/describe-issue';
import { isEntity, RECORD_SCHEMAS } from '@roadtally/domain/records/entities';
import { type Change, isPullOnlyEntity, type Rejection } from '@roadtally/domain/sync/protocol';
import { z } from 'zod';

const envelopeSchema = z
  .object({ entity: z.string().max(100).catch(''), record: z.record(z.string(), z.unknown()).catch({}) })
  .catch({ entity: '', record: {} });

function validateChange(input: unknown, user: Pick<User, 'id' | 'distanceUnit'>): Change | Rejection {
  const { entity, record } = envelopeSchema.parse(input);
  const id = typeof record.id === 'string' ? record.id : null;
  if (!isEntity(entity)) return { entity, id, reason: 'entity: Unknown entity' };
  if (isPullOnlyEntity(entity)) return { entity, id, reason: `entity: ${entity} is pull-only` };

  // A null field is treated as absent, so that it takes its default.
  const fields = Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));
  const result = RECORD_SCHEMAS[entity].safeParse({ odometerUnit: user.distanceUnit, ...fields });
  if (!result.success) return { entity, id, reason: describeIssue(result.error) };
  if (entity === 'profile' && result.data.id !== user.id) return { entity, id, reason: "id: Must equal the user's id" };
  if (entity === 'profile' && result.data.deletedAt !== null)
    return { entity, id, reason: 'deletedAt: A profile cannot be deleted' };
  return { entity, record: result.data } as Change;
}

/** Checks each record's own shape, so that one invalid record does not fail the batch. */
export function validateChanges(inputs: unknown[], user: User): { accepted: Change[]; rejected: Rejection[] } {
  const accepted: Change[] = [];
  const rejected: Rejection[] = [];
  let { distanceUnit } = user;
  for (const input of inputs) {
    const result = validateChange(input, { id: user.id, distanceUnit });
    if ('reason' in result) {
      rejected.push(result);
      continue;
    }
    accepted.push(result);
    // Later records in the batch default their odometerUnit to this profile's unit.
    if (result.entity === 'profile') distanceUnit = result.record.distanceUnit;
  }
  return { accepted, rejected };
}
