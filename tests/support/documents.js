import { buildClassEntries } from '../../dev/seed/classEntries.js';
import { addDerivedDocuments } from '../../dev/seed/derivedDocuments.js';
import { buildClass, buildEvent, buildEventClass, buildSeason } from '../../dev/seed/documents.js';

export * from '../../dev/seed/classEntries.js';
export * from '../../dev/seed/derivedDocuments.js';
export * from '../../dev/seed/documents.js';

export const EVENT_STATUS_BY_CLASS_STATUS = {
  pending: 'scheduled',
  pulling: 'live',
  final: 'final',
  cancelled: 'cancelled',
};

/**
 * A whole database around one event class: season, class, event, `entries` in the compact form of
 * `buildClassEntries`, and the results and standings that `status` implies. `season`, `pullClass`
 * and `event` override fields.
 */
export function buildScoredClass({ status = 'pulling', entries, season, pullClass, event }) {
  const seasonId = season?.id ?? 'season';
  const classId = pullClass?.id ?? 'pro-stock';
  const eventId = event?.id ?? 'event';
  return addDerivedDocuments({
    ...buildSeason(season),
    ...buildClass({ seasonId, ...pullClass }),
    ...buildEvent({ seasonId, status: EVENT_STATUS_BY_CLASS_STATUS[status], ...event }),
    ...buildEventClass({ eventId, classId, status }),
    ...buildClassEntries({ eventId, classId, vehicleType: pullClass?.vehicleType, entries }),
  });
}
