import { compareByName } from './comparators';
import { useLiveQuery } from './live/useLiveQuery';

export function useVehicles(options) {
  return useLiveQuery({ path: 'vehicles' }, options);
}

export function useCompetitorVehicles(competitorId) {
  const source = competitorId && { path: 'vehicles', filters: { competitorId } };
  return useLiveQuery(source, { compare: compareByName });
}
