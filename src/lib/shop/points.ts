/** Points as people read them. The space before the unit never breaks. */

/** `1,500 P` */
export function formatPoints(points: number): string {
  return `${points.toLocaleString('en-US')}\u00a0P`;
}

/** `+5 P` or `−300 P` */
export function formatPointsChange(amount: number): string {
  return (amount < 0 ? '−' : '+') + formatPoints(Math.abs(amount));
}
