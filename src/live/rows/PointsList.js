import { memo, useMemo } from 'react';

import { useClassStandings } from '@src/data/standings';
import { openCompetitor } from '@src/navigation/routes';
import { EmptyState } from '@src/ui/EmptyState';
import { Figure } from '@src/ui/Figure';
import { ListRow } from '@src/ui/ListRow';
import { Movement } from '@src/ui/Movement';
import { PositionBadge } from '@src/ui/PositionBadge';
import { QueryBoundary } from '@src/ui/QueryBoundary';

import { AnimatedRow, AnimatedRowGroup } from './AnimatedRow';
import { describePointsRows } from './describePointsRows';

const PointsRow = memo(function PointsRow({ seasonId, ...row }) {
  return (
    <AnimatedRow changeKey={row.changeKey}>
      <ListRow
        title={row.title}
        subtitle={row.subtitle}
        label={row.label}
        isStarred={row.isFavorite}
        leading={
          <>
            <PositionBadge position={row.rank} isShared={row.isShared} />
            <Movement movement={row.movement} />
          </>
        }
        trailing={<Figure value={row.points} note={row.note} />}
        onPress={() => openCompetitor(row.competitorId, seasonId)}
      />
    </AnimatedRow>
  );
});

function PointsRows({ standings, event, season, liveClass, favoriteIds, isCurrent }) {
  const rows = useMemo(
    () => describePointsRows({ standings, season, event, liveClass, favoriteIds }),
    [standings, season, event, liveClass, favoriteIds],
  );
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title="No points yet this season"
        message={`Standings appear once someone earns points in ${liveClass.name}.`}
      />
    );
  }
  return (
    <AnimatedRowGroup>
      {rows.map(({ id, ...row }) => (
        <PointsRow
          key={id}
          {...row}
          changeKey={isCurrent ? row.changeKey : null}
          seasonId={season.id}
        />
      ))}
    </AnimatedRowGroup>
  );
}

/** The class's projected season standings. They are read only once a viewer opens this view. */
export function PointsList(props) {
  const standingsQuery = useClassStandings(props.liveClass.id);
  return (
    <QueryBoundary query={standingsQuery} hasStaleNotice={false}>
      {() => <PointsRows standings={standingsQuery.data} {...props} />}
    </QueryBoundary>
  );
}
