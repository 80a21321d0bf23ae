import { useLocalSearchParams } from 'expo-router';

import { useScoringEvent } from '@src/data/uploadQueue/useScoringEvent';

import { selectScoringClass } from './scoringClass';

/** The route's event and class. `scoringClass` is null while loading, and if it does not exist. */
export function useScoringClass() {
  const { eventId, classId } = useLocalSearchParams();
  const scoringEvent = useScoringEvent(eventId);
  const isReady = scoringEvent.status === 'ready';
  return { scoringEvent, scoringClass: isReady ? selectScoringClass(scoringEvent, classId) : null };
}
