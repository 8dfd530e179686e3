/** `unset`: the phone has no screen lock. `unsupported`: a browser cannot ask. */
export type Availability = 'ready' | 'unset' | 'unsupported';

/** Keeps what is private for the device's owner. */
export interface Unlock {
  availability(): Promise<Availability>;
  /** Face, fingerprint or the screen lock's code. */
  ask(prompt: string, cancel: string): Promise<boolean>;
  /** Keeps the screen out of the app switcher, and on Android out of screenshots too. */
  shieldScreen(shielded: boolean): Promise<void>;
}
