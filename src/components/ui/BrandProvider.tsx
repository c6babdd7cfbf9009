import { createContext, useContext, type ReactNode } from 'react';

export type Brand = { name: string; logoUrl: string | null };

const BrandContext = createContext<Brand | null>(null);

export function BrandProvider({ brand, children }: { brand: Brand | null; children: ReactNode }) {
  return <BrandContext value={brand}>{children}</BrandContext>;
}

/** Null until the user has an institute. */
export function useBrand(): Brand | null {
  return useContext(BrandContext);
}
