export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** 1, 2, 4 and so on up to 30 seconds, for the first, second, third… failure in a row. */
export function reconnectDelay(failures: number): number {
  return Math.min(2 ** (failures - 1), 30) * SECOND;
}
