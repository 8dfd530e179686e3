/** Ways out of the app. Each answers whether something opened. */
import type { OtherApp } from '@/lib/links/apps';

export interface Links {
  /** Opens an http or https address in the browser, and refuses any other. */
  openPage(address: string): Promise<boolean>;
  /** Opens the app, or its store page where it is absent or out of reach. */
  openApp(app: OtherApp): Promise<boolean>;
  /** Hands a phone number to the dialler. */
  dial(number: string): Promise<boolean>;
  /** Majung's page in the system's Settings. A browser has none, so there it is `null`. */
  openSettings: (() => Promise<boolean>) | null;
}
