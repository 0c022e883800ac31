import { tz } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** The moment when clocks in `timeZone` showed `localTime`, written as 2026-05-01T16:25. */
export function fromWallClock(localTime: string, timeZone: string): Date | null {
  const time = parseISO(localTime, { in: tz(timeZone) });
  return isValid(time) ? new Date(time.getTime()) : null;
}
