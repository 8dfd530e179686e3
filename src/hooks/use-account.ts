import type { Me } from '@/lib/api/account';
import { selectMe } from '@/stores/slices/account';

import { useAppSelector } from './use-store';

/** The signed-in account as last heard of, or null. Invalidating the tag `Me` refreshes it. */
export function useAccount(): Me | null {
  return useAppSelector(selectMe);
}
