import { createDeterministicId } from '@roadtally/domain/records/deterministic-id';

import { createRandomInt } from '../../../dev/demo/seeded-random';

export function createRandom(seed: number) {
  const drawInt = createRandomInt(seed);
  let idCount = 0;
  return {
    drawInt,
    drawBoolean: (truePercent = 50) => drawInt(1, 100) <= truePercent,
    /** Returns undefined for an empty array. */
    drawItem: <Item>(items: readonly Item[]) => items[drawInt(0, Math.max(0, items.length - 1))] as Item,
    createId: () => createDeterministicId(`simulation:${seed}:${idCount++}`),
  };
}

export type Random = ReturnType<typeof createRandom>;
