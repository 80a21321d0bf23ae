import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFavorites } from '@src/competitors/useFavorites';
import { openLive } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { LiveLink } from '@src/ui/LiveLink';
import { VirtualList } from '@src/ui/VirtualList';
import { useRowWidthClass } from '@src/ui/useRowWidthClass';

import { LeaderCard } from './LeaderCard';
import { StandingsFooter } from './StandingsFooter';
import { StandingsRow } from './StandingsRow';
import { TableHeader } from './TableHeader';
import { describeLeader } from './describeStandings';

/** `standings` has at least one row. `progress` is the result of useSeasonProgress. */
export function StandingsTable({ standings, season, progress }) {
  const { classId, pointsBasis, rows } = standings;
  const { events, isFinished, pullingEvent } = progress;
  const { favoriteIds } = useFavorites();
  const widthClass = useRowWidthClass();

  // The list stays mounted across classes so that it recycles its rows.
  const list = useRef(null);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [classId]);

  const isFollowed = (row) =>
    [row.competitorId, ...row.driverIds].some((id) => favoriteIds.has(id));

  return (
    <VirtualList
      ref={list}
      data={rows}
      renderItem={({ item, index }) => (
        <StandingsRow
          row={item}
          seasonId={season.id}
          pointsBasis={pointsBasis}
          widthClass={widthClass}
          isStarred={isFollowed(item)}
          isLast={index === rows.length - 1}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <LeaderCard
            leader={describeLeader({ standings, season, events, isFinished })}
            isChampion={isFinished}
          />
          {pullingEvent && (
            <LiveLink
              title="Pulling now"
              actionTitle="See projected points"
              onPress={() => openLive({ eventId: pullingEvent.id, classId, view: 'points' })}
            />
          )}
          <TableHeader pointsBasis={pointsBasis} widthClass={widthClass} />
        </View>
      }
      ListFooterComponent={<StandingsFooter standings={standings} season={season} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
