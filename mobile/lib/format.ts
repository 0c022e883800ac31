import type { Locality, Point } from '@nestwick/contract';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { memoize } from 'es-toolkit/function';

export const formatPoint = ({ lat, lng }: Point, decimals: 2 | 5 = 5) =>
  `${lat.toFixed(decimals)}, ${lng.toFixed(decimals)}`;

/** Blank where the place is unknown. */
export const formatLocality = ({ city, state }: Locality) =>
  [city, state].filter(Boolean).join(', ');

/** In `timeZone`, or else the device's. A formatter is costly to make, so each is kept. */
function formatterOf(options: Intl.DateTimeFormatOptions) {
  const inZone = memoize(
    (timeZone?: string) => new Intl.DateTimeFormat('en-US', { ...options, timeZone }),
  );
  return (time: string, timeZone?: string) =>
    inZone(timeZone).format(new Date(time)).replace(/\s/g, ' ');
}

export const formatDay = formatterOf({ month: 'short', day: 'numeric', year: 'numeric' });
export const formatClock = formatterOf({ hour: 'numeric', minute: '2-digit' });
const formatZonedClock = formatterOf({ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' });

export const formatMoment = (time: string, timeZone?: string) =>
  `${formatDay(time, timeZone)} at ${formatClock(time, timeZone)}`;

/** When a post was observed, as a clock at its pin showed it. */
export const formatPinTime = (time: string, timeZone: string) =>
  `${formatDay(time, timeZone)} at ${formatZonedClock(time, timeZone)}`;

export const formatAgo = (time: string) =>
  Date.now() - Date.parse(time) < 60_000
    ? 'Just now'
    : formatDistanceToNowStrict(time, { addSuffix: true });

export const formatCount = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
