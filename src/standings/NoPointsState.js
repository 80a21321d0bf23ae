import { openLive, openTab } from '@src/navigation/routes';
import { EmptyState } from '@src/ui/EmptyState';

function describeState(pullClass, { isFinished, pullingEvent }) {
  if (pullingEvent) {
    const params = { eventId: pullingEvent.id, classId: pullClass.id, view: 'points' };
    return {
      message: `${pullClass.name} is pulling now. Standings appear as soon as the class is final.`,
      action: { title: 'See projected points', onPress: () => openLive(params) },
    };
  }
  const subject = pullClass ? `${pullClass.name} class` : 'class';
  return {
    message: isFinished
      ? `No ${subject} has been scored at this season’s events.`
      : `Standings appear as soon as the first ${subject} is final.`,
  };
}

/** `pullClass` is undefined in a season without classes. */
export function NoPointsState({ season, pullClass, progress }) {
  const openSchedule = () => openTab({ pathname: '/schedule', params: { seasonId: season.id } });
  return (
    <EmptyState
      icon="trophy-outline"
      title="No points yet this season"
      action={{ title: 'See the schedule', onPress: openSchedule }}
      {...describeState(pullClass, progress)}
    />
  );
}
