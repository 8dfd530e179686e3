/** Asks the device whether its owner is the one holding it. */
export interface Unlock {
  /** `unset`: the phone has no screen lock. `unsupported`: a browser cannot ask. */
  availability(): Promise<'ready' | 'unset' | 'unsupported'>;
  /** Face, fingerprint or the screen lock's code. */
  ask(prompt: string, cancel: string): Promise<boolean>;
}
