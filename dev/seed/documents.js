// One builder per collection. Each returns a `{ [path]: data }` map whose defaults are valid and
// refer to one another, so maps combine by spreading. Timestamps are epoch milliseconds.
import { getHookId } from '@domain/hookId.js';
import { DEFAULT_SEASON_OPTIONS } from '@domain/seasonOptions.js';

import { TEST_LOGINS } from '../testLogins.js';

const ownerUid = TEST_LOGINS.scorekeeper.uid;

/** Saturday, July 18, 2026, 8:30 PM Central: 90 minutes into the default event. */
export const FIXED_NOW = Date.UTC(2026, 6, 19, 1, 30);

export function buildSeason({ id = 'season', ...fields } = {}) {
  const year = fields.year ?? 2026;
  return {
    [`seasons/${id}`]: {
      year,
      name: `${year} Season`,
      ...DEFAULT_SEASON_OPTIONS,
      isCurrent: true,
      pointsLocked: false,
      ownerUid,
      ...fields,
    },
  };
}

export function buildClass({ id = 'pro-stock', ...fields } = {}) {
  return {
    [`classes/${id}`]: {
      seasonId: 'season',
      name: 'Pro Stock',
      weightLimitLb: 10000,
      vehicleType: 'tractor',
      sort: 0,
      ownerUid,
      ...fields,
    },
  };
}

export function buildEvent({ id = 'event', ...fields } = {}) {
  return {
    [`events/${id}`]: {
      seasonId: 'season',
      name: 'Cedar County Fair Pull',
      date: '2026-07-18',
      gatesOpen: '17:00',
      startTime: '19:00',
      timezone: 'America/Chicago',
      venueName: 'Cedar County Fairgrounds',
      streetAddress: '220 Fairground Road',
      city: 'Tipton',
      state: 'IA',
      lat: 41.7697,
      lng: -91.1279,
      notice: '',
      admissionSummary: '',
      status: 'scheduled',
      updatedAt: FIXED_NOW,
      ownerUid,
      ...fields,
    },
  };
}

export function buildAdmissionPrice({ id = 'adults', eventId = 'event', ...fields } = {}) {
  return {
    [`events/${eventId}/admissionPrices/${id}`]: {
      label: 'Adults',
      priceCents: 1500,
      sort: 0,
      ...fields,
    },
  };
}

export function buildEventClass({ eventId = 'event', classId = 'pro-stock', ...fields } = {}) {
  return {
    [`events/${eventId}/eventClasses/${classId}`]: {
      eventId,
      classId,
      sort: 0,
      status: 'pending',
      ...fields,
    },
  };
}

export function buildCompetitor({ id = 'competitor', ...fields } = {}) {
  return {
    [`competitors/${id}`]: {
      firstName: 'Dale',
      lastName: 'Hartman',
      hometown: 'Tipton, IA',
      active: true,
      createdAt: FIXED_NOW,
      ownerUid,
      ...fields,
    },
  };
}

export function buildVehicle({ id = 'vehicle', ...fields } = {}) {
  return {
    [`vehicles/${id}`]: {
      competitorId: 'competitor',
      name: 'Red Menace',
      vehicleType: 'tractor',
      ownerUid,
      ...fields,
    },
  };
}

export function buildEntry({ id = 'entry', competitorId = 'competitor', ...fields } = {}) {
  return {
    [`entries/${id}`]: {
      eventId: 'event',
      classId: 'pro-stock',
      competitorId,
      vehicleId: 'vehicle',
      vehicleOwnerId: competitorId,
      hookOrder: 1,
      driverName: 'Dale Hartman',
      vehicleName: 'Red Menace',
      exhibition: false,
      scratched: false,
      ownerUid,
      ...fields,
    },
  };
}

/** The hook alone; `buildHookRevision` builds its log record. */
export function buildHook({ entryId = 'entry', attempt = 1, revision = 1, ...fields } = {}) {
  const hookId = getHookId(entryId, attempt);
  return {
    [`hooks/${hookId}`]: {
      entryId,
      attempt,
      eventId: 'event',
      classId: 'pro-stock',
      distanceMilliFt: 300000,
      fullPull: false,
      disqualified: false,
      dqReason: '',
      voided: false,
      revision,
      operationId: `${hookId}-revision-${revision}`,
      recordedBy: ownerUid,
      recordedAt: FIXED_NOW,
      ownerUid,
      ...fields,
    },
  };
}

/** The log record of the hook that `buildHook` builds from the same fields. */
export function buildHookRevision(hookFields) {
  const [hook] = Object.values(buildHook(hookFields));
  const { operationId, ownerUid: hookOwnerUid, ...fields } = hook;
  return {
    [`hookRevisions/${operationId}`]: { hookId: getHookId(hook.entryId, hook.attempt), ...fields },
  };
}

export function buildSponsor({ id = 'sponsor', ...fields } = {}) {
  return {
    [`sponsors/${id}`]: {
      name: 'Prairie State Implement',
      tier: 'gold',
      logoUrl: '',
      description: '',
      website: '',
      sort: 0,
      ownerUid,
      ...fields,
    },
  };
}

export function buildStaffUser({ uid, email, role } = TEST_LOGINS.scorekeeper) {
  return { [`staffUsers/${uid}`]: { email, role } };
}

/** The `{ id, ...fields }` documents of one collection of a map. */
export function listDocuments(documents, collectionPath) {
  const prefix = `${collectionPath}/`;
  return Object.keys(documents)
    .filter((path) => path.startsWith(prefix) && !path.includes('/', prefix.length))
    .map((path) => ({ id: path.slice(prefix.length), ...documents[path] }));
}
