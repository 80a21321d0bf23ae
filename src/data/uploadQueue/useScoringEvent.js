import { useMemo } from 'react';

import { useSeasonClasses } from '../classes';
import { useCompetitors } from '../competitors';
import { useEventEntries } from '../entries';
import { useEvent, useEventClasses } from '../events';
import { useEventHooks } from '../hooks';
import { combineQueries } from '../live/useLiveQuery';
import { useSeason } from '../seasons';
import { useVehicles } from '../vehicles';
import {
  overlayCompetitors,
  overlayEntries,
  overlayEvent,
  overlayEventClasses,
  overlayHooks,
  overlayVehicles,
} from './overlay';
import { useUploadQueueState } from './UploadQueueProvider';

const PINNED = { isPinned: true };

function useOverlay(overlay, { data, receivedAt }, operations) {
  return useMemo(
    () => overlay({ data, receivedAt }, operations),
    [overlay, data, receivedAt, operations],
  );
}

/**
 * Everything that scoring an event needs, pinned in the saved copy and with the upload queue
 * applied. The status fields are those of `useLiveQuery`. They leave out the roster, which only a
 * walk-up entry needs, so `competitors` and `vehicles` can be undefined when `status` is 'ready'.
 */
export function useScoringEvent(eventId) {
  const event = useEvent(eventId, PINNED);
  const eventClasses = useEventClasses(eventId, PINNED);
  const entries = useEventEntries(eventId, PINNED);
  const hooks = useEventHooks(eventId, PINNED);
  const season = useSeason(event.data?.seasonId, PINNED);
  const classes = useSeasonClasses(event.data?.seasonId, PINNED);
  const competitors = useCompetitors(PINNED);
  const vehicles = useVehicles(PINNED);

  const { loadStatus, operations } = useUploadQueueState();
  const eventOperations = useMemo(
    () => operations.filter((operation) => operation.eventId === eventId),
    [operations, eventId],
  );
  const query = combineQueries(event, eventClasses, entries, hooks, season, classes);

  return {
    ...query,
    // Without the stored queue, an entry that has already pulled would be called again.
    status: loadStatus === 'loading' ? 'loading' : query.status,
    season: season.data,
    classes: classes.data,
    event: useOverlay(overlayEvent, event, eventOperations),
    eventClasses: useOverlay(overlayEventClasses, eventClasses, eventOperations),
    entries: useOverlay(overlayEntries, entries, eventOperations),
    hooks: useOverlay(overlayHooks, hooks, eventOperations),
    competitors: useOverlay(overlayCompetitors, competitors, operations),
    vehicles: useOverlay(overlayVehicles, vehicles, operations),
  };
}
