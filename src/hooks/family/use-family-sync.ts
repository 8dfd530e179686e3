/** Carries this device's edits to its family link, and other people's to the soldiers it follows. */
import { useEffect, useRef } from 'react';

import { onReturn } from '@/hooks/on-return';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/use-store';
import { standingOf } from '@/lib/family/standing';
import { sameData } from '@/lib/saved/same-data';
import { useChangeLinkMutation, useOwnLinkQuery } from '@/stores/api/family';
import { refreshFollowed } from '@/stores/jobs/followed';
import { publicationDropped } from '@/stores/slices/family';
import { selectSoldiers } from '@/stores/slices/soldiers';

import { usePublishedLink } from './use-published-link';

const RETRY_MS = 60_000;
const REFRESH_MS = 15 * 60_000;

/**
 * Nothing is queued. The device compares what it has with what the server has and sends the whole
 * countdown when they differ, so a restart, a lost reply and a week offline all end the same way.
 */
function useSendEdits(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const local = usePublishedLink();
  const { publication, countdown } = local;
  const own = useOwnLinkQuery(undefined, { skip: !publication });
  const { fulfilledTimeStamp: readAt, isFetching, refetch } = own;
  const [change, { isLoading, isError }] = useChangeLinkMutation();
  const standing = own.currentData?.link && standingOf(own.currentData.link, local);
  const behind = standing === 'behind' || standing === 'ending';
  const tried = useRef<unknown>(undefined);

  useEffect(() => {
    if (!publication || !behind || !online || isLoading || isFetching) return;
    // One try for each edit and each reading of the link, so that a refusal cannot loop.
    const attempt = [readAt, countdown];
    if (sameData(tried.current, attempt)) return;
    tried.current = attempt;
    const { writerId } = publication;
    void change(
      countdown
        ? { method: 'PUT', data: { writerId, countdown } }
        : { method: 'DELETE', params: { writerId } }
    ).then(({ error }) => {
      if (error ? error.code === 'notFound' : !countdown) dispatch(publicationDropped(writerId));
    });
  }, [publication, countdown, behind, online, isLoading, isFetching, readAt, change, dispatch]);

  const unsure = Boolean(publication) && online && (behind || isError || own.isError);
  useEffect(() => {
    if (!unsure) return;
    const timer = setInterval(refetch, RETRY_MS);
    return () => clearInterval(timer);
  }, [unsure, refetch]);
}

function useReceiveEdits(): void {
  const store = useAppStore();
  const device = useDevice();
  const online = useOnline();
  const following = useAppSelector((state) =>
    selectSoldiers(state).some((each) => each.followedToken)
  );

  useEffect(() => {
    if (!following || !online) return;
    const refresh = (): void => void refreshFollowed(store, device);
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    const stopWatching = onReturn(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [store, device, following, online]);
}

export function useFamilySync(): void {
  useSendEdits();
  useReceiveEdits();
}
