import type { Fix } from '@roadtally/domain/routes/fixes';
import type { Coordinate } from '@roadtally/domain/routes/geometry';

import { createRandomInt } from './seeded-random';

const ORIGIN: Coordinate = { lat: 33.48, lng: -112.07 };
const METERS_PER_LAT_DEGREE = 111_319.5;
const METERS_PER_LNG_DEGREE = METERS_PER_LAT_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
const BLOCK_LENGTH_M = 300;
export const DRIVE_SPEED_M_PER_SECOND = 15;

/** Yields one position a second of an endless drive between random corners of a street grid. */
export function* generateDrive(seed: number): Generator<Coordinate, never> {
  const getRandomInt = createRandomInt(seed);
  let eastM = 0;
  let northM = 0;
  while (true) {
    const targetEastM = getRandomInt(-12, 12) * BLOCK_LENGTH_M;
    const targetNorthM = getRandomInt(-8, 8) * BLOCK_LENGTH_M;
    while (eastM !== targetEastM || northM !== targetNorthM) {
      const eastGapM = targetEastM - eastM;
      const northGapM = targetNorthM - northM;
      const isEastWest = getRandomInt(1, Math.abs(eastGapM) + Math.abs(northGapM)) <= Math.abs(eastGapM);
      for (let traveledM = 0; traveledM < BLOCK_LENGTH_M; traveledM += DRIVE_SPEED_M_PER_SECOND) {
        yield { lat: ORIGIN.lat + northM / METERS_PER_LAT_DEGREE, lng: ORIGIN.lng + eastM / METERS_PER_LNG_DEGREE };
        if (isEastWest) eastM += Math.sign(eastGapM) * DRIVE_SPEED_M_PER_SECOND;
        else northM += Math.sign(northGapM) * DRIVE_SPEED_M_PER_SECOND;
      }
    }
  }
}

/** Builds one fix a second, from `startTime` to `durationSeconds` later. */
export function buildDriveFixes(startTime: number, durationSeconds: number, seed = 1): Fix[] {
  const drive = generateDrive(seed);
  return Array.from({ length: durationSeconds + 1 }, (_value, second) => ({
    ...drive.next().value,
    t: startTime + second * 1000,
    accuracyM: 5,
  }));
}
