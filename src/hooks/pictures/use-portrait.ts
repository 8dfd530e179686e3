import { useDelete } from '@/hooks/use-delete';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { portraitChosen, portraitRemoved, selectPortrait } from '@/stores/slices/appearance';

import { useCrop } from './use-crop';

interface PortraitChoice {
  /** The media name of what stands there now. */
  shown?: string;
  choosePhoto: () => Promise<void>;
  /** Given while there is a logo and it is not what stands there. */
  chooseLogo?: () => unknown;
  remove?: () => unknown;
}

/** What stands by a soldier's name on Home. */
export function usePortrait(soldierId: string): PortraitChoice {
  const save = useSave();
  const remove = useDelete();
  const portrait = useAppSelector((state) => selectPortrait(state, soldierId));
  const logoName = useAppSelector((state) => state.appearance.logoName);
  const choosePhoto = useCrop('portrait', (photo) => save(portraitChosen({ soldierId, photo })));
  const shown = portrait && (portrait.photo ?? logoName);
  return {
    shown,
    choosePhoto,
    chooseLogo:
      logoName && shown !== logoName ? () => save(portraitChosen({ soldierId })) : undefined,
    remove: shown ? () => remove(portraitRemoved(soldierId), portraitChosen(portrait)) : undefined,
  };
}
