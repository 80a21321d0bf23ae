import { useSeasonEvents } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { NoSeasonState } from '@src/seasons/NoSeasonState';
import { SeasonPicker } from '@src/seasons/SeasonPicker';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { EmptyState } from '@src/ui/EmptyState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { TabScreen } from '@src/ui/Screen';

import { ScheduleList } from './ScheduleList';

export function ScheduleScreen() {
  const selection = useSelectedSeason();
  const { season, seasonsQuery } = selection;
  const eventsQuery = useSeasonEvents(season?.id);

  function renderSchedule() {
    if (!season) return <NoSeasonState icon="calendar-outline" />;
    if (eventsQuery.data.length === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title="No events scheduled yet"
          message={`Dates, times and prices appear here as soon as the ${season.year} schedule is posted.`}
        />
      );
    }
    return <ScheduleList key={season.id} season={season} events={eventsQuery.data} />;
  }

  return (
    <TabScreen title="Schedule" actions={<SeasonPicker selection={selection} />}>
      <QueryBoundary query={combineQueries(seasonsQuery, eventsQuery)}>
        {renderSchedule}
      </QueryBoundary>
    </TabScreen>
  );
}
