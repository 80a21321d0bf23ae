import {
  EVENT_STATUS_BY_CLASS_STATUS,
  addDerivedDocuments,
  buildClass,
  buildClassEntries,
  buildEvent,
  buildEventClass,
  buildSeason,
} from './documents.js';

/** Builds an entry of buildClassEntries from its pulls: `voss('FP', 295)`. */
const defineEntrant =
  (driver, vehicle) =>
  (...pulls) => ({ driver, vehicle, pulls });

export const voss = defineEntrant('Marcy Voss', 'Red Menace');
export const kuehl = defineEntrant('Dale Kuehl', 'Green Streak');
export const brandt = defineEntrant('Wade Brandt', 'Night Shift');

/**
 * A season with one class and its `events`, each `{ entries, status, event }`. `status` is that of
 * the class, final by default. Event N has the id `event-N`, the name "Event N" and the Nth day
 * from June 1 as its date, unless `event` overrides them.
 */
export function buildScoredSeason({ events, season, pullClass }) {
  const seasonId = season?.id ?? 'season';
  const classId = pullClass?.id ?? 'pro-stock';
  const eventDocuments = events.map(({ entries, status = 'final', event }, index) => {
    const eventId = event?.id ?? `event-${index + 1}`;
    const date = new Date(Date.UTC(season?.year ?? 2026, 5, index + 1)).toISOString().slice(0, 10);
    return {
      ...buildEvent({
        id: eventId,
        seasonId,
        name: `Event ${index + 1}`,
        date,
        status: EVENT_STATUS_BY_CLASS_STATUS[status],
        ...event,
      }),
      ...buildEventClass({ eventId, classId, status }),
      ...buildClassEntries({ eventId, classId, entries }),
    };
  });
  return addDerivedDocuments({
    ...buildSeason(season),
    ...buildClass({ seasonId, ...pullClass }),
    ...Object.assign({}, ...eventDocuments),
  });
}
