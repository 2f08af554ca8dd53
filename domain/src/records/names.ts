/** Reduces text to the form used for comparison: case, width and extra whitespace are ignored. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function findByName<Item extends { name: string }>(items: readonly Item[], name: string): Item | undefined {
  const normalizedName = normalizeName(name);
  return items.find((item) => normalizeName(item.name) === normalizedName);
}
