import { DateTime } from 'luxon';

import { groupBy } from '@domain/collections.js';

import { buildClassEntries, createSlug } from '../../dev/seed/classEntries.js';
import { addDerivedDocuments } from '../../dev/seed/derivedDocuments.js';
import { buildClass, buildEvent, buildEventClass, buildSeason } from '../../dev/seed/documents.js';
import { createRandom } from '../../dev/seed/random.js';

const SHUFFLE_SEED = 2021;

/** The hook values of a row. The files give no reason for a disqualification. */
export function getHookValues({ distanceMilliFt, disqualified }) {
  return { distanceMilliFt, disqualified, dqReason: disqualified ? 'Not published' : '' };
}

/**
 * Gives each class of a results file its ids and a hook order, as files are in finishing order.
 * The files have no dates, so each year's events are a week apart from May 1.
 */
export function planEventClasses(results) {
  const random = createRandom(SHUFFLE_SEED);
  return [...groupBy(results, ({ year }) => year)].flatMap(([year, yearResults]) => {
    const eventNames = [...new Set(yearResults.map((result) => result.event))];
    const classNames = [...new Set(yearResults.map((result) => result.class))];
    return yearResults.map((result) => {
      const eventIndex = eventNames.indexOf(result.event);
      const classIndex = classNames.indexOf(result.class);
      const eventId = `${year}-event-${eventIndex + 1}`;
      const classId = `${year}-class-${classIndex + 1}`;
      const dayInterval = Math.min(7, 240 / eventNames.length);
      const date = DateTime.utc(year, 5, 1).plus({ days: Math.floor(eventIndex * dayInterval) });
      const rows = random
        .shuffleItems(result.rows)
        .map((row, index) => ({ ...row, entryId: `${eventId}-${classId}-${index + 1}` }));
      return { ...result, eventId, classId, sort: classIndex, date: date.toISODate(), rows };
    });
  });
}

function buildDocuments(eventClasses, { isScored }) {
  const documents = {};
  // The files name no owners, so a vehicle belongs to the first driver seen with it.
  const ownerIdsByVehicle = new Map();
  const latestYear = Math.max(...eventClasses.map(({ year }) => year));

  function convertRow(row) {
    const { entryId: id, driver, vehicle, exhibition } = row;
    if (!ownerIdsByVehicle.has(vehicle)) ownerIdsByVehicle.set(vehicle, createSlug(driver));
    const pulls = isScored ? [getHookValues(row)] : [];
    return {
      id,
      driver,
      vehicle,
      vehicleOwnerId: ownerIdsByVehicle.get(vehicle),
      exhibition,
      pulls,
    };
  }

  for (const { year, eventId, classId, sort, date, rows, ...names } of eventClasses) {
    const seasonId = String(year);
    const eventStatus = isScored ? 'final' : 'scheduled';
    Object.assign(
      documents,
      buildSeason({ id: seasonId, year, isCurrent: year === latestYear }),
      buildClass({ id: classId, seasonId, name: names.class, sort }),
      buildEvent({ id: eventId, seasonId, name: names.event, date, status: eventStatus }),
      buildEventClass({ eventId, classId, sort, status: isScored ? 'final' : 'pending' }),
      buildClassEntries({
        eventId,
        classId,
        entries: rows.map(convertRow),
        lastHookAt: Date.parse(date),
      }),
    );
  }
  return documents;
}

/** Planned event classes before their events: entries, but no hooks. */
export function buildUnscoredDocuments(eventClasses) {
  return buildDocuments(eventClasses, { isScored: false });
}

/** Planned event classes after their events: final, with hooks, results and standings. */
export function buildScoredDocuments(eventClasses) {
  return addDerivedDocuments(buildDocuments(eventClasses, { isScored: true }));
}
