/** The five widgets. app.config.ts reads this file too, so it imports nothing. */
export const WIDGET_STYLES = ['basic', 'cap', 'clock', 'photo', 'distance'] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

/** What iOS and Android call each one. Renaming one takes it off every home screen. */
export const NATIVE_NAMES: Record<WidgetStyle, string> = {
  basic: 'MajungBasic',
  cap: 'MajungCap',
  clock: 'MajungClock',
  photo: 'MajungPhoto',
  distance: 'MajungDistance',
};
