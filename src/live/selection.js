import { isClassIdle } from './hookAge';

/**
 * The live event with `eventId`, or else the first of the latest day, since one from an earlier day
 * was probably never ended. `liveEvents` are in start order.
 */
export function selectEvent(liveEvents, eventId) {
  const latestDate = liveEvents.at(-1)?.date;
  return (
    liveEvents.find((event) => event.id === eventId) ??
    liveEvents.find((event) => event.date === latestDate)
  );
}

function findLastPulledClass(liveClasses) {
  return liveClasses
    .filter((liveClass) => liveClass.lastHookAt !== null)
    .sort((first, second) => second.lastHookAt - first.lastHookAt)[0];
}

/**
 * The class to show while the viewer has picked none. Of two classes that pull side by side it is
 * the first, so that the screen does not switch with every hook. Between classes it is the one that
 * pulled last, so that its winner stays in view.
 */
export function findFollowedClass(liveClasses) {
  const lastPulledClass = findLastPulledClass(liveClasses);
  const pullingClasses = liveClasses.filter(({ status }) => status === 'pulling');
  const activeClasses = pullingClasses.filter(
    (liveClass) =>
      !liveClass.progress.isComplete && !isClassIdle(liveClass, lastPulledClass?.lastHookAt),
  );
  return (
    activeClasses.find((liveClass) => liveClass.lastHookAt !== null) ??
    activeClasses[0] ??
    findLastPulledClass(pullingClasses) ??
    pullingClasses[0] ??
    lastPulledClass ??
    liveClasses.find(({ status }) => status === 'pending') ??
    liveClasses[0]
  );
}
