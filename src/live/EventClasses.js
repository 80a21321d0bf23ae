import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { ChipRow } from '@src/ui/ChipRow';
import { EmptyState } from '@src/ui/EmptyState';

import { ClassBoard } from './ClassBoard';
import { FollowLiveButton } from './FollowLiveButton';
import { isClassIdle } from './hookAge';
import { listClassOptions } from './liveClasses';
import { SLIDE_TRANSITION } from './rows/AnimatedRow';
import { findFollowedClass } from './selection';

const selectView = (view) => router.setParams({ view });
const followPullingClass = () => router.setParams({ classId: undefined });

/** The class chips over one class: that of the route's `classId`, or else the one that is pulling. */
export function EventClasses({ event, season, liveClasses, isCurrent, nowMs }) {
  const { eventId = event.id, classId, view } = useLocalSearchParams();
  if (liveClasses.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title="No classes yet"
        message="The classes appear as soon as they’re posted."
      />
    );
  }

  // Classes belong to the season, so one that was picked at an earlier event would match too.
  const pickedClass = eventId === event.id ? liveClasses.find(({ id }) => id === classId) : null;
  const followedClass = findFollowedClass(liveClasses);
  const liveClass = pickedClass ?? followedClass;

  return (
    <Animated.View layout={SLIDE_TRANSITION} style={styles.content}>
      <ChipRow
        options={listClassOptions(liveClasses)}
        value={liveClass.id}
        onChange={(value) => router.setParams({ eventId: event.id, classId: value })}
      />
      <ClassBoard
        key={liveClass.id}
        event={event}
        season={season}
        liveClass={liveClass}
        isIdle={isClassIdle(liveClass, nowMs)}
        isCurrent={isCurrent}
        view={view}
        onViewChange={selectView}
      />
      {liveClass !== followedClass && followedClass.status === 'pulling' && (
        <FollowLiveButton className={followedClass.name} onPress={followPullingClass} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
