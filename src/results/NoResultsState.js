import { openEvent, openLive } from '@src/navigation/routes';
import { EmptyState } from '@src/ui/EmptyState';

/** What Event results shows before any class of `event` has finished. */
export function NoResultsState({ event }) {
  const isCancelled = event.status === 'cancelled';
  const action =
    event.status === 'live'
      ? { title: 'Follow live', onPress: () => openLive({ eventId: event.id }) }
      : { title: 'View event', onPress: () => openEvent(event.id) };
  return (
    <EmptyState
      icon="podium-outline"
      title={isCancelled ? 'Event cancelled' : 'No results yet'}
      message={
        isCancelled
          ? 'This event was called off, so it has no results.'
          : 'Each class appears here as soon as it is final.'
      }
      action={action}
    />
  );
}
