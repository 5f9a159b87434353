export interface Clock {
  getCurrentDate(): Date;
}

export const systemClock: Clock = { getCurrentDate: () => new Date() };

export const MINUTE_SECONDS = 60;
export const DAY_SECONDS = 24 * 60 * MINUTE_SECONDS;

export function addSeconds(date: Date, seconds: number): Date {
  return new Date(date.getTime() + seconds * 1000);
}
