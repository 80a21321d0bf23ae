import { useLocalSearchParams } from 'expo-router';

import { useEventsByStatus } from '@src/data/events';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { TabScreen } from '@src/ui/Screen';

import { LiveEvent } from './LiveEvent';
import { BetweenEvents } from './betweenEvents/BetweenEvents';
import { selectEvent } from './selection';

export function LiveScreen() {
  const { eventId } = useLocalSearchParams();
  const liveEventsQuery = useEventsByStatus('live');
  const liveEvents = liveEventsQuery.data ?? [];
  const event = selectEvent(liveEvents, eventId);
  if (event) return <LiveEvent key={event.id} event={event} liveEvents={liveEvents} />;

  return (
    <TabScreen title="Live">
      <QueryBoundary query={liveEventsQuery} hasHero hasStaleNotice={false}>
        {() => <BetweenEvents />}
      </QueryBoundary>
    </TabScreen>
  );
}
