import { sameData } from './same-data';

/** The fields in which `edited` differs from `opened`. One that was cleared is `undefined`. */
export function changedFields<Row extends object>(opened: Row, edited: Row): Partial<Row> {
  const names = Object.keys({ ...opened, ...edited }) as (keyof Row)[];
  const changed = names.filter((name) => !sameData(opened[name], edited[name]));
  return Object.fromEntries(changed.map((name) => [name, edited[name]])) as Partial<Row>;
}
