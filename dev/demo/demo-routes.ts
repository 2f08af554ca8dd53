import type { Change } from '@roadtally/domain/sync/protocol';

export function addDemoRoutes(changes: Change[]): Change[] {
  return changes;
}
