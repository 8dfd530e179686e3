import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { onlineWords } from '@/locales/online';

interface ServerImageProps {
  /** An `imageUrl` from the API. */
  path: string;
  label: string;
  /** Width ÷ height of the frame, which is as wide as its parent. */
  ratio: number;
  fit?: 'cover' | 'contain';
}

/** An uploaded image in a frame that keeps its room while it loads, or if it cannot. */
export function ServerImage({ path, label, ratio, fit = 'cover' }: ServerImageProps): ReactNode {
  const t = useWords(onlineWords);
  const { apiUrl } = useDevice().network;
  // Reconnecting, or a recycled row's new image, makes it a new try.
  const attempt = `${path} ${useOnline()}`;
  const [failed, setFailed] = useState<string>();
  return (
    <View
      accessible
      role="img"
      aria-label={failed === attempt ? t('imageFailed') : label}
      className="w-full items-center justify-center bg-sunk"
      style={{ aspectRatio: ratio }}>
      {failed === attempt ? (
        <Icon name="image-outline" size={24} tone="faint" />
      ) : (
        <Image
          source={{ uri: `${apiUrl}${path}` }}
          resizeMode={fit}
          onError={() => setFailed(attempt)}
          className="h-full w-full"
        />
      )}
    </View>
  );
}
