import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useLetterPhoto } from '@/hooks/letters/use-letter';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useWords } from '@/hooks/use-words';
import type { DraftPhoto } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';

interface LetterPhotoProps {
  withId: string;
  photo: DraftPhoto;
  number: number;
  ratio: number;
}

export function LetterPhoto({ withId, photo, number, ratio }: LetterPhotoProps): ReactNode {
  const t = useWords(letterWords);
  const picked = useMediaUri(photo.name);
  const sent = useLetterPhoto(withId, photo.name ? undefined : photo.id);
  const uri = photo.name ? picked : sent;
  return (
    <View
      className="items-center justify-center gap-1 overflow-hidden bg-sunk"
      style={{ aspectRatio: ratio }}>
      {uri ? (
        <Image
          accessible
          aria-label={t('photo', { number })}
          source={{ uri }}
          className="h-full w-full"
        />
      ) : (
        <Icon name="image-outline" size={24} tone="faint" />
      )}
      {uri === null && (
        <Txt kind="caption" className="text-center">
          {t('noPhoto')}
        </Txt>
      )}
    </View>
  );
}
