import { compareByName } from './comparators';
import { encodeId } from './live/source';
import { useLiveQuery } from './live/useLiveQuery';

export function useVehicles(options) {
  return useLiveQuery({ path: 'vehicles' }, options);
}

export function useCompetitorVehicles(competitorId) {
  const source = competitorId && { path: 'vehicles', filters: { competitorId } };
  return useLiveQuery(source, { compare: compareByName });
}

export function useVehicle(vehicleId) {
  return useLiveQuery(vehicleId && { path: `vehicles/${encodeId(vehicleId)}` });
}
