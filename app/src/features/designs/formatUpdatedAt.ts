import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

export const MINUTE_MS = 60_000;

/** "Just now", "Today, 08:12", "Yesterday, 17:40", "4 Jan" or "28 Dec 2026", in the device's time zone. */
export function formatUpdatedAt(updatedAt: string, currentTime: number): string {
  const time = Date.parse(updatedAt);
  if (Math.abs(currentTime - time) < MINUTE_MS) return 'Just now';
  if (isSameDay(time, currentTime)) return `Today, ${format(time, 'HH:mm')}`;
  if (isSameDay(time, subDays(currentTime, 1))) return `Yesterday, ${format(time, 'HH:mm')}`;
  return format(time, isSameYear(time, currentTime) ? 'd MMM' : 'd MMM yyyy');
}
