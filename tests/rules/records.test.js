import { MAX_POINTS, MAX_POINTS_TABLE_LENGTH, MAX_PRICE_COUNT } from '@domain/limits';

import * as builders from '../support/documents.js';
import { canWrite, seedDocuments, setUpRulesTests } from '../support/rules.js';
import { BUILD_NEW_RECORD } from '../support/rulesRecords.js';

const { FIXED_NOW } = builders;

setUpRulesTests();

function buildMany(count, build) {
  return Object.assign({}, ...Array.from({ length: count }, (_, index) => build(index)));
}

describe('updates', () => {
  beforeEach(() =>
    seedDocuments({
      ...builders.buildSeason({ id: 'other', isCurrent: false }),
      ...builders.buildCompetitor({ id: 'other' }),
    }),
  );

  test.each([
    ['seasons/season', { year: 2027 }],
    ['seasons/other', { isCurrent: true }],
    ['seasons/season', { pointsLocked: true }],
    ['seasons/season', { ownerUid: 'staff' }],
    ['classes/pro-stock', { seasonId: 'other' }],
    ['events/event', { seasonId: 'other', updatedAt: FIXED_NOW }],
    ['events/event', { status: 'live', updatedAt: FIXED_NOW }],
    ['events/event/eventClasses/pro-stock', { status: 'final' }],
    ['events/event/eventClasses/pro-stock', { classId: 'other' }],
    ['competitors/competitor', { createdAt: FIXED_NOW }],
    ['vehicles/vehicle', { competitorId: 'other' }],
    ['entries/entry', { eventId: 'other' }],
    ['entries/entry', { classId: 'other' }],
  ])('%s keeps its server fields and parent ids against %j', async (path, fields) => {
    expect(await canWrite({ [path]: fields })).toBe(false);
  });

  test.each([
    ['seasons/season', { name: '' }],
    ['classes/pro-stock', { weightLimitLb: -1 }],
    ['events/event', { date: '2027-07-18', updatedAt: FIXED_NOW }],
    ['events/event/eventClasses/pro-stock', { sort: -1 }],
    ['competitors/competitor', { active: 'yes' }],
    ['vehicles/vehicle', { isFeatured: true }],
    ['entries/entry', { hookOrder: 0 }],
  ])('%s is validated like a create against %j', async (path, fields) => {
    expect(await canWrite({ [path]: fields })).toBe(false);
  });
});

test.each([
  ['classes', { seasonId: 'missing' }],
  ['events', { seasonId: 'missing' }],
  ['vehicles', { competitorId: 'missing' }],
  ['entries', { eventId: 'missing' }],
  ['eventClasses', { eventId: 'missing' }],
  ['hooks', { entryId: 'missing' }],
])('a new document in %s needs its parent: %j', async (collectionId, fields) => {
  expect(await canWrite(BUILD_NEW_RECORD[collectionId](fields))).toBe(false);
});

describe('seasons', () => {
  test.each([
    ['one position', [0], true],
    ['the longest table', Array(MAX_POINTS_TABLE_LENGTH).fill(MAX_POINTS), true],
    ['no position', [], false],
    ['a position too many', Array(MAX_POINTS_TABLE_LENGTH + 1).fill(1), false],
    ['too many points', [20, MAX_POINTS + 1], false],
    ['negative points', [20, -1], false],
    ['a fraction', [20, 17.5], false],
    ['a numeric string', [20, '17'], false],
    ['a string of numbers', ['20,17'], false],
    ['a null', [20, null], false],
  ])('a points table with %s', async (title, pointsTable, expected) => {
    expect(await canWrite({ 'seasons/season': { pointsTable } })).toBe(expected);
  });

  test.each([
    { pointsTable: [10] },
    { showUpPoints: 5 },
    { pointsBasis: 'vehicle' },
    { countedEventLimit: 6 },
    { distanceDecimalCount: 3 },
    { rainOutPoints: 5 },
  ])('%j is allowed only until the points are locked', async (fields) => {
    expect(await canWrite({ 'seasons/season': fields })).toBe(true);
    await seedDocuments(builders.buildSeason({ pointsLocked: true }));
    expect(await canWrite({ 'seasons/season': fields })).toBe(false);
  });

  test('a locked season can be renamed', async () => {
    await seedDocuments(builders.buildSeason({ pointsLocked: true }));
    expect(await canWrite({ 'seasons/season': { name: 'Anniversary Season' } })).toBe(true);
  });

  test('a season and 38 copied classes fit one commit', async () => {
    const classes = buildMany(38, (sort) =>
      builders.buildClass({ id: `class-${sort}`, seasonId: 'new', sort }),
    );
    expect(await canWrite({ ...BUILD_NEW_RECORD.seasons({}), ...classes })).toBe(true);
  });
});

