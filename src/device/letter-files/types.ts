/** The device's copy of its letters: named texts, too many and too large for saved state. */
export interface LetterFiles {
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
