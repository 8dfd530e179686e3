import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CropDialog, SIDE_TO_CROP } from '@/components/customise/crop-dialog';
import { Button } from '@/components/ui/button';
import type { Picture } from '@/device/pictures/types';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useWords } from '@/hooks/use-words';
import { WIDGET_PHOTO_SIDE } from '@/lib/widgets/setup';
import { widgetWords } from '@/locales/widgets';

interface PhotoFieldProps {
  /** A name in the media store. */
  photo: string | undefined;
  onChange: (photo: string | undefined) => void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactNode {
  const t = useWords(widgetWords);
  const pick = usePickPhoto();
  const [picked, setPicked] = useState<Picture | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon="image-outline"
        label={t(photo ? 'photo.change' : 'photo.pick')}
        onPress={async () => setPicked(await pick(SIDE_TO_CROP))}
      />
      {photo ? (
        <Button className="grow" label={t('photo.remove')} onPress={() => onChange(undefined)} />
      ) : null}
      {picked && (
        <CropDialog
          title={t('photo.crop')}
          picture={picked}
          side={WIDGET_PHOTO_SIDE}
          onKept={onChange}
          onClose={() => setPicked(null)}
        />
      )}
    </View>
  );
}
