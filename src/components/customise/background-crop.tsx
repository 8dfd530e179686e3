import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoShade } from '@/components/themes/grounds';
import { PaletteScope } from '@/components/ui/palette-scope';
import { Txt } from '@/components/ui/txt';
import { THEMES } from '@/constants/themes';
import type { Picture } from '@/device/pictures/types';
import { useSave } from '@/hooks/use-save';
import { useWords } from '@/hooks/use-words';
import { customiseWords } from '@/locales/customise';
import { appearanceChanged } from '@/stores/slices/appearance';

import { CropDialog } from './crop-dialog';

const BACKGROUND_SIDE = 1440;

interface BackgroundCropProps {
  picture: Picture;
  onClose: () => void;
}

/** Crops a photo under the shade that it will wear, and makes it the theme. */
export function BackgroundCrop({ picture, onClose }: BackgroundCropProps): ReactNode {
  const t = useWords(customiseWords);
  const save = useSave();
  return (
    <CropDialog
      title={t('photo.crop')}
      picture={picture}
      side={BACKGROUND_SIDE}
      overlay={
        <PaletteScope palette={THEMES.photo.palette} className="absolute inset-0 justify-end">
          <PhotoShade />
          <View className="h-1/3 justify-center px-4">
            <Txt kind="tiny" size={13} className="text-center">
              {t('photo.covered')}
            </Txt>
          </View>
        </PaletteScope>
      }
      onKept={(backgroundName) => save(appearanceChanged({ backgroundName, themeId: 'photo' }))}
      onClose={onClose}
    />
  );
}
