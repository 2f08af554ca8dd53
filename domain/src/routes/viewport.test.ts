import fc from 'fast-check';
import { expect, test } from 'vitest';

import { projectPath } from './viewport';

test('centers a single point', () => {
  expect(projectPath([{ lat: 40, lng: -75 }], 300, 200)).toEqual([{ x: 150, y: 100 }]);
});

test('draws a north-east diagonal at 45 degrees, far from the equator too', () => {
  const path = [
    { lat: 59.95, lng: 10 },
    { lat: 60.05, lng: 10.2 },
  ];
  expect(projectPath(path, 300, 200)).toEqual([
    { x: expect.closeTo(70), y: expect.closeTo(180) },
    { x: expect.closeTo(230), y: expect.closeTo(20) },
  ]);
});

test('keeps any path inside the box', () => {
  const coordinate = fc.record({
    lat: fc.integer({ min: -8_000_000, max: 8_000_000 }).map((value) => value / 1e5),
    lng: fc.integer({ min: -18_000_000, max: 18_000_000 }).map((value) => value / 1e5),
  });
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1 }), (path) =>
      projectPath(path, 300, 200).every(({ x, y }) => x > 0 && x < 300 && y > 0 && y < 200),
    ),
  );
});
