import { getFullName } from '@domain/competitorNames';

/** Each of `vehicles` with the `ownerName` of its competitor, or '' if that one is missing. */
export function addOwnerNames(vehicles = [], competitors = []) {
  const namesById = new Map(competitors.map((owner) => [owner.id, getFullName(owner)]));
  return vehicles.map((vehicle) => ({
    ...vehicle,
    ownerName: namesById.get(vehicle.competitorId) ?? '',
  }));
}
