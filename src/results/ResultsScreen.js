import { useState } from 'react';

import { useSeasonEvents } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { NoSeasonState } from '@src/seasons/NoSeasonState';
import { SeasonPicker } from '@src/seasons/SeasonPicker';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { TabScreen } from '@src/ui/Screen';

import { SeasonArchive } from './SeasonArchive';

export function ResultsScreen() {
  const selection = useSelectedSeason();
  const { season, seasonsQuery } = selection;
  // The same source as the Schedule tab, so the two share one listener and one saved copy.
  const eventsQuery = useSeasonEvents(season?.id);
  // Held here, so that a search carries over to another season.
  const [queryText, setQueryText] = useState('');

  function renderArchive() {
    if (!season) return <NoSeasonState icon="podium-outline" />;
    return (
      <SeasonArchive
        season={season}
        events={eventsQuery.data}
        queryText={queryText}
        onChangeQuery={setQueryText}
      />
    );
  }

  return (
    <TabScreen title="Results" actions={<SeasonPicker selection={selection} />}>
      <QueryBoundary query={combineQueries(seasonsQuery, eventsQuery)} hasHero>
        {renderArchive}
      </QueryBoundary>
    </TabScreen>
  );
}
