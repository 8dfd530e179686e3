import type { ReactNode } from 'react';
import { Image } from 'react-native';

export interface PhotoProps {
  uri: string;
  /** Called once it has loaded, or failed to. */
  onSettled?: () => void;
}

/** Fills its parent. */
export function Photo({ uri, onSettled }: PhotoProps): ReactNode {
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri }}
      fadeDuration={0}
      onLoadEnd={onSettled}
      className="absolute inset-0"
      testID="photo"
    />
  );
}
