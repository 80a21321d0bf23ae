import { useLocalSearchParams } from 'expo-router';
import { DateTime } from 'luxon';

import { useEventEntries } from '@src/data/entries';
import { useAdmissionPrices, useEvent, useEventClasses } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';

import { RecordFormScreen } from '../form/RecordFormScreen';
import { useEditedRecord, useRouteRecordId } from '../form/useEditedRecord';
import { SeasonRequiredState } from '../seasons/SeasonRequiredState';
import { EventForm } from './EventForm';
import { getCopiedEventValues, getEventValues, getNewEventValues } from './eventValues';

function useStoredEvent(eventId) {
  const eventQuery = useEvent(eventId);
  const pricesQuery = useAdmissionPrices(eventId);
  const classesQuery = useEventClasses(eventId);
  return {
    query: combineQueries(eventQuery, pricesQuery, classesQuery),
    event: eventQuery.data,
    prices: pricesQuery.data ?? [],
    eventClasses: classesQuery.data ?? [],
  };
}

/** A new event starts as a copy of the route's `sourceEventId`, if it has one. */
export function EventFormScreen() {
  const eventId = useRouteRecordId();
  const { sourceEventId } = useLocalSearchParams();
  const { seasonsQuery, seasons, season } = useSelectedSeason();
  const stored = useStoredEvent(eventId);
  const source = useStoredEvent(!eventId && sourceEventId);
  const entriesQuery = useEventEntries(eventId);
  const editTarget = useEditedRecord(stored.event);

  function getValues() {
    if (editTarget.record) return getEventValues({ ...stored, event: editTarget.record });
    if (source.event) return getCopiedEventValues(source);
    return getNewEventValues(season.id, DateTime.local().zoneName);
  }

  return (
    <RecordFormScreen
      recordType="event"
      editTarget={editTarget}
      query={combineQueries(seasonsQuery, stored.query, source.query, entriesQuery)}
    >
      {() =>
        season ? (
          <EventForm
            editTarget={editTarget}
            values={getValues()}
            seasons={seasons}
            eventClasses={stored.eventClasses}
            entries={entriesQuery.data ?? []}
          />
        ) : (
          <SeasonRequiredState />
        )
      }
    </RecordFormScreen>
  );
}
