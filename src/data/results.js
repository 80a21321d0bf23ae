import { useLiveDocuments } from './live/useLiveDocuments';
import { useLiveQuery } from './live/useLiveQuery';

export function useEventResults(eventId) {
  return useLiveQuery(eventId && { path: 'results', filters: { eventId } });
}

/** The results in position 1, of all classes of the event. */
export function useEventWinners(eventId) {
  return useLiveQuery(eventId && { path: 'results', filters: { eventId, position: 1 } });
}

/** The season's results that hold `competitorId` in any of `idFields`. */
export function useCompetitorResults({ competitorId, idFields, seasonId }) {
  const sources = idFields.map((idField) => ({
    path: 'results',
    filters: { [idField]: competitorId, seasonId },
  }));
  return useLiveDocuments(sources);
}
