/** Small jobs with numbers that many subjects share. */

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** `07` */
export function pad(value: number, width = 2): string {
  return String(value).padStart(width, '0');
}
