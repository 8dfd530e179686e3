import type { Printout } from '@/lib/letters/print-frame';

export interface Printer {
  /** An address from which a printed page can load the typeface for prose. */
  fontUrl(): Promise<string>;
  /** Opens the system's print view. */
  print(printout: Printout): Promise<void>;
  /** Makes a PDF and offers it on the share sheet. A browser saves one from its print view. */
  sharePdf?: (printout: Printout) => Promise<void>;
  /** Erases what the last printout left behind. */
  discard(): void;
}
