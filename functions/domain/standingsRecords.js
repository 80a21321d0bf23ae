// A standings row keeps enough of each result to be recalculated without reading the results.
// Firestore counts every field name toward a document's 1 MiB, so a row stores one array per field
// instead of one map per result, and stores each event and each driver and vehicle pairing once.

function getPairing({ competitorId, driverName, vehicleId, vehicleName, vehicleOwnerId }) {
  return { competitorId, driverName, vehicleId, vehicleName, vehicleOwnerId };
}

/** Packs a row's results, each with its `countStatus`. `eventIndexes` maps an eventId to its index. */
export function packRecords(results, eventIndexes) {
  const pairingKeys = results.map((result) => JSON.stringify(getPairing(result)));
  const distinctKeys = [...new Set(pairingKeys)];
  return {
    pairings: distinctKeys.map((key) => JSON.parse(key)),
    pairingIndexes: pairingKeys.map((key) => distinctKeys.indexOf(key)),
    eventIndexes: results.map((result) => eventIndexes.get(result.eventId)),
    entryIds: results.map((result) => result.entryId),
    positions: results.map((result) => result.position),
    points: results.map((result) => result.points),
    fullPulls: results.map((result) => result.fullPull),
    bestDistancesMilliFt: results.map((result) => result.bestDistanceMilliFt),
    countStatuses: results.map((result) => result.countStatus),
  };
}

/** The inverse of packRecords. `events` are those of the standings document. */
export function unpackRecords(records, events) {
  return records.entryIds.map((entryId, index) => {
    const event = events[records.eventIndexes[index]];
    return {
      ...records.pairings[records.pairingIndexes[index]],
      entryId,
      eventId: event.id,
      eventName: event.name,
      eventDate: event.date,
      eventStartTime: event.startTime,
      position: records.positions[index],
      points: records.points[index],
      fullPull: records.fullPulls[index],
      bestDistanceMilliFt: records.bestDistancesMilliFt[index],
      countStatus: records.countStatuses[index],
    };
  });
}
