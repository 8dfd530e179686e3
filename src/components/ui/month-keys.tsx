/** A month is one stop for the Tab key, and the arrows move among its days. */
import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import { Platform, type View } from 'react-native';

import { type Day, plusDays, plusMonths, weekdayOf } from '@/lib/dates/day';

const MOVES: Partial<Record<string, (day: Day) => Day>> = {
  ArrowLeft: (day) => plusDays(day, -1),
  ArrowRight: (day) => plusDays(day, 1),
  ArrowUp: (day) => plusDays(day, -7),
  ArrowDown: (day) => plusDays(day, 7),
  Home: (day) => plusDays(day, -weekdayOf(day)),
  End: (day) => plusDays(day, 6 - weekdayOf(day)),
  PageUp: (day) => plusMonths(day, -1),
  PageDown: (day) => plusMonths(day, 1),
};

interface MonthKeys {
  /** For the view around the days. */
  group?: { ref: RefObject<View | null>; onKeyDown(event: KeyboardEvent): void };
  tabIndexOf(day: Day): 0 | -1 | undefined;
}

/** Tab lands on the first of `preferred` that is `shown`. `onLeave` has to bring its day into view. */
export function useMonthKeys(
  shown: readonly Day[],
  preferred: readonly (Day | undefined)[],
  onLeave: (day: Day) => void
): MonthKeys {
  const ref = useRef<View>(null);
  const [cursor, setCursor] = useState<{ day: Day }>();
  const stop = [cursor?.day, ...preferred].find((day) => day && shown.includes(day)) ?? shown[0];

  useLayoutEffect(() => {
    if (!cursor) return;
    (ref.current as HTMLElement | null)?.querySelector<HTMLElement>('[tabindex="0"]')?.focus();
  }, [cursor]);

  function onKeyDown(event: KeyboardEvent): void {
    const cells = [...(event.currentTarget as HTMLElement).querySelectorAll('[tabindex]')];
    const from = shown[cells.indexOf(event.target as Element)];
    const day = from && !event.altKey && !event.metaKey && MOVES[event.key]?.(from);
    if (!day) return;
    event.preventDefault();
    setCursor({ day });
    if (!shown.includes(day)) onLeave(day);
  }

  if (Platform.OS !== 'web') return { tabIndexOf: () => undefined };
  return { group: { ref, onKeyDown }, tabIndexOf: (day) => (day === stop ? 0 : -1) };
}
