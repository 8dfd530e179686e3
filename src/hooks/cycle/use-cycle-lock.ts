/** The period note's lock. One unlocking opens every screen, until the app leaves the foreground. */
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Availability, Unlock } from '@/device/unlock/types';
import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';
import { cycleWords } from '@/locales/cycle';
import { cycleLockSet, selectCycleLocked } from '@/stores/slices/cycle';

interface Door {
  availability?: Availability;
  proven: boolean;
  /** iOS pictures the app for its switcher while the app is merely inactive. */
  inFront: boolean;
}

function watchDoor(unlock: Unlock) {
  let door: Door = { proven: false, inFront: true };
  const listeners = new Set<() => void>();

  function change(to: Partial<Door>): void {
    door = { ...door, ...to };
    listeners.forEach((listener) => listener());
  }

  async function look(): Promise<void> {
    change({ availability: await unlock.availability().catch(() => 'ready' as const) });
  }

  // Never removed: the note must lock even while none of its screens is open.
  AppState.addEventListener('change', (state) => {
    change({ inFront: state === 'active', proven: door.proven && state !== 'background' });
    if (state === 'active') void look();
  });

  return {
    change,
    look,
    read: (): Door => door,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const doors = new WeakMap<Unlock, ReturnType<typeof watchDoor>>();

function doorOf(unlock: Unlock): ReturnType<typeof watchDoor> {
  if (!doors.has(unlock)) doors.set(unlock, watchDoor(unlock));
  return doors.get(unlock)!;
}

interface CycleLock {
  availability?: Availability;
  /** The user's setting, where this device can apply it. */
  enabled: boolean;
  /** Nothing of the note may be shown or copied. */
  shut: boolean;
  open(): Promise<boolean>;
  setEnabled(enabled: boolean): Promise<void>;
}

export function useCycleLock(): CycleLock {
  const t = useWords(cycleWords);
  const common = useWords(commonWords);
  const save = useSave();
  const { unlock } = useDevice();
  const door = doorOf(unlock);
  const { availability, proven, inFront } = useSyncExternalStore(door.subscribe, door.read);
  // A device that cannot ask must not shut its owner out for good.
  const enabled = useAppSelector(selectCycleLocked) && (availability ?? 'ready') === 'ready';

  useEffect(() => void door.look(), [door]);

  async function open(): Promise<boolean> {
    const owner = await unlock.ask(t('lock.prompt'), common('cancel')).catch(() => false);
    if (owner) door.change({ proven: true });
    else notifyError(t('lock.refused'));
    return owner;
  }

  return {
    availability,
    enabled,
    shut: enabled && !(proven && inFront),
    open,
    async setEnabled(next) {
      if (!next || (await open())) await save(cycleLockSet(next));
    },
  };
}
