import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns an integer from `min` to `max`, inclusive. */
export type RandomInt = (min: number, max: number) => number;

export function createRandomInt(seed: number): RandomInt {
  const generator = mersenne(seed);
  return (min, max) => uniformInt(generator, min, max);
}
