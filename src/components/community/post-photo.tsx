import { type ReactNode, useState } from 'react';

import { ServerImage } from '@/components/online/server-image';
import { Button } from '@/components/ui/button';
import { useWords } from '@/hooks/use-words';
import { clamp } from '@/lib/numbers';
import { communityWords } from '@/locales/community';

const FRAME = { tallest: 0.7, widest: 3 };
/** Even unfolded, a thinner strip is fitted inside this shape. */
const THINNEST = 0.04;

interface PostPhotoProps {
  path: string;
  ratio: number;
  withheld: boolean;
}

/** A tall picture, such as a screenshot, is cut to the frame until it is unfolded at full width. */
export function PostPhoto({ ratio, ...image }: PostPhotoProps): ReactNode {
  const t = useWords(communityWords);
  const [unfolded, setUnfolded] = useState(false);
  const folded = ratio < FRAME.tallest && !unfolded;
  return (
    <>
      <ServerImage
        {...image}
        ratio={clamp(ratio, folded ? FRAME.tallest : THINNEST, FRAME.widest)}
        fit={folded ? 'cover' : 'contain'}
        label={t('photo')}
      />
      {folded && (
        <Button icon="expand-outline" label={t('photo.unfold')} onPress={() => setUnfolded(true)} />
      )}
    </>
  );
}
