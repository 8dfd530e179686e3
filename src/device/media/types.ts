import type { Bytes, ByteSource, Fill } from '@/lib/files/bytes';
import type { MediaExtension } from '@/lib/files/media-name';

/** Photos and recordings in the app's own storage. State holds their names, never their addresses. */
export interface Media {
  /** Copies in what an address points to, or the bytes, and gives the new file's name. */
  keep(source: string | Bytes, extension: MediaExtension): Promise<string>;
  /** Stores a file under a name of its own from a backup. If `fill` throws, nothing is stored. */
  write(name: string, fill: Fill): Promise<void>;
  /** An address to show or play, good until the app closes; `null` when there is no such file. */
  locate(name: string): Promise<string | null>;
  open(name: string): Promise<ByteSource | null>;
  list(): Promise<{ name: string; size: number; changedAt: number }[]>;
  remove(name: string): Promise<void>;
  /** Marks a file as in use, in the sight of every window, until the answer is called. */
  hold(name: string): () => void;
  held(): Promise<string[]>;
}
