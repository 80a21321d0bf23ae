import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';

import { useConnectionProbe } from '@src/data/connection/useConnectionProbe';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';

import { UploadsNotice } from '../uploads/UploadsNotice';
import { useScoringClass } from '../useScoringClass';
import { ClassConsole } from './ClassConsole';

// Android rejects the release of the lock once the activity is gone.
const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

export function ConsoleScreen() {
  const { scoringEvent, scoringClass } = useScoringClass();
  useKeepAwake(undefined, KEEP_AWAKE_OPTIONS);
  useConnectionProbe(useIsFocused());

  if (scoringClass) {
    return (
      <ClassConsole
        key={`${scoringClass.eventId}/${scoringClass.classId}`}
        scoringEvent={scoringEvent}
        scoringClass={scoringClass}
      />
    );
  }
  return (
    <StackScreen title="Scoring">
      <UploadsNotice />
      <QueryBoundary query={scoringEvent} hasHero>
        {() => <NotFoundState subject="Class" />}
      </QueryBoundary>
    </StackScreen>
  );
}
