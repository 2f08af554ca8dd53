const AMOUNT_ROUNDING = 0.0051;

/** Checks volume × unit price against `amount`, allowing for the rounding of the displayed volume and amount. */
export function matchesSaleAmount(
  amount: number,
  volume: { value: number; decimals: number },
  unitPrice: number,
): boolean {
  const volumeRounding = 0.5 / 10 ** volume.decimals;
  return Math.abs(volume.value * unitPrice - amount) <= volumeRounding * unitPrice + AMOUNT_ROUNDING;
}
