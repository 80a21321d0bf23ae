import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { openTab } from '@src/navigation/routes';
import { NoMatchesState } from '@src/search/NoMatchesState';
import { useSearch } from '@src/search/useSearch';
import { SCREEN_PADDING } from '@src/theme/metrics';
import { EmptyState } from '@src/ui/EmptyState';
import { SearchField } from '@src/ui/SearchField';

import { ArchiveList } from './ArchiveList';
import { LiveEventLinks } from './LiveEventLinks';

const getSearchTexts = (event) => [event.name, event.venueName, event.city, event.state];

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
      <>
        <LiveEventLinks events={events} style={styles.linkAboveEmptyState} />
        <EmptyState
          icon="podium-outline"
          title="No results yet this season"
          message="Each event appears here as soon as its last class is final."
          action={{
            title: 'See the schedule',
            onPress: () => openTab({ pathname: '/schedule', params: { seasonId: season.id } }),
          }}
        />
      </>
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
        <NoMatchesState
          queryText={queryText}
          hint={`This searches the finished events of ${season.year}. Drivers are under More.`}
          onClear={() => onChangeQuery('')}
        />
      ) : (
        <ArchiveList
          key={season.id}
          events={matchingEvents}
          hasHero={queryText.trim() === ''}
          header={<LiveEventLinks events={events} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  linkAboveEmptyState: { marginHorizontal: SCREEN_PADDING },
});
