import { useSeasonClassEntries } from '@src/data/entries';
import { useSeasonEvents } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';

import { CandidatePicker } from './CandidatePicker';
import { findPreviousEvent, listCopiedCandidates } from './candidates';

const DEFAULT_TITLE = 'Copy entries';

/** Offers the class's latest earlier entry list, with everyone not yet entered ticked. */
export function PreviousEventPicker({ entryClass, onClose }) {
  const { event, pullClass } = entryClass;
  const eventsQuery = useSeasonEvents(event.seasonId);
  const entriesQuery = useSeasonClassEntries(pullClass.id);
  const query = combineQueries(eventsQuery, entriesQuery);

  if (query.status !== 'ready') {
    return (
      <StackScreen title={DEFAULT_TITLE} onBack={onClose}>
        <QueryBoundary query={query} />
      </StackScreen>
    );
  }

  const previousEvent = findPreviousEvent(eventsQuery.data, event, entriesQuery.data);
  const previousEntries = entriesQuery.data.filter(({ eventId }) => eventId === previousEvent?.id);
  return (
    <CandidatePicker
      title={previousEvent ? `Copy from ${previousEvent.name}` : DEFAULT_TITLE}
      entryClass={entryClass}
      candidates={listCopiedCandidates(previousEntries, entryClass)}
      isPreselected
      emptyState={{
        icon: 'copy-outline',
        title: 'Nothing to copy',
        message: `No earlier event this season has ${pullClass.name} entries.`,
      }}
      onClose={onClose}
    />
  );
}
