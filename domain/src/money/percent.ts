/** Rounds down, so that a threshold shows only once it is reached. A negative `partMinor` gives 0. */
export function computeWholePercent(partMinor: number, totalMinor: number): number {
  return Math.max(0, Math.floor((partMinor * 100) / totalMinor));
}
