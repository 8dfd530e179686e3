/** Points as people read them. */

/** `1,500P` */
export function formatPoints(points: number): string {
  return `${points.toLocaleString('en-US')}P`;
}

/** `+5P` or `−300P` */
export function formatPointsChange(amount: number): string {
  return (amount < 0 ? '−' : '+') + formatPoints(Math.abs(amount));
}
