/** Files read and written a piece at a time, so that none has to fit in memory. */
import { sum } from '../numbers';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface ByteSource {
  size: number;
  /** Gives fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Bytes>;
}

/** A picked or freshly recorded file. */
export interface TemporaryFile extends ByteSource {
  uri: string;
  /** Frees the app's temporary copy. The user's own file is never touched. */
  discard(): void;
}

export type Append = (bytes: Bytes) => void;

/** Produces a file's content by appending its pieces in order. */
export type Fill = (append: Append) => Promise<void>;

export const MB = 1_000_000;

export function totalSize(files: readonly { size: number }[]): number {
  return sum(files.map(({ size }) => size));
}

/** `1 KB`, `12.3 MB`, `2 GB`: decimal units, as phones show them. */
export function formatSize(bytes: number): string {
  if (bytes <= 999_000) return `${Math.ceil(bytes / 1000)} KB`;
  const [amount, unit] = bytes < 999.95 * MB ? [bytes / MB, 'MB'] : [bytes / MB / 1000, 'GB'];
  return `${Number(amount.toFixed(1))} ${unit}`;
}
