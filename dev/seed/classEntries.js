import {
  buildCompetitor,
  buildEntry,
  buildHook,
  buildHookRevision,
  buildVehicle,
  FIXED_NOW,
} from './documents.js';

const HOOK_INTERVAL_MS = 3 * 60 * 1000;

/** An id from a name: "Rosa Muñoz" gives "rosa-munoz". */
export function createSlug(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9 -]/g, '')
    .replace(/[ -]+/g, '-');
}

/** The hook fields of a pull written as feet (312.45), 'FP', 'DQ' or an object of hook fields. */
export function parsePull(pull) {
  if (pull === 'FP') return { fullPull: true, distanceMilliFt: null };
  if (pull === 'DQ')
    return { disqualified: true, dqReason: 'Out of bounds', distanceMilliFt: null };
  if (typeof pull === 'number') return { distanceMilliFt: Math.round(pull * 1000) };
  return pull;
}

function buildEntrant({ driver, vehicle, vehicleType, ...entry }) {
  const [firstName, ...lastNames] = driver.split(' ');
  const { competitorId = createSlug(driver), vehicleId = createSlug(vehicle) } = entry;
  const { vehicleOwnerId = competitorId } = entry;
  return {
    ...buildCompetitor({ id: competitorId, firstName, lastName: lastNames.join(' ') }),
    ...buildVehicle({ id: vehicleId, competitorId: vehicleOwnerId, name: vehicle, vehicleType }),
    ...buildEntry({ ...entry, competitorId, vehicleId, driverName: driver, vehicleName: vehicle }),
  };
}

/**
 * The competitors, vehicles, entries, hooks and hook revisions of one event class.
 *
 * `entries` is in hook order. Each is `{ driver, vehicle, pulls, ...entryFields }`, all optional,
 * or only its pulls (`['FP', 295]`), or only its main pull. `pulls` is by attempt: see `parsePull`.
 * Hooks are three minutes apart, round by round, and the last is recorded at `lastHookAt`.
 */
export function buildClassEntries({
  eventId = 'event',
  classId = 'pro-stock',
  vehicleType = 'tractor',
  lastHookAt = FIXED_NOW - 60000,
  entries,
}) {
  const documents = {};
  const hooks = [];
  entries.forEach((entry, index) => {
    const hookOrder = index + 1;
    const isPullsOnly = typeof entry !== 'object' || Array.isArray(entry);
    const { pulls = [], ...fields } = isPullsOnly ? { pulls: [entry].flat() } : entry;
    const {
      id = `${eventId}-${classId}-${hookOrder}`,
      driver = `Driver ${hookOrder}`,
      vehicle = `Vehicle ${hookOrder}`,
    } = fields;
    Object.assign(
      documents,
      buildEntrant({ eventId, classId, vehicleType, hookOrder, ...fields, id, driver, vehicle }),
    );
    pulls.forEach((pull, pullIndex) => {
      hooks.push({ entryId: id, attempt: pullIndex + 1, eventId, classId, ...parsePull(pull) });
    });
  });

  hooks.sort((first, second) => first.attempt - second.attempt);
  hooks.forEach((hook, index) => {
    const recordedAt = lastHookAt - (hooks.length - 1 - index) * HOOK_INTERVAL_MS;
    const fields = { recordedAt, ...hook };
    Object.assign(documents, buildHook(fields), buildHookRevision(fields));
  });
  return documents;
}
