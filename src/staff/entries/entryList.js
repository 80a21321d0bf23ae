import { shuffleItems } from '@domain/collections';
import { getFullName } from '@domain/competitorNames';

/** The fields of an entry that name its vehicle. The rules accept them only together. */
export function buildVehicleFields(vehicle) {
  return { vehicleId: vehicle.id, vehicleName: vehicle.name, vehicleOwnerId: vehicle.competitorId };
}

/** An entry document without its `ownerUid`. `competitor` need not own `vehicle`. */
export function buildEntry({ id, event, pullClass, competitor, vehicle, hookOrder, exhibition }) {
  return {
    id,
    eventId: event.id,
    classId: pullClass.id,
    competitorId: competitor.id,
    driverName: getFullName(competitor),
    ...buildVehicleFields(vehicle),
    hookOrder,
    exhibition,
    scratched: false,
  };
}

/** The names of the `vehicles` that would be in the class twice once they join `entries`. */
export function findRepeatedVehicleNames(entries, vehicles) {
  const vehicleIds = [...entries.map((entry) => entry.vehicleId), ...vehicles.map(({ id }) => id)];
  const isRepeated = ({ id }) => vehicleIds.indexOf(id) !== vehicleIds.lastIndexOf(id);
  return [...new Set(vehicles.filter(isRepeated).map((vehicle) => vehicle.name))];
}

/** The updates that number `orderedEntries` from 1. Entries that keep their number are left out. */
export function buildOrderChanges(orderedEntries) {
  return orderedEntries.flatMap((entry, index) =>
    entry.hookOrder === index + 1 ? [] : { entryId: entry.id, hookOrder: index + 1 },
  );
}

export function moveEntry(entries, entry, targetIndex) {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  return [...otherEntries.slice(0, targetIndex), entry, ...otherEntries.slice(targetIndex)];
}

/** A random running order. Entries that have pulled stay first, in their order. */
export function drawOrder(entries, pulledEntryIds) {
  const pulledEntries = entries.filter((entry) => pulledEntryIds.has(entry.id));
  const drawnEntries = shuffleItems(entries.filter((entry) => !pulledEntryIds.has(entry.id)));
  return [...pulledEntries, ...drawnEntries];
}
