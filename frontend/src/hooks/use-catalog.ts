import { createContext, use } from 'react';

import type { Catalog } from '@/db/catalog';

export const CatalogContext = createContext<Catalog | null>(null);

/** The account's platforms, categories and vehicles, available without a loading state. */
export function useCatalog(): Catalog {
  const catalog = use(CatalogContext);
  if (catalog === null) throw new Error('useCatalog() requires CatalogContext');
  return catalog;
}
