/** The widgets, as the app and its native configuration both know them. */
export const WIDGET_STYLES = ['basic', 'cap', 'clock', 'photo', 'distance', 'bear'] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

/** What iOS and Android call each one. Renaming one takes it off every home screen. */
export const NATIVE_NAMES: Record<WidgetStyle, string> = {
  basic: 'MajungBasic',
  cap: 'MajungCap',
  clock: 'MajungClock',
  photo: 'MajungPhoto',
  distance: 'MajungDistance',
  bear: 'MajungBear',
};

/** The size at which Android places each one. The user can then drag it to the other. */
export const FIRST_FORMS: Record<WidgetStyle, 'small' | 'medium'> = {
  basic: 'small',
  cap: 'small',
  clock: 'small',
  photo: 'small',
  distance: 'medium',
  bear: 'small',
};

/** The numbers that a placed widget can be set to on iOS. */
export const SLOTS: readonly number[] = [1, 2, 3, 4];

/** A number as a Swift identifier. */
export const slotName = (slot: number): string => `slot${slot}`;
