/** Takes a PNG of a view, and hands a PNG to the user. A `name` ends in `.png`. */
import type { View } from 'react-native';

import type { Size } from '@/lib/pictures/size';

export interface Gallery {
  pixelsAPoint: number;
  /** Gives the address of a temporary file. `pixels` is the exact size that the view was laid out for. */
  snapshot(view: View, pixels?: Size): Promise<string>;
  /** A phone asks to add to its photos, never to read them. A browser downloads the file. */
  save(uri: string, name: string): Promise<'saved' | 'downloaded' | 'denied'>;
  canShare(): Promise<boolean>;
  /** Closing the share sheet is no failure. */
  share(uri: string, name: string): Promise<void>;
}
