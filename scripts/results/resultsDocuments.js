import { DateTime } from 'luxon';

import { groupBy } from '@domain/collections.js';

import { buildClassEntries, createSlug } from '../../dev/seed/classEntries.js';
import { buildClass, buildEvent, buildEventClass, buildSeason } from '../../dev/seed/documents.js';
import { createRandom } from '../../dev/seed/random.js';

const SHUFFLE_SEED = 2021;

function convertRow({ driver, vehicle, distanceMilliFt, disqualified, exhibition }, vehicleOwners) {
  if (!vehicleOwners.has(vehicle)) vehicleOwners.set(vehicle, createSlug(driver));
  const pull = { distanceMilliFt, disqualified, dqReason: disqualified ? 'Disqualified' : '' };
  return { driver, vehicle, vehicleOwnerId: vehicleOwners.get(vehicle), exhibition, pulls: [pull] };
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

/** The documents of planned event classes, all final and with their hooks, but without results. */
export function buildArchiveDocuments(eventClasses) {
  const documents = {};
  const vehicleOwners = new Map();
  const latestYear = Math.max(...eventClasses.map(({ year }) => year));
  for (const { year, eventId, classId, sort, date, rows, ...names } of eventClasses) {
    const seasonId = String(year);
    const entries = rows.map((row) => ({ id: row.entryId, ...convertRow(row, vehicleOwners) }));
    Object.assign(
      documents,
      buildSeason({ id: seasonId, year, isCurrent: year === latestYear, distanceDecimalCount: 3 }),
      buildClass({ id: classId, seasonId, name: names.class, sort }),
      buildEvent({ id: eventId, seasonId, name: names.event, date, status: 'final' }),
      buildEventClass({ eventId, classId, sort, status: 'final' }),
      buildClassEntries({ eventId, classId, entries, lastHookAt: Date.parse(date) }),
    );
  }
  return documents;
}
