import { useSession } from '@src/auth/SessionProvider';
import { useSeasonClasses } from '@src/data/classes';
import { useCompetitors } from '@src/data/competitors';
import { useEventEntries } from '@src/data/entries';
import { useEvent, useEventClasses } from '@src/data/events';
import { useEventHooks } from '@src/data/hooks';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useVehicles } from '@src/data/vehicles';

/** The event with its classes in running order, each `{ pullClass, status, entries }`. */
export function useEventEntryLists(eventId) {
  const eventQuery = useEvent(eventId);
  const eventClassesQuery = useEventClasses(eventId);
  const entriesQuery = useEventEntries(eventId);
  const classesQuery = useSeasonClasses(eventQuery.data?.seasonId);

  const entryLists = (eventClassesQuery.data ?? [])
    .map(({ classId, status }) => ({
      pullClass: classesQuery.data?.find(({ id }) => id === classId),
      status,
      entries: (entriesQuery.data ?? []).filter((entry) => entry.classId === classId),
    }))
    .filter(({ pullClass }) => pullClass);

  return {
    query: combineQueries(eventQuery, eventClassesQuery, entriesQuery, classesQuery),
    event: eventQuery.data,
    entryLists,
  };
}

function getPulledEntryIds(hooks) {
  return new Set(hooks.filter((hook) => !hook.voided).map((hook) => hook.entryId));
}

/** All that editing one class's entries needs. `entryClass` is undefined if the event lacks the class. */
export function useEntryClass(eventId, classId) {
  const { user } = useSession();
  const { query, event, entryLists } = useEventEntryLists(eventId);
  const hooksQuery = useEventHooks(eventId);
  const competitorsQuery = useCompetitors();
  const vehiclesQuery = useVehicles();
  const entryList = entryLists.find(({ pullClass }) => pullClass.id === classId);

  return {
    query: combineQueries(query, hooksQuery, competitorsQuery, vehiclesQuery),
    entryClass: entryList && {
      ...entryList,
      event,
      uid: user.uid,
      hooks: hooksQuery.data,
      pulledEntryIds: getPulledEntryIds(hooksQuery.data ?? []),
      competitors: competitorsQuery.data,
      vehicles: vehiclesQuery.data,
    },
  };
}
