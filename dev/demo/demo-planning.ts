import type { Change } from '@roadtally/domain/sync/protocol';

import type { DemoContext } from './demo-work';

export function buildDemoPlanning(_context: DemoContext, _ledgerChanges: Change[]): Change[] {
  return [];
}
