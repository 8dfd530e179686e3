import type { Fill, TemporaryFile } from '@/lib/files/bytes';

export interface MadeFile {
  size: number;
  /** Puts the file in a folder that the user picks, or among the downloads. `false`: cancelled. */
  save(): Promise<boolean>;
  /** Present where the system has a share sheet. */
  share?: () => Promise<void>;
}

/** Files that come from the user and go to the user. */
export interface Documents {
  /** `type` is a MIME pattern. Gives `null` when the user cancels. */
  pick(type: string, maxBytes: number): Promise<TemporaryFile | 'tooLarge' | null>;
  /** Makes a temporary file to hand over, in the place of the last one. */
  make(name: string, fill: Fill): Promise<MadeFile>;
  /** Erases the last file that was made, and the copies that picking and recording leave behind. */
  eraseCopies(): void;
}
