/** Takes a PNG of a view, and hands a PNG to the user. A `name` ends in `.png`. */
import type { View } from 'react-native';

export interface Gallery {
  /** Gives the address of a temporary file. */
  snapshot(view: View): Promise<string>;
  /** A phone asks to add to its photos, never to read them. A browser downloads the file. */
  save(uri: string, name: string): Promise<'saved' | 'downloaded' | 'denied'>;
  canShare(): Promise<boolean>;
  /** Closing the share sheet is no failure. */
  share(uri: string, name: string): Promise<void>;
}
