/** Encrypts text with a key that no server or cloud can read. */
export interface Vault {
  /** Makes the key on first use. */
  seal(text: string): Promise<string>;
  /** Gives `null` when this device has no key that opens the text. */
  open(sealed: string): Promise<string | null>;
  /** Destroys the key, and with it whatever was sealed. */
  forgetKey(): Promise<void>;
}

/** Where a phone keeps the key, as hex. */
export interface KeyStore {
  read(): Promise<string | null>;
  write(hex: string): Promise<void>;
  clear(): Promise<void>;
}

export const ANDROID_KEY_FILE = 'vault.key';
