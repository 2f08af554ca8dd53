import type { Platform } from '@roadtally/domain/records/ledger';
import { findByName } from '@roadtally/domain/records/names';

import { getNextPlatformColor } from '@/theme/colors';

import { listRecords } from './records';
import type { Writer } from './writer';

/** Creates a platform, or restores and returns the existing one with an equivalent name. */
export async function addPlatform(writer: Writer, name: string, color?: string): Promise<Platform> {
  const platforms = await listRecords(writer.tx, 'platform');
  const existing = findByName(platforms, name);
  if (existing) return writer.update('platform', existing.id, { archived: false, color });
  return writer.save('platform', writer.createId(), { name, color: color ?? getNextPlatformColor(platforms.length) });
}
