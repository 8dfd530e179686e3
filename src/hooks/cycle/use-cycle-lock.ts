/** The period note's lock. One unlocking lasts until the user leaves the note or the app. */
import { usePathname } from 'expo-router';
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
  let screens = 0;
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

  // The note must open even where the system refuses.
  const shield = (shielded: boolean): void => void unlock.shieldScreen(shielded).catch(() => {});

  return {
    look,
    /** Counts one of the note's screens as open, until the answer is called. */
    enter(): () => void {
      if (++screens === 1) shield(true);
      return () => {
        if (--screens > 0) return;
        shield(false);
        change({ proven: false });
      };
    },
    /** Proof that was given elsewhere, as for a backup, does not leave the note open. */
    prove: (): void => change({ proven: screens > 0 }),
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

const NOTE_PATHS = ['/notes', '/cycle'];

/** For whatever draws the note: shields the screen while it is in view, and locks it afterwards. */
export function useNoteInView(): void {
  const door = doorOf(useDevice().unlock);
  const inView = NOTE_PATHS.includes(usePathname());
  useEffect(() => (inView ? door.enter() : undefined), [door, inView]);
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
    if (owner) door.prove();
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
