import { useLocalSearchParams } from 'expo-router';

import { useScoringEvent } from '@src/data/uploadQueue/useScoringEvent';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';

import { UploadsNotice } from '../uploads/UploadsNotice';
import { EventOverview } from './EventOverview';

export function ScoringEventScreen() {
  const { eventId } = useLocalSearchParams();
  const scoringEvent = useScoringEvent(eventId);
  return (
    <StackScreen title="Score event">
      <UploadsNotice />
      <QueryBoundary query={scoringEvent} hasHero>
        {() =>
          scoringEvent.event ? (
            <EventOverview scoringEvent={scoringEvent} />
          ) : (
            <NotFoundState subject="Event" />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
