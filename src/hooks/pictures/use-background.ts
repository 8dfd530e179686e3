import { useMediaUri } from '@/hooks/use-media-uri';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import type { Appearance } from '@/lib/appearance/schema';
import { appearanceChanged } from '@/stores/slices/appearance';

import { useCrop } from './use-crop';

interface Background {
  uri: ReturnType<typeof useMediaUri>;
  choose: () => Promise<void>;
}

/** The user's photo, for Home and for cards. `also` is stored together with a new one. */
export function useBackground(also?: Partial<Appearance>): Background {
  const save = useSave();
  const uri = useMediaUri(useAppSelector((state) => state.appearance.backgroundName));
  const choose = useCrop('background', (backgroundName, backgroundBand) =>
    save(appearanceChanged({ ...also, backgroundName, backgroundBand }))
  );
  return { uri, choose };
}
