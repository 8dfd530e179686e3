/** Saves a PNG for the user, or shares it. */
import { useEffect, useRef, useState } from 'react';

import { useDevice } from '@/hooks/use-device';

export interface PictureExport {
  status:
    'idle' | 'saving' | 'saved' | 'downloaded' | 'denied' | 'saveFailed' | 'shared' | 'shareFailed';
  save: () => Promise<void>;
  /** Given on a device that can share a picture. */
  share?: () => Promise<void>;
}

/** `version` changes whenever `make` would give another picture. */
export function usePictureExport(
  name: string,
  make: () => Promise<string>,
  version = ''
): PictureExport {
  const { gallery } = useDevice();
  const [outcome, setOutcome] = useState<{ status: PictureExport['status']; version: string }>();
  const [canShare, setCanShare] = useState(false);
  // A browser shares only just after a tap, so a second try must not spend that time drawing.
  const made = useRef<{ uri: string; version: string }>(undefined);
  const report = (status: PictureExport['status']): void => setOutcome({ status, version });

  useEffect(() => {
    gallery.canShare().then(setCanShare, () => undefined);
  }, [gallery]);

  async function makeAnew(): Promise<string> {
    made.current = { uri: await make(), version };
    return made.current.uri;
  }

  async function save(): Promise<void> {
    report('saving');
    try {
      report(await gallery.save(await makeAnew(), name));
    } catch {
      report('saveFailed');
    }
  }

  async function share(): Promise<void> {
    try {
      await gallery.share(
        made.current?.version === version ? made.current.uri : await makeAnew(),
        name
      );
      if (outcome?.status === 'shareFailed') report('shared');
    } catch {
      report('shareFailed');
    }
  }

  const status = outcome?.version === version ? outcome.status : 'idle';
  return { status, save, share: canShare ? share : undefined };
}
