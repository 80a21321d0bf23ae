import { router } from 'expo-router';
import { Fragment } from 'react';

import { useSeasonEvents } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useSeasons } from '@src/data/seasons';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatCity } from '@src/events/eventText';
import { formatDate } from '@src/format/dateTime';
import { joinDetails, joinPhrases } from '@src/format/text';
import { SeasonPicker } from '@src/seasons/SeasonPicker';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { RowGroup } from '@src/ui/Card';
import { EmptyState } from '@src/ui/EmptyState';
import { ListRow } from '@src/ui/ListRow';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';
import { EVENT_STATUSES, EventStatusBadge } from '@src/ui/StatusBadge';

import { openScoringEvent } from '../routes';
import { UploadsNotice } from '../uploads/UploadsNotice';
import { groupEvents } from './groupEvents';

const PINNED = { isPinned: true };

function EventRow({ event }) {
  const details = joinDetails(formatDate(event.date, 'short'), formatCity(event));
  return (
    <ListRow
      title={event.name}
      subtitle={details}
      label={joinPhrases(event.name, details, EVENT_STATUSES[event.status].label)}
      trailing={event.status !== 'scheduled' && <EventStatusBadge status={event.status} />}
      hasChevron
      onPress={() => openScoringEvent(event.id)}
    />
  );
}

function EventSections({ events }) {
  const { queuedOperations } = useUploadQueue();
  if (events.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No events to score"
        message="Set up a season with its classes and an event, then come back here."
        action={{ title: 'Go to Staff home', onPress: () => router.dismissTo('/staff') }}
      />
    );
  }
  return (
    <ScrollContent>
      {groupEvents(events, queuedOperations).map((section) => (
        <Fragment key={section.title}>
          <SectionHeader title={section.title} />
          <RowGroup>
            {section.events.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollContent>
  );
}

export function EventPickerScreen() {
  // The picker is the way back into the console after a restart without a signal.
  const seasonsQuery = useSeasons(PINNED);
  const selection = useSelectedSeason();
  const eventsQuery = useSeasonEvents(selection.season?.id, PINNED);

  return (
    <StackScreen title="Scoring" actions={<SeasonPicker selection={selection} />}>
      <UploadsNotice />
      <QueryBoundary query={combineQueries(seasonsQuery, eventsQuery)}>
        {() => <EventSections events={eventsQuery.data ?? []} />}
      </QueryBoundary>
    </StackScreen>
  );
}
