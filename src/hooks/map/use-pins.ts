/** The two pins of the soldier on screen, and the ways to set them. */
import { useEffect, useEffectEvent, useState } from 'react';

import type { LocationProblem } from '@/device/location/types';
import { notify } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { End, Pin } from '@/lib/map/places';
import type { Point } from '@/lib/map/point';
import { commonWords } from '@/locales/common';
import { mapWords } from '@/locales/map';
import {
  ownPinCleared,
  ownPinPlaced,
  selectOwnPin,
  selectUnit,
  unitCleared,
  unitPlaced,
} from '@/stores/slices/places';
import type { WriteResult } from '@/stores/storage/status';

export interface Pins {
  at: Record<End, Pin | undefined>;
  /** How the last search for the device's position stands, unless it succeeded. */
  search: 'locating' | LocationProblem | undefined;
  locate(): void;
  place(end: End, point: Point): Promise<WriteResult>;
  remove(end: End): Promise<WriteResult>;
}

export function usePins(): Pins {
  const { location } = useDevice();
  const { soldier } = useSoldier();
  const save = useSave();
  const t = useWords(mapWords);
  const common = useWords(commonWords);
  const own = useAppSelector(selectOwnPin) ?? undefined;
  const unit = useAppSelector((state) => selectUnit(state, soldier.id));
  const at = { own, unit };

  // Using location on base can break a soldier's orders, so his version waits for a tap.
  const unasked = soldier.version !== 'soldier' && !own?.byHand;
  const [search, setSearch] = useState<Pins['search']>(unasked ? 'locating' : undefined);

  function place(end: End, point: Point, byHand = true): Promise<WriteResult> {
    if (end === 'unit') return save(unitPlaced({ ...point, soldierId: soldier.id }));
    // Ends a search that is under way, so that a late fix cannot move this pin.
    setSearch(undefined);
    return save(ownPinPlaced({ ...point, byHand }));
  }

  const offerUndo = (text: string, end: End, pin: Pin): void =>
    notify(text, { label: common('undo'), onPress: () => place(end, pin, own?.byHand) });

  const keepFix = useEffectEvent(async (point: Point) => {
    const { ok } = await save(ownPinPlaced({ ...point, byHand: false }));
    if (ok && own?.byHand) offerUndo(t('moved'), 'own', own);
  });

  useEffect(() => {
    if (search !== 'locating') return;
    let wanted = true;
    void location.locate().then((answer) => {
      if (!wanted) return;
      if ('point' in answer) void keepFix(answer.point);
      setSearch('problem' in answer ? answer.problem : undefined);
    });
    return () => void (wanted = false);
  }, [location, search]);

  async function remove(end: End): Promise<WriteResult> {
    const pin = at[end];
    const removed = await save(end === 'unit' ? unitCleared(soldier.id) : ownPinCleared());
    if (removed.ok && pin) offerUndo(t('removed'), end, pin);
    return removed;
  }

  return { at, search, locate: () => setSearch('locating'), place, remove };
}
