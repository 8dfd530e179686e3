import type { SavedData } from '@/constants/route-table';
import { useAppSelector } from '@/hooks/use-store';

import { useBlockingParts } from './use-unreadable';

export function useSavedData(): SavedData {
  const unreadable = useBlockingParts().length > 0;
  const hasSoldier = useAppSelector((state) => state.soldiers.list.length > 0);
  return unreadable ? 'unreadable' : hasSoldier ? 'soldier' : 'noSoldier';
}
