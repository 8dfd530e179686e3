/** Encrypts text with a key that never leaves this device. */
export interface Vault {
  /** Makes the key on first use. */
  seal(text: string): Promise<string>;
  /** Gives `null` when this device has no key that opens the text. */
  open(sealed: string): Promise<string | null>;
}
