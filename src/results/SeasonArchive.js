import { useMemo } from 'react';

import { openTab } from '@src/navigation/routes';
import { NoMatchesState } from '@src/search/NoMatchesState';
import { useSearch } from '@src/search/useSearch';
import { EmptyState } from '@src/ui/EmptyState';
import { SearchField } from '@src/ui/SearchField';

import { ArchiveList } from './ArchiveList';

const getSearchTexts = (event) => [event.name, event.venueName, event.city];

/** The searchable final events among one season's `events`, which are in start order. */
export function SeasonArchive({ season, events, queryText, onChangeQuery }) {
  const finalEvents = useMemo(
    () => events.filter((event) => event.status === 'final').reverse(),
    [events],
  );
  const matches = useSearch(finalEvents, getSearchTexts, queryText);
  // A search with a typo returns the closest match first, and the list stays newest first.
  const matchingEvents = useMemo(() => {
    const matchSet = new Set(matches);
    return finalEvents.filter((event) => matchSet.has(event));
  }, [finalEvents, matches]);

  if (finalEvents.length === 0) {
    return (
      <EmptyState
        icon="podium-outline"
        title="No results yet this season"
        message="Each event appears here as soon as its last class is final."
        action={{
          title: 'See the schedule',
          onPress: () => openTab({ pathname: '/schedule', params: { seasonId: season.id } }),
        }}
      />
    );
  }
  return (
    <>
      <SearchField
        label="Search event, venue or city"
        value={queryText}
        onChangeText={onChangeQuery}
      />
      {matchingEvents.length === 0 ? (
        <NoMatchesState queryText={queryText} onClear={() => onChangeQuery('')} />
      ) : (
        <ArchiveList key={season.id} events={matchingEvents} hasHero={queryText.trim() === ''} />
      )}
    </>
  );
}