describe('events', () => {
  test.each([
    [{ date: '2026-01-01' }, true],
    [{ date: '2026-12-31' }, true],
    [{ date: '2025-12-31' }, false],
    [{ date: '2027-01-01' }, false],
    [{ date: '2026-02-29' }, false],
    [{ date: '2026-06-31' }, false],
    [{ date: '2026-06-00' }, false],
    [{ date: '2026-13-01' }, false],
    [{ date: '2026-7-18' }, false],
    [{ gatesOpen: '19:00', startTime: '19:00' }, true],
    [{ gatesOpen: '19:00', startTime: '18:59' }, false],
    [{ startTime: '24:00' }, false],
    [{ gatesOpen: '5 PM' }, false],
    [{ lat: 90, lng: 180 }, true],
    [{ lat: -90, lng: -180 }, true],
    [{ lat: null, lng: null }, true],
    [{ lat: 90.01 }, false],
    [{ lat: -90.01 }, false],
    [{ lng: 180.01 }, false],
    [{ lng: -180.01 }, false],
    [{ lat: NaN }, false],
    [{ lat: null }, false],
  ])('%j is allowed: %s', async (fields, expected) => {
    expect(await canWrite(BUILD_NEW_RECORD.events(fields))).toBe(expected);
  });

  test('February 29 exists in a leap year', async () => {
    await seedDocuments(builders.buildSeason({ year: 2028 }));
    expect(await canWrite(BUILD_NEW_RECORD.events({ date: '2028-02-29' }))).toBe(true);
  });

  test('a price is not written without its event', async () => {
    expect(await canWrite(builders.buildAdmissionPrice())).toBe(false);
  });

  test('an event class repeats the ids of its path', async () => {
    const [data] = Object.values(builders.buildEventClass({ classId: 'other' }));
    expect(await canWrite({ 'events/event/eventClasses/new': data })).toBe(false);
  });

  test(`an event, ${MAX_PRICE_COUNT} prices and 38 classes fit one commit`, async () => {
    const eventId = 'new';
    const documents = {
      ...BUILD_NEW_RECORD.events({}),
      ...buildMany(MAX_PRICE_COUNT, (sort) =>
        builders.buildAdmissionPrice({ eventId, id: `price-${sort}`, sort }),
      ),
      ...buildMany(38, (sort) =>
        builders.buildEventClass({ eventId, classId: `class-${sort}`, sort }),
      ),
    };
    expect(await canWrite(documents)).toBe(true);
  });
});

describe('entries', () => {
  const buildEntries = () =>
    buildMany(72, (index) =>
      builders.buildEntry({
        id: `entry-${index}`,
        competitorId: `competitor-${index}`,
        vehicleId: `vehicle-${index}`,
      }),
    );

  test('an entry needs its class in the event', async () => {
    await seedDocuments(builders.buildClass({ id: 'other' }));
    expect(await canWrite(BUILD_NEW_RECORD.entries({ classId: 'other' }))).toBe(false);
  });

  test("an entry's class and event share a season", async () => {
    await seedDocuments(builders.buildClass({ seasonId: 'other' }));
    expect(await canWrite(BUILD_NEW_RECORD.entries({}))).toBe(false);
  });

  test.each([
    [{ competitorId: 'other', driverName: 'Rosa Muñoz' }, true],
    [{ vehicleId: 'other', vehicleName: 'La Bestia', vehicleOwnerId: 'other' }, true],
    [{ driverName: 'Rosa Muñoz' }, false],
    [{ vehicleName: 'La Bestia' }, false],
    [{ vehicleOwnerId: 'other' }, false],
  ])('a copied field changes only with its id: %j', async (fields, expected) => {
    expect(await canWrite({ 'entries/entry': fields })).toBe(expected);
  });

  test('72 new entries fit one commit', async () => {
    expect(await canWrite(buildEntries())).toBe(true);
  });

  test('a draw of 72 entries fits one commit', async () => {
    await seedDocuments(buildEntries());
    const draw = buildMany(72, (index) => ({
      [`entries/entry-${index}`]: { hookOrder: 72 - index },
    }));
    expect(await canWrite(draw)).toBe(true);
  });

  test("a walk-up's competitor, vehicle and entry fit one commit", async () => {
    const documents = {
      ...BUILD_NEW_RECORD.competitors({}),
      ...BUILD_NEW_RECORD.vehicles({ competitorId: 'new' }),
      ...BUILD_NEW_RECORD.entries({ competitorId: 'new', vehicleId: 'new' }),
    };
    expect(await canWrite(documents)).toBe(true);
  });
});

// Shows that the emulator enforces the limit which the "fit one commit" tests rely on.
test('a commit that looks up more than 20 documents is denied', async () => {
  await seedDocuments(buildMany(21, (index) => builders.buildCompetitor({ id: `owner-${index}` })));
  const vehicles = buildMany(21, (index) =>
    builders.buildVehicle({ id: `vehicle-${index}`, competitorId: `owner-${index}` }),
  );
  expect(await canWrite(vehicles)).toBe(false);
});
