import type { Change } from '@roadtally/domain/sync/protocol';

import { buildDemoGoals } from './demo-goals';
import { buildDemoLimits } from './demo-limits';
import type { DemoContext } from './demo-work';

/** Builds limits and goals in every state, whatever the date. */
export function buildDemoPlanning({ now }: DemoContext, ledgerChanges: Change[]): Change[] {
  return [...buildDemoLimits(now, ledgerChanges), ...buildDemoGoals(now)];
}
