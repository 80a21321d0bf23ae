import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, joinDetails, joinPhrases, preventWrap } from '@src/format/text';
import { openCompetitor } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { CardSlice } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { Movement, describeMovement } from '@src/ui/Movement';
import { PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { describeRow } from './describeStandings';
import { columnStyles } from './tableColumns';

function CountCell(props) {
  return <Text color="secondaryText" align="right" {...props} />;
}

/** One row of a standings document. It opens the profile of the driver, or the vehicle's owner. */
export const StandingsRow = memo(function StandingsRow({
  row,
  seasonId,
  pointsBasis,
  widthClass,
  isStarred,
  isLast,
}) {
  // A narrow row has events and wins under the name, and a single column the points as well.
  const hasColumns = widthClass === 'regular';
  const isSingleColumn = widthClass === 'singleColumn';
  const { rank, names, gap, tieBreak, events, wins } = describeRow(row);
  // A vehicle's row always names its drivers. A driver's row has the gap instead of the vehicle.
  const hasNames = pointsBasis === 'vehicle' || !gap;
  const details = hasColumns ? gap : joinDetails(...[gap, events, wins].map(preventWrap));
  const points = formatCount(row.points, 'point');
  const movement = describeMovement(row.movement);

  return (
    <CardSlice isLast={isLast}>
      <ListRow
        title={row.title}
        subtitle={hasNames && names}
        label={joinPhrases(rank, row.title, names, points, gap, tieBreak, events, wins, movement)}
        isStarred={isStarred}
        onPress={() => openCompetitor(row.competitorId, seasonId)}
        leading={
          <View style={hasColumns ? styles.rankBesideMovement : styles.rankAboveMovement}>
            <PositionBadge position={row.rank} isShared={row.isShared} />
            {(hasColumns || Boolean(row.movement)) && <Movement movement={row.movement} />}
          </View>
        }
        footer={
          <>
            {isSingleColumn && <Text variant="figure">{points}</Text>}
            {Boolean(details) && (
              <Text variant="secondary" color="secondaryText">
                {details}
              </Text>
            )}
            {Boolean(tieBreak) && (
              <Text variant="caption" color="info">
                {tieBreak}
              </Text>
            )}
          </>
        }
        trailing={
          !isSingleColumn && (
            <View style={columnStyles.columns}>
              {hasColumns && <CountCell style={columnStyles.events}>{row.eventCount}</CountCell>}
              {hasColumns && <CountCell style={columnStyles.wins}>{row.winCount}</CountCell>}
              <Text variant="figure" align="right" style={columnStyles.points}>
                {row.points}
              </Text>
            </View>
          )
        }
      />
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  rankBesideMovement: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  rankAboveMovement: { alignItems: 'center', gap: 2 },
});
