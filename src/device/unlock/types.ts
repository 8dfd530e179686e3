/** `unset`: the phone has no screen lock. `unsupported`: a browser cannot ask. */
export type Availability = 'ready' | 'unset' | 'unsupported';

/** Asks the device whether its owner is the one holding it. */
export interface Unlock {
  availability(): Promise<Availability>;
  /** Face, fingerprint or the screen lock's code. */
  ask(prompt: string, cancel: string): Promise<boolean>;
}
