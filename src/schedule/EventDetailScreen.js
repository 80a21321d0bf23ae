import { useLocalSearchParams } from 'expo-router';

import { useEventEntries } from '@src/data/entries';
import { useAdmissionPrices, useListedEvent } from '@src/data/events';
import { formatEventMessage } from '@src/events/eventText';
import { useContestedClasses } from '@src/events/useContestedClasses';
import { IconButton } from '@src/ui/IconButton';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { shareText } from '@src/ui/shareText';

import { EventDetailList } from './EventDetailList';

/** Only the event is awaited, so that the address shows even when the rest cannot load. */
export function EventDetailScreen() {
  const { eventId } = useLocalSearchParams();
  const eventQuery = useListedEvent(eventId);
  const event = eventQuery.data;
  const { data: prices } = useAdmissionPrices(eventId);
  const { data: entries } = useEventEntries(eventId);
  const classesQuery = useContestedClasses(eventId, event?.seasonId);

  const shareButton = event && (
    <IconButton
      icon="share-outline"
      label="Share event"
      onPress={() => shareText(formatEventMessage(event, prices))}
    />
  );

  function renderEvent() {
    if (!event) return <NotFoundState subject="Event" />;
    return (
      <EventDetailList
        event={event}
        prices={prices}
        classesQuery={classesQuery}
        entries={entries}
      />
    );
  }

  return (
    <StackScreen title="Event" actions={shareButton}>
      <QueryBoundary query={eventQuery} hasHero>
        {renderEvent}
      </QueryBoundary>
    </StackScreen>
  );
}
