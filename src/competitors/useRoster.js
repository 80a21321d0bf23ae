import { useMemo } from 'react';

import { useCompetitors } from '@src/data/competitors';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useVehicles } from '@src/data/vehicles';

import { buildRoster } from './rosterItems';

/** Every driver, inactive ones included. `drivers` is empty until `query` is ready. */
export function useRoster() {
  const competitorsQuery = useCompetitors();
  const vehiclesQuery = useVehicles();
  const drivers = useMemo(
    () => buildRoster(competitorsQuery.data ?? [], vehiclesQuery.data ?? []),
    [competitorsQuery.data, vehiclesQuery.data],
  );
  return { query: combineQueries(competitorsQuery, vehiclesQuery), drivers };
}
