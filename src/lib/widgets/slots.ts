/**
 * Lets several soldiers use one style. iOS offers each placed widget a fixed list of numbers, so a
 * soldier's setup holds one of them. A widget that nobody has configured shows the first.
 */
import type { Soldier } from '../service/soldier';
import type { PlacedWidget, WidgetSetup } from './setup';
import { SLOTS, type WidgetStyle } from './styles';

interface Saved {
  soldiers: readonly Soldier[];
  setups: readonly WidgetSetup[];
}

/** The soldier whose setup holds each number. A restored backup can bring a second claim to one. */
function holders(style: WidgetStyle, { soldiers, setups }: Saved): Map<number, Soldier> {
  const held = new Map<number, Soldier>();
  for (const { slot, soldierId } of setups.filter((setup) => setup.style === style)) {
    const soldier = soldiers.find(({ id }) => id === soldierId);
    const free = [slot, ...[...SLOTS].reverse()].find((each) => each && !held.has(each));
    if (soldier && free) held.set(free, soldier);
  }
  return held;
}

/**
 * Who shows under each number. Until the first is held it shows the first soldier, not the one on
 * screen, so that looking at another in the app leaves the home screen alone.
 */
export function soldiersBySlot(style: WidgetStyle, saved: Saved): Map<number, Soldier> {
  const [first] = saved.soldiers;
  return new Map(first ? [[1, first], ...holders(style, saved)] : []);
}

/** Android tells placed widgets apart by id, so there each is given its soldier directly. */
export function soldierOfPlaced(
  style: WidgetStyle,
  widgetId: string,
  saved: Saved & { placed?: readonly PlacedWidget[] }
): Soldier | undefined {
  const chosen = saved.placed?.find(({ id }) => id === widgetId);
  return (
    saved.soldiers.find(({ id }) => id === chosen?.soldierId) ?? soldiersBySlot(style, saved).get(1)
  );
}

/** The number that he holds or would take. Others take the first soldier's only as a last resort. */
export function slotOf(style: WidgetStyle, soldierId: string, saved: Saved): number | undefined {
  const held = holders(style, saved);
  const wanted = saved.soldiers[0]?.id === soldierId ? SLOTS : [...SLOTS.slice(1), 1];
  return (
    SLOTS.find((slot) => held.get(slot)?.id === soldierId) ?? wanted.find((slot) => !held.has(slot))
  );
}
