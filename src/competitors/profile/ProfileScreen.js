import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useCompetitor } from '@src/data/competitors';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useCompetitorVehicles } from '@src/data/vehicles';
import { SeasonPicker } from '@src/seasons/SeasonPicker';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';

import { FollowButton } from './FollowButton';
import { NoResultsState } from './NoResultsState';
import { ProfileHero } from './ProfileHero';
import { ProfileList } from './ProfileList';
import { useProfileSeason } from './useProfileSeason';

export function ProfileScreen() {
  const { competitorId } = useLocalSearchParams();
  const selection = useSelectedSeason();
  const { season, seasonsQuery } = selection;
  const competitorQuery = useCompetitor(competitorId);
  const vehiclesQuery = useCompetitorVehicles(competitorId);
  const seasonQuery = useProfileSeason(competitorId, season);
  const competitor = competitorQuery.data;

  if (competitor === null) {
    return (
      <StackScreen title="Competitor">
        <NotFoundState subject="Competitor" />
      </StackScreen>
    );
  }

  const query = combineQueries(competitorQuery, vehiclesQuery, seasonsQuery, seasonQuery);
  const hero = competitor && (
    <ProfileHero competitor={competitor} vehicles={vehiclesQuery.data ?? []} />
  );
  const actions = (
    <>
      {competitor && <FollowButton competitor={competitor} />}
      <SeasonPicker selection={selection} />
    </>
  );
  return (
    <StackScreen title="Competitor" actions={actions}>
      {hero && query.status === 'loading' && <View style={styles.loadingHero}>{hero}</View>}
      <QueryBoundary query={query} hasHero={!hero}>
        {() => (
          <ProfileList
            key={season?.id}
            competitorId={competitorId}
            season={season}
            profileSeason={seasonQuery.data}
            ListHeaderComponent={hero}
            ListEmptyComponent={<NoResultsState competitor={competitor} selection={selection} />}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  loadingHero: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
});
