import { getDefaultCategoryId } from '@roadtally/domain/records/default-categories';
import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { Category, CategoryKind } from '@roadtally/domain/records/ledger';

import type { Catalog } from '@/db/catalog';
import { i18n } from '@/i18n/i18n';

import type { IconName } from './Icon';
import type { Option } from './option';

export const CATEGORY_KIND_ICONS: Record<CategoryKind, IconName> = {
  fuel: 'water-outline',
  maintenance: 'construct-outline',
  phone: 'phone-portrait-outline',
  food: 'fast-food-outline',
  fees: 'card-outline',
  insurance: 'shield-checkmark-outline',
  other: 'pricetag-outline',
};

const DEFAULT_CATEGORY_ICONS: Partial<Record<string, IconName>> = {
  [getDefaultCategoryId('charging')]: 'flash-outline',
  [getDefaultCategoryId('tolls')]: 'trail-sign-outline',
  [getDefaultCategoryId('parking')]: 'car-outline',
};

export function getCategoryIcon(category: Category | undefined): IconName {
  return DEFAULT_CATEGORY_ICONS[category?.id ?? ''] ?? CATEGORY_KIND_ICONS[category?.kind ?? 'other'];
}

/** Archived platforms are listed only when they are in `selectedIds`. */
export function getPlatformOptions(
  { platforms }: Catalog,
  selectedIds: readonly (string | null)[] = [],
): Option<string>[] {
  return platforms
    .filter((platform) => !platform.archived || selectedIds.includes(platform.id))
    .map((platform) => ({ value: platform.id, label: platform.name, dotColor: platform.color }));
}

export function getCategoryOptions({ categories }: Catalog): Option<string>[] {
  return categories.map((category) => ({ value: category.id, label: category.name, icon: getCategoryIcon(category) }));
}

/** Ends with a "No vehicle" option whose value is null. */
export function getVehicleOptions({ vehicles }: Catalog): Option<string | null>[] {
  return [
    ...vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicle.name })),
    { value: null, label: i18n.t('terms.noVehicle') },
  ];
}

export function getDistanceUnitOptions(): Option<DistanceUnit>[] {
  return (['mi', 'km'] as const).map((unit) => ({ value: unit, label: i18n.t(`units.${unit}.name`) }));
}

export function formatPlatformNames({ platformsById }: Catalog, platformIds: readonly string[]): string {
  return platformIds.flatMap((id) => platformsById[id]?.name ?? []).join(', ');
}
