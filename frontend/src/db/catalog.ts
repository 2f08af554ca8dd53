import type { Profile } from '@roadtally/domain/records/account';
import type { Category, Platform } from '@roadtally/domain/records/ledger';
import type { Vehicle } from '@roadtally/domain/records/vehicles';

import type { Database, Topic } from './database';
import { listRecords } from './records';
import { categories, platforms } from './schema/ledger';

export const CATALOG_TOPICS: Topic[] = ['profile', 'platform', 'category', 'vehicle'];

/** The small reference tables that most screens need. */
export interface Catalog {
  profile: Profile | null;
  /** Includes archived platforms. */
  platforms: Platform[];
  categories: Category[];
  vehicles: Vehicle[];
  /** The lookups include deleted records, so a transaction synced after a deletion keeps its label. */
  platformsById: Partial<Record<string, Platform>>;
  categoriesById: Partial<Record<string, Category>>;
}

export async function readCatalog(db: Database): Promise<Catalog> {
  const [profiles, vehicles, allPlatforms, allCategories] = await Promise.all([
    listRecords(db, 'profile'),
    listRecords(db, 'vehicle'),
    db.select().from(platforms).orderBy(platforms.createdAt, platforms.name),
    db.select().from(categories).orderBy(categories.createdAt, categories.name),
  ]);
  return {
    profile: profiles[0] ?? null,
    vehicles,
    platforms: allPlatforms.filter((platform) => platform.deletedAt === null),
    categories: allCategories.filter((category) => category.deletedAt === null),
    platformsById: Object.fromEntries(allPlatforms.map((platform) => [platform.id, platform])),
    categoriesById: Object.fromEntries(allCategories.map((category) => [category.id, category])),
  };
}
