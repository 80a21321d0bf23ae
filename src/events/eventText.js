import { formatDate, formatEventTime, formatTime, getEventDateTime } from '@src/format/dateTime';
import { formatPrice } from '@src/format/price';
import { joinDetails, joinLines, joinPhrases } from '@src/format/text';

import { formatDaysUntilEvent, getDaysUntilEvent, getTimeUntilStart } from './eventTiming';

export const NO_PRICES_TEXT = 'Prices not listed';

/** "Tipton, IA". */
export function formatCity(event) {
  return joinPhrases(event.city, event.state);
}

/** "Cedar County Fairgrounds · Tipton, IA". */
export function formatVenue(event) {
  return joinDetails(event.venueName, formatCity(event));
}

/** "220 Fairground Road, Tipton, IA", or only the city without a street address. */
export function formatAddress(event) {
  return joinPhrases(event.streetAddress, formatCity(event));
}

/** "Gates 5:00 PM · Start 7:00 PM CDT". Both times name their zone if the clocks change between them. */
export function formatEventTimes(event) {
  const { gatesOpen, startTime } = event;
  const hasOneOffset =
    getEventDateTime(event, gatesOpen).offset === getEventDateTime(event, startTime).offset;
  const gatesText = hasOneOffset ? formatTime(gatesOpen) : formatEventTime(event, gatesOpen);
  return joinDetails(`Gates ${gatesText}`, `Start ${formatEventTime(event, startTime)}`);
}

/** "In 7 days", "Tomorrow" or "Starts in 2 hr 5 min". Empty unless the event is scheduled and ahead. */
export function formatCountdown(event, nowMs) {
  const remainingTime = event.status === 'scheduled' && getTimeUntilStart(event, nowMs);
  if (!remainingTime) return '';
  if (getDaysUntilEvent(event, nowMs) > 0) return formatDaysUntilEvent(event, nowMs);

  const { days, hours, minutes } = remainingTime;
  const totalHours = days * 24 + hours;
  const parts = [totalHours > 0 && `${totalHours} hr`, minutes > 0 && `${minutes} min`];
  return `Starts in ${parts.filter(Boolean).join(' ')}`;
}

/** The event as plain text for the share sheet. `prices` is undefined while they have not loaded. */
export function formatEventMessage(event, prices) {
  const admission = prices
    ? joinDetails(...prices.map((price) => `${price.label} ${formatPrice(price.priceCents)}`))
    : event.admissionSummary;
  return joinLines(
    event.status === 'cancelled' ? `CANCELLED: ${event.name}` : event.name,
    formatDate(event.date, 'long'),
    formatEventTimes(event),
    joinPhrases(event.venueName, formatAddress(event)),
    admission,
    event.notice,
  );
}
