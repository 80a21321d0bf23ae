import { compareByLastName, getFullName } from '@domain/competitorNames';

/** A candidate is an active driver with a vehicle of the class's type. */
function buildCandidates(pairs, { competitors, vehicles, pullClass }) {
  const competitorsById = new Map(competitors.map((competitor) => [competitor.id, competitor]));
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const candidatesById = new Map();
  for (const { competitorId, vehicleId, exhibition = false } of pairs) {
    const competitor = competitorsById.get(competitorId);
    const vehicle = vehiclesById.get(vehicleId);
    if (competitor?.active && vehicle?.vehicleType === pullClass.vehicleType) {
      const id = `${competitorId}/${vehicleId}`;
      candidatesById.set(id, { id, competitor, vehicle, exhibition });
    }
  }
  return [...candidatesById.values()];
}

/** Each vehicle with its owner, A–Z by driver. `roster` is `{ competitors, vehicles, pullClass }`. */
export function listRosterCandidates(roster) {
  const pairs = roster.vehicles.map(({ id, competitorId }) => ({ competitorId, vehicleId: id }));
  return buildCandidates(pairs, roster).sort((a, b) =>
    compareByLastName(a.competitor, b.competitor),
  );
}

/** The drivers and vehicles of an earlier entry list, in its order. */
export function listCopiedCandidates(earlierEntries, roster) {
  return buildCandidates(earlierEntries, roster);
}

/** The latest of `events` (in start order) before `event` that has one of `classEntries`. */
export function findPreviousEvent(events, event, classEntries) {
  const enteredEventIds = new Set(classEntries.map((entry) => entry.eventId));
  const eventIndex = events.findIndex(({ id }) => id === event.id);
  return events.slice(0, eventIndex).findLast(({ id }) => enteredEventIds.has(id));
}

export function getCandidateSearchTexts({ competitor, vehicle }) {
  return [getFullName(competitor), competitor.hometown, vehicle.name];
}
