import { createDeterministicId } from './deterministic-id';
import type { Category, CategoryKind } from './ledger';

const DEFAULT_CATEGORY_KINDS = {
  fuel: 'fuel',
  charging: 'fuel',
  food: 'food',
  tolls: 'fees',
  parking: 'fees',
  maintenance: 'maintenance',
  phone: 'phone',
  insurance: 'insurance',
  fees: 'fees',
  other: 'other',
} satisfies Record<string, CategoryKind>;

export type DefaultCategoryKey = keyof typeof DEFAULT_CATEGORY_KINDS;

export function getDefaultCategoryId(key: DefaultCategoryKey): string {
  return createDeterministicId(`category:${key}`);
}

export function createDefaultCategories(getName: (key: DefaultCategoryKey) => string): Category[] {
  const keys = Object.keys(DEFAULT_CATEGORY_KINDS) as DefaultCategoryKey[];
  return keys.map((key, index) => {
    // Epoch timestamps lose to any edit; the index preserves the display order.
    const timestamp = new Date(index).toISOString();
    return {
      id: getDefaultCategoryId(key),
      name: getName(key),
      kind: DEFAULT_CATEGORY_KINDS[key],
      replacementId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
      deletedAt: null,
    };
  });
}
