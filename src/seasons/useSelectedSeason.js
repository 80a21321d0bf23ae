import { router, useLocalSearchParams } from 'expo-router';

import { useSeasons } from '@src/data/seasons';

function selectSeason(seasonId) {
  router.setParams({ seasonId });
}

/** The season in the route's `seasonId` parameter, or else the current one. */
export function useSelectedSeason() {
  const { seasonId } = useLocalSearchParams();
  const seasonsQuery = useSeasons();
  const seasons = seasonsQuery.data ?? [];
  const season =
    seasons.find(({ id }) => id === seasonId) ??
    seasons.find(({ isCurrent }) => isCurrent) ??
    seasons[0];
  return { seasonsQuery, seasons, season, selectSeason };
}
