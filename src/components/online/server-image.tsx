import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useWithheldImage } from '@/hooks/community/use-withheld-image';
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
  /** The server gives it only to a caller who is signed in. */
  withheld?: boolean;
}

/** An uploaded image in a frame that keeps its room while it loads, or if it cannot. */
export function ServerImage({
  path,
  label,
  ratio,
  fit = 'cover',
  withheld,
}: ServerImageProps): ReactNode {
  const t = useWords(onlineWords);
  const { apiUrl } = useDevice().network;
  // Reconnecting, or a recycled row's new image, makes it a new try.
  const attempt = `${path} ${useOnline()}`;
  const [failedAt, setFailedAt] = useState<string>();
  const fetched = useWithheldImage(withheld ? path : undefined);
  const uri = withheld ? fetched.uri : `${apiUrl}${path}`;
  const failed = withheld ? fetched.failed : failedAt === attempt;
  return (
    <View
      accessible
      role="img"
      aria-label={failed ? t('imageFailed') : label}
      className="w-full items-center justify-center bg-sunk"
      style={{ aspectRatio: ratio }}>
      {failed && <Icon name="image-outline" size={24} tone="faint" />}
      {uri && !failed ? (
        <Image
          source={{ uri }}
          resizeMode={fit}
          // Android would shrink a long screenshot to 2,048 pixels.
          resizeMethod={fit === 'contain' ? 'none' : 'auto'}
          onError={() => setFailedAt(attempt)}
          className="h-full w-full"
        />
      ) : null}
    </View>
  );
}
