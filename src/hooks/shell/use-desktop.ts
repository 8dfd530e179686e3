import { useEffect, useEffectEvent, useState } from 'react';

import { notify } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

/** Keeps a browser's copy of the app for offline starts, and offers each new release. */
export function useOfflineCopy(): void {
  const { desktop } = useDevice();
  const t = useWords(commonWords);
  const offer = useEffectEvent((reload: () => void) =>
    notify(t('release.ready'), { label: t('release.reload'), onPress: reload })
  );
  useEffect(() => {
    // Without the copy the app still runs, and the next start asks again.
    desktop?.keepOffline((reload) => offer(reload)).catch(() => {});
  }, [desktop]);
}

/** Asks the browser to keep its storage once there is something in it. No answer on a phone. */
export function useKeptStorage(): boolean | undefined {
  const { desktop } = useDevice();
  const inUse = useAppSelector((state) => state.soldiers.list.length > 0);
  const [kept, setKept] = useState<boolean>();
  useEffect(() => {
    if (inUse) void desktop?.keepStorage().then(setKept);
  }, [desktop, inUse]);
  return kept;
}
