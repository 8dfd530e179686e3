import type { ReactNode } from 'react';

import type { PhotoProps } from './photo';

/** React Native's `Image` is a CSS background here, which comes out of a capture blurred. */
export function Photo({ uri, onSettled }: PhotoProps): ReactNode {
  return (
    <img
      alt=""
      src={uri}
      onLoad={onSettled}
      onError={onSettled}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      data-testid="photo"
    />
  );
}
