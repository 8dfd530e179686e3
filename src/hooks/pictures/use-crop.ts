/**
 * From the system's picker, through the crop screen, to a square in the media store. Cropping has a
 * screen of its own because iOS's picker answers before it has closed, when no modal can open.
 */
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Picture, PictureFormat } from '@/device/pictures/types';
import { useDevice } from '@/hooks/use-device';
import { useGoBack } from '@/hooks/use-go-back';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import type { PhotoBand } from '@/lib/appearance/schema';
import { areaOf, type Framing } from '@/lib/pictures/framing';
import { type CropPurpose, SQUARE_SIDES } from '@/lib/pictures/purposes';

/** The side to pick a photo at, which leaves detail to zoom into. */
const SIDE_TO_CROP = 2560;

export interface CropJob {
  purpose: CropPurpose;
  picture: Picture;
  /** Takes the new file's name in the media store. The screen stays open unless that went well. */
  onKept: (name: string, band: PhotoBand) => Promise<{ ok: boolean }> | void;
}

/** A picture and a callback do not fit an address, so they wait here for the screen to open. */
let waiting: CropJob | undefined;

const formatOf = (purpose: CropPurpose): PictureFormat => (purpose === 'logo' ? 'png' : 'jpeg');

export function useCrop(purpose: CropPurpose, onKept: CropJob['onKept']): () => Promise<void> {
  const pick = usePickPhoto();
  return async () => {
    const picture = await pick(SIDE_TO_CROP, formatOf(purpose));
    if (picture) openCrop({ purpose, picture, onKept });
  };
}

function openCrop(job: CropJob): void {
  waiting = job;
  router.push('/crop');
}

/** None when the screen was reached by a reload or the browser's Forward button. */
export function useCropJob(): CropJob | undefined {
  const [job] = useState(waiting);
  useEffect(() => {
    waiting = undefined;
  }, []);
  return job;
}

interface Keeping {
  keep: (framing: Framing, band: PhotoBand) => Promise<void>;
  failed: boolean;
}

export function useKeepCrop({ purpose, picture, onKept }: CropJob): Keeping {
  const { pictures, media } = useDevice();
  const goBack = useGoBack('/customise');
  const [failed, setFailed] = useState(false);
  const format = formatOf(purpose);

  async function keep(framing: Framing, band: PhotoBand): Promise<void> {
    const name = await pictures
      .crop(picture, areaOf(picture, framing), SQUARE_SIDES[purpose], format)
      .then(({ uri }) => media.keep(uri, format === 'png' ? 'png' : 'jpg'))
      .catch(() => null);
    setFailed(!name);
    if (name && (await onKept(name, band))?.ok !== false) goBack();
  }

  return { keep, failed };
}
