/** Decides when the open app syncs its spaces and reads the family links that it follows. */
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { notify } from '@/hooks/notify';
import { onReturn } from '@/hooks/on-return';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Space } from '@/lib/spaces/state';
import { newsWords } from '@/locales/space-news';
import { refreshFollowed } from '@/stores/jobs/followed';
import { announcementsOf } from '@/stores/jobs/space-news';
import { refreshSpaceRows, syncSpaces } from '@/stores/jobs/space-sync';
import { selectUid } from '@/stores/slices/account';
import { selectSoldiers, soldierChosen } from '@/stores/slices/soldiers';
import { selectHasToSend } from '@/stores/slices/spaces';
import { isReadable } from '@/stores/spaces/shared-slices';

const RETRY_MS = 15_000;
const REFRESH_MS = 15 * 60_000;

/** Runs now, at each interval and when the app returns to the front. Gives the way to stop. */
function keepDoing(job: () => void, interval: number): () => void {
  job();
  const timer = setInterval(job, interval);
  const stopWatching = onReturn(job);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

function useOwnSpaces(): void {
  const store = useAppStore();
  const device = useDevice();
  const online = useOnline();
  const uid = useAppSelector(selectUid);
  const readable = useAppSelector(isReadable);
  const isDue = useAppSelector((state) => selectHasToSend(state) || state.spaces.stalled);
  const hasSpace = useAppSelector(
    ({ spaces, family }) => spaces.list.length > 0 || !!family.publication
  );
  const rows = useAppSelector(
    ({ soldiers, events, leave, savings }) => [soldiers.list, events, leave, savings],
    shallowEqual
  );
  const ready = Boolean(uid) && online && readable;

  useEffect(() => {
    if (readable && hasSpace) void refreshSpaceRows(store);
  }, [store, readable, hasSpace, rows]);

  useEffect(() => {
    if (!ready) return;
    const sync = (): void => void syncSpaces(store, device);
    const stopHearing = device.push.onMessage(({ type }) => {
      if (type === 'space' || type === 'partner' || type === 'ready') sync();
    });
    const stop = keepDoing(sync, REFRESH_MS);
    return () => {
      stopHearing();
      stop();
    };
  }, [store, device, ready, uid]);

  useEffect(() => {
    if (ready && isDue) return keepDoing(() => void syncSpaces(store, device), RETRY_MS);
  }, [store, device, ready, isDue, rows]);
}

function useFollowedLinks(): void {
  const store = useAppStore();
  const device = useDevice();
  const online = useOnline();
  const following = useAppSelector((state) =>
    selectSoldiers(state).some((each) => each.followedToken)
  );
  useEffect(() => {
    if (following && online)
      return keepDoing(() => void refreshFollowed(store, device), REFRESH_MS);
  }, [store, device, following, online]);
}

function useAnnouncements(): void {
  const t = useWords(newsWords);
  const language = useLanguage();
  const { dispatch } = useAppStore();
  const spaces = useAppSelector((state) => state.spaces.list);
  const told = useRef(spaces);
  const tell = useEffectEvent((before: Space[], after: Space[]): void => {
    for (const { soldierId, text } of announcementsOf(before, after, language)) {
      const onPress = (): void => {
        dispatch(soldierChosen(soldierId));
        router.navigate('/changes');
      };
      notify(text, { label: t('open'), onPress });
    }
  });
  useEffect(() => {
    tell(told.current, spaces);
    told.current = spaces;
  }, [spaces]);
}

export function useSpaceSync(): void {
  useOwnSpaces();
  useFollowedLinks();
  useAnnouncements();
}
