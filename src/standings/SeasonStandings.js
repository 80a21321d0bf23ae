import { useSeasonClasses } from '@src/data/classes';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useClassStandings } from '@src/data/standings';
import { ChipRow } from '@src/ui/ChipRow';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { Skeleton } from '@src/ui/Skeleton';

import { NoPointsState } from './NoPointsState';
import { StandingsTable } from './StandingsTable';
import { useSeasonProgress } from './useSeasonProgress';
import { useSelectedClass } from './useSelectedClass';

export function SeasonStandings({ season }) {
  const classesQuery = useSeasonClasses(season.id);
  const classes = classesQuery.data ?? [];
  const { pullClass, isLoaded, selectClass } = useSelectedClass(classes);
  const standingsQuery = useClassStandings(pullClass?.id);
  const standings = standingsQuery.data;
  const progress = useSeasonProgress(season, pullClass?.id);

  if (!isLoaded) return <Skeleton hasHero />;

  return (
    <>
      {pullClass && (
        <ChipRow
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          value={pullClass.id}
          onChange={selectClass}
        />
      )}
      <QueryBoundary query={combineQueries(classesQuery, standingsQuery)} hasHero>
        {() =>
          standings?.rows.length > 0 ? (
            <StandingsTable standings={standings} season={season} progress={progress} />
          ) : (
            <NoPointsState season={season} pullClass={pullClass} progress={progress} />
          )
        }
      </QueryBoundary>
    </>
  );
}
