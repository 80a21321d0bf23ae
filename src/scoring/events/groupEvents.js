import { overlayEvent } from '@src/data/uploadQueue/overlay';

/**
 * The picker's non-empty sections. `events` are in date order, and one whose start is among
 * `queuedOperations` is already live on this phone.
 */
export function groupEvents(events, queuedOperations) {
  const shownEvents = events.map((event) =>
    overlayEvent(
      { data: event },
      queuedOperations.filter(({ eventId }) => eventId === event.id),
    ),
  );
  const listEvents = (status) => shownEvents.filter((event) => event.status === status);
  return [
    { title: 'Live now', events: listEvents('live') },
    { title: 'Coming up', events: listEvents('scheduled') },
    { title: 'Past events, for corrections', events: listEvents('final').reverse() },
    { title: 'Cancelled or rained out', events: listEvents('cancelled').reverse() },
  ].filter((section) => section.events.length > 0);
}
