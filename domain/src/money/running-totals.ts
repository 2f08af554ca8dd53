/** Returns the total after each of `amountsMinor`. */
export function computeRunningTotals(amountsMinor: number[]): number[] {
  const totals: number[] = [];
  for (const amountMinor of amountsMinor) totals.push((totals.at(-1) ?? 0) + amountMinor);
  return totals;
}
