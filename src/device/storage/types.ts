/** Text under keys, kept across restarts. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  write(entries: [key: string, text: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Present where several windows share the storage. */
  windows?: {
    /** Runs `job` while no other window is running one. */
    withLock<T>(job: () => Promise<T>): Promise<T>;
    /** Calls `listener` whenever another window has written. */
    watch(listener: () => void): void;
  };
}
