import { DateTime } from 'luxon';

import { TIME_ZONES } from '@domain/timeZones';

const LOCALE = 'en-US';

const DATE_FORMATS = {
  long: 'cccc, LLLL d, yyyy',
  medium: 'ccc, LLL d, yyyy',
  short: 'ccc, LLL d',
  monthDay: 'LLL d',
  month: 'LLLL',
  shortMonth: 'LLL',
  weekday: 'ccc',
  day: 'dd',
};

/** Formats a `YYYY-MM-DD` date, which has no zone, in one of the styles of DATE_FORMATS. */
export function formatDate(date, style) {
  return DateTime.fromISO(date, { zone: 'utc', locale: LOCALE }).toFormat(DATE_FORMATS[style]);
}

/** "19:00" is "7:00 PM". */
export function formatTime(time) {
  return DateTime.fromISO(time, { zone: 'utc', locale: LOCALE }).toFormat('h:mm a');
}

/** The instant of an `HH:mm` time on the event's date, in the event's zone. */
export function getEventDateTime(event, time) {
  return DateTime.fromISO(`${event.date}T${time}`, { zone: event.timezone, locale: LOCALE });
}

/** "CDT" or "CST", for a Luxon DateTime in one of TIME_ZONES. */
export function getZoneAbbreviation(dateTime) {
  const { standard, daylight } = TIME_ZONES[dateTime.zoneName];
  return dateTime.isInDST ? daylight : standard;
}

/** One of the event's `HH:mm` times with its zone: "7:00 PM CDT". */
export function formatEventTime(event, time) {
  return `${formatTime(time)} ${getZoneAbbreviation(getEventDateTime(event, time))}`;
}

/** An instant in an event's zone: "7:38 PM CDT", or "Jul 16, 7:38 PM CDT" on a day other than `nowMs`. */
export function formatInstant(instantMs, timezone, nowMs) {
  const instant = DateTime.fromMillis(instantMs, { zone: timezone, locale: LOCALE });
  const isToday = instant.hasSame(DateTime.fromMillis(nowMs, { zone: timezone }), 'day');
  const text = instant.toFormat(isToday ? 'h:mm a' : 'LLL d, h:mm a');
  return `${text} ${getZoneAbbreviation(instant)}`;
}
