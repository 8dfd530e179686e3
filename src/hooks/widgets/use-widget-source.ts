import { useEffect, useMemo, useState } from 'react';

import { locatePhotos } from '@/device/home-widgets/photos';
import { useDevice } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import { useLanguage } from '@/hooks/use-words';
import type { WidgetSource } from '@/lib/widgets/draw';
import { photoNames, type WidgetSetup } from '@/lib/widgets/setup';
import { selectSoldiers } from '@/stores/slices/soldiers';

/**
 * All that widgets with these setups are drawn from. `located` is false while their photos are
 * looked up. The photos are safe from the sweep meanwhile, saved or not.
 */
export function useWidgetSource(setups: readonly WidgetSetup[]): {
  source: WidgetSource;
  located: boolean;
} {
  const { media } = useDevice();
  const soldiers = useAppSelector(selectSoldiers);
  const events = useAppSelector((state) => state.events);
  const placed = useAppSelector((state) => state.placedWidgets);
  const language = useLanguage();
  const list = photoNames(setups).join();
  const [found, setFound] = useState({ list: '', photoUris: {} });

  useEffect(() => {
    if (!list) return;
    let wanted = true;
    const names = list.split(',');
    const releases = names.map((name) => media.hold(name));
    void locatePhotos(media, names).then((photoUris) => wanted && setFound({ list, photoUris }));
    return () => {
      wanted = false;
      releases.forEach((release) => release());
    };
  }, [media, list]);

  const photoUris = list ? found.photoUris : undefined;
  const source = useMemo(
    () => ({ soldiers, setups, events, placed, language, photoUris }),
    [soldiers, setups, events, placed, language, photoUris]
  );
  return { source, located: !list || found.list === list };
}
