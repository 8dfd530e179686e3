/** Saves a PNG for the user, and then offers to share it. */
import { useState } from 'react';

import { useDevice } from '@/hooks/use-device';

export interface PictureExport {
  status: 'idle' | 'saving' | 'saved' | 'downloaded' | 'denied' | 'saveFailed' | 'shareFailed';
  save: () => Promise<void>;
  /** Given once there is a picture, saved or not, on a device that can share one. */
  share?: () => Promise<void>;
}

export function usePictureExport(name: string, make: () => Promise<string>): PictureExport {
  const { gallery } = useDevice();
  const [status, setStatus] = useState<PictureExport['status']>('idle');
  const [shareable, setShareable] = useState<string>();

  async function save(): Promise<void> {
    setStatus('saving');
    try {
      const uri = await make();
      if (await gallery.canShare()) setShareable(uri);
      setStatus(await gallery.save(uri, name));
    } catch {
      setStatus('saveFailed');
    }
  }

  if (!shareable) return { status, save };
  const share = (): Promise<void> =>
    gallery.share(shareable, name).catch(() => setStatus('shareFailed'));
  return { status, save, share };
}
