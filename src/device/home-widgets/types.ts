import type { WidgetSource } from '@/lib/widgets/draw';
import type { WidgetStyle } from '@/lib/widgets/styles';
import type { Language } from '@/lib/words/define';

/** The widgets on a phone's home screen. A browser has none: there the service is `null`. */
export interface HomeWidgets {
  system: 'ios' | 'android';
  /** Brings every widget up to date, from today on. */
  show(source: WidgetSource): Promise<void>;
  /** Leaves no name, date or photo in any widget, or in the files that widgets are drawn from. */
  clear(language: Language): Promise<void>;
  /** Where the system wakes the app to redraw a widget, says how to read what it shows. */
  redrawFrom?(read: () => Promise<WidgetSource>): void;
  /** Where the system tells, the ids of a style's widgets on the home screen, oldest first. */
  placedIds?(style: WidgetStyle): Promise<string[]>;
  /** Asks the launcher to place a widget. False where the launcher cannot. */
  pin?(style: WidgetStyle): Promise<boolean>;
}
