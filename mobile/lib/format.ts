import { TZDate } from '@date-fns/tz';
import type { Locality, Point } from '@nestwick/contract';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { memoize } from 'es-toolkit/function';

export const formatPoint = ({ lat, lng }: Point, decimals: 2 | 5 = 5) =>
  `${lat.toFixed(decimals)}, ${lng.toFixed(decimals)}`;

/** Blank where the place is unknown. */
export const formatLocality = ({ city, state }: Locality) =>
  [city, state].filter(Boolean).join(', ');

/** In `timeZone`, or else the device's. */
export const formatDay = (time: string, timeZone?: string) =>
  format(inZone(time, timeZone), 'MMM d, yyyy');

export const formatClock = (time: string, timeZone?: string) =>
  format(inZone(time, timeZone), 'h:mm a');

export const formatMoment = (time: string, timeZone?: string) =>
  `${formatDay(time, timeZone)} at ${formatClock(time, timeZone)}`;

const zoneNamer = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', timeZoneName: 'short' }),
);

/** As CDT or HST. */
const formatZone = (time: string, timeZone: string) =>
  zoneNamer(timeZone).format(new Date(time)).split(/\s/).at(-1);

/** When a post was observed, as a clock at its pin showed it. */
export const formatPinTime = (time: string, timeZone: string) =>
  `${formatMoment(time, timeZone)} ${formatZone(time, timeZone)}`;

export const formatAgo = (time: string) =>
  Date.now() - Date.parse(time) < 60_000
    ? 'Just now'
    : formatDistanceToNowStrict(time, { addSuffix: true });

export const formatCount = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

const inZone = (time: string, timeZone?: string) =>
  timeZone ? new TZDate(time, timeZone) : new Date(time);
