/** Work that the system runs now and then while the app is closed. */
export interface BackgroundTasks {
  /** Call at start-up, outside any component. `job` answers whether it did its work. */
  repeat(name: string, job: () => Promise<boolean>): void;
}
