import type { WidgetSource } from '@/lib/widgets/draw';
import type { WidgetStyle } from '@/lib/widgets/styles';

/** The widgets on a phone's home screen. A browser has none: there the service is `null`. */
export interface HomeWidgets {
  system: 'ios' | 'android';
  /** Brings every widget up to date, from today on. */
  show(source: WidgetSource): Promise<void>;
  /** Leaves no name, date or photo in any widget, or in the files that widgets are drawn from. */
  clear(): Promise<void>;
  /** Where the system wakes the app to redraw a widget, says how to read what it shows. */
  redrawFrom?(read: () => Promise<WidgetSource>): void;
  /** Asks the launcher to place a widget. False where the launcher cannot. */
  pin?(style: WidgetStyle): Promise<boolean>;
}
