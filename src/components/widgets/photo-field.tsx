import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useCrop } from '@/hooks/pictures/use-crop';
import { useWords } from '@/hooks/use-words';
import { widgetWords } from '@/locales/widgets';

interface PhotoFieldProps {
  /** A name in the media store. */
  photo: string | undefined;
  onChange: (photo: string | undefined) => void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactNode {
  const t = useWords(widgetWords);
  const pick = useCrop('widget', onChange);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon="image-outline"
        label={t(photo ? 'photo.change' : 'photo.pick')}
        onPress={pick}
      />
      {photo ? (
        <Button className="grow" label={t('photo.remove')} onPress={() => onChange(undefined)} />
      ) : null}
    </View>
  );
}
