import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

import { useDevice } from '@/hooks/use-device';

import { type PictureExport, usePictureExport } from './use-picture-export';

/** The calculator measures itself and draws again, which takes a few frames. */
const SETTLE_MS = 300;

/** Saves a picture of `view` once, as soon as it is `ready`. */
export function useCapture(
  view: RefObject<View | null>,
  name: string,
  ready: boolean
): PictureExport {
  const { gallery } = useDevice();
  const picture = usePictureExport(name, () => gallery.snapshot(view.current!));
  const save = useEffectEvent(picture.save);

  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => void save(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  return picture;
}
