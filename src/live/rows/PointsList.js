import { memo, useMemo } from 'react';

import { useClassStandings } from '@src/data/standings';
import { openCompetitor } from '@src/navigation/routes';
import { EmptyState } from '@src/ui/EmptyState';
import { ListRow } from '@src/ui/ListRow';
import { Movement } from '@src/ui/Movement';
import { PositionBadge } from '@src/ui/PositionBadge';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

import { AnimatedRow, AnimatedRowGroup } from './AnimatedRow';
import { describePointsRows } from './describePointsRows';
import { renderFigureSlots } from './figureSlots';
import { useFlashingIds } from './useFlashingIds';

const PointsRow = memo(function PointsRow({ isTextLarge, seasonId, ...row }) {
  return (
    <AnimatedRow isFlashing={row.isFlashing} changeKey={row.changeKey}>
      <ListRow
        title={row.title}
        subtitle={row.subtitle}
        label={row.label}
        isStarred={row.isFavorite}
        leading={
          <>
            <PositionBadge position={row.position} isShared={row.isShared} />
            <Movement movement={row.movement} />
          </>
        }
        {...renderFigureSlots({ value: row.points, note: row.note, isTextLarge })}
        onPress={() => openCompetitor(row.competitorId, seasonId)}
      />
    </AnimatedRow>
  );
});

function PointsRows({ standings, event, season, liveClass, favoriteIds, isCurrent }) {
  const isTextLarge = useIsTextLarge();
  const rows = useMemo(
    () => describePointsRows({ standings, season, event, liveClass, favoriteIds }),
    [standings, season, event, liveClass, favoriteIds],
  );
  const flashingIds = useFlashingIds(rows, isCurrent);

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
          isFlashing={flashingIds.includes(id)}
          isTextLarge={isTextLarge}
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
