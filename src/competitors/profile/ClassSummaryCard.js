import { StyleSheet, View } from 'react-native';

import { formatDistanceWithUnit } from '@src/format/pull';
import { formatOrdinal, joinDetails, joinPhrases, preventWrap } from '@src/format/text';
import { openTab } from '@src/navigation/routes';
import { describeRow } from '@src/standings/describeStandings';
import { spacing } from '@src/theme/metrics';
import { Card } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { Stat } from '@src/ui/Stat';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

import { PointsChart } from './PointsChart';

function describeBestPull({ fullPull, bestDistanceMilliFt }, decimalCount) {
  const distance =
    bestDistanceMilliFt !== null &&
    preventWrap(formatDistanceWithUnit(bestDistanceMilliFt, decimalCount));
  if (fullPull) return joinPhrases('Best: full pull', distance && `longest ${distance}`);
  return distance && `Best pull ${distance}`;
}

/** A standings row of the profile. `summary` is one of buildProfileSeason's `summaries`. */
export function ClassSummaryCard({ summary: { pullClass, row, totals }, season }) {
  const title = joinDetails(pullClass.name, season.pointsBasis === 'vehicle' && row.title);
  const subtitle = joinDetails(
    describeRow(row).gap,
    describeBestPull(row, season.distanceDecimalCount),
  );
  const statStyle = useIsTextLarge() ? styles.wideStat : styles.stat;
  const params = { seasonId: season.id, classId: pullClass.id };
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={subtitle}
        label={joinPhrases(`${title} standings`, subtitle)}
        hasChevron
        onPress={() => openTab({ pathname: '/standings', params })}
      />
      <View style={styles.body}>
        <View style={styles.stats}>
          <Stat
            label={row.isShared ? 'Tied' : 'Rank'}
            value={formatOrdinal(row.rank)}
            style={statStyle}
          />
          <Stat label="Points" value={row.points} style={statStyle} />
          <Stat label="Wins" value={row.winCount} style={statStyle} />
          <Stat label="Events" value={row.eventCount} style={statStyle} />
        </View>
        {totals.length > 1 && <PointsChart totals={totals} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  stats: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  stat: { flexGrow: 1, minWidth: '24%', paddingRight: spacing.sm },
  wideStat: { width: '50%' },
});
