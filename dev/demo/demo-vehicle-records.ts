import type { Change } from '@roadtally/domain/sync/protocol';

import type { DemoContext } from './demo-work';

export function buildDemoVehicleRecords(_context: DemoContext): Change[] {
  return [];
}
