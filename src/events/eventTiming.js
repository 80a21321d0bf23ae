import { DateTime, Duration } from 'luxon';

import { getEventDateTime } from '@src/format/dateTime';

/** Epoch milliseconds of the event's start time. */
export function getEventStartMs(event) {
  return getEventDateTime(event, event.startTime).toMillis();
}

/** Calendar days from today to the event's date, both in the event's zone. 0 on the day itself. */
export function getDaysUntilEvent(event, nowMs) {
  const today = DateTime.fromMillis(nowMs, { zone: event.timezone }).toISODate();
  const parseDate = (date) => DateTime.fromISO(date, { zone: 'utc' });
  return parseDate(event.date).diff(parseDate(today), 'days').days;
}

/** A live event is never past and a final one always is. Any other is past once its day has ended. */
export function isEventPast(event, nowMs) {
  if (event.status === 'live') return false;
  return event.status === 'final' || getDaysUntilEvent(event, nowMs) < 0;
}

/**
 * Elapsed time until the start as `{ days, hours, minutes }`, rounded up to a whole minute.
 * A day is 24 hours, also across a daylight-saving change. Null from the start time on.
 */
export function getTimeUntilStart(event, nowMs) {
  const remainingMs = getEventStartMs(event) - nowMs;
  if (remainingMs <= 0) return null;
  const minutes = Math.ceil(Duration.fromMillis(remainingMs).as('minutes'));
  return Duration.fromObject({ minutes }).shiftTo('days', 'hours', 'minutes').toObject();
}

/** "Today", "Tomorrow" or "In 7 days", for an event that is not past. */
export function formatDaysUntilEvent(event, nowMs) {
  const dayCount = getDaysUntilEvent(event, nowMs);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** The first scheduled event that is not past, or undefined. `events` are in start order. */
export function findNextEvent(events, nowMs) {
  return events.find((event) => event.status === 'scheduled' && !isEventPast(event, nowMs));
}

/** The first live event, or else the next one. `events` are in start order. */
export function findLiveOrNextEvent(events, nowMs) {
  return events.find((event) => event.status === 'live') ?? findNextEvent(events, nowMs);
}
