import { SPONSOR_TIERS, VEHICLE_TYPES } from '@domain/enums';
import * as limits from '@domain/limits';
import { DISTANCE_DECIMAL_COUNTS, POINTS_BASES } from '@domain/seasonOptions';
import { TIME_ZONES } from '@domain/timeZones';

import { canWrite, setUpRulesTests } from '../support/rules.js';
import { BUILD_NEW_RECORD } from '../support/rulesRecords.js';

setUpRulesTests();

function canCreate(collectionId, fields) {
  return canWrite(BUILD_NEW_RECORD[collectionId](fields));
}

// Within a test the denied creates come first, because an allowed one leaves its document behind.

describe.each(Object.keys(BUILD_NEW_RECORD))('a new document in %s', (collectionId) => {
  test('has no unknown field', async () => {
    expect(await canCreate(collectionId, { isFeatured: true })).toBe(false);
    expect(await canCreate(collectionId, {})).toBe(true);
  });

  test('has every field', async () => {
    const documents = BUILD_NEW_RECORD[collectionId]({});
    const [[path, data]] = Object.entries(documents);
    for (const field of Object.keys(data)) {
      const { [field]: omittedValue, ...otherFields } = data;
      expect([field, await canWrite({ ...documents, [path]: otherFields })]).toEqual([
        field,
        false,
      ]);
    }
  });

  test('has no field of another type', async () => {
    const documents = BUILD_NEW_RECORD[collectionId]({});
    const [[path, data]] = Object.entries(documents);
    for (const field of Object.keys(data)) {
      const write = { ...documents, [path]: { ...data, [field]: { nested: 'map' } } };
      expect([field, await canWrite(write)]).toEqual([field, false]);
    }
  });
});

const REQUIRED_TEXT_FIELDS = [
  ['seasons', 'name', limits.MAX_NAME_LENGTH],
  ['classes', 'name', limits.MAX_NAME_LENGTH],
  ['events', 'name', limits.MAX_NAME_LENGTH],
  ['events', 'venueName', limits.MAX_NAME_LENGTH],
  ['events', 'city', limits.MAX_NAME_LENGTH],
  ['events', 'state', limits.MAX_STATE_LENGTH],
  ['admissionPrices', 'label', limits.MAX_PRICE_LABEL_LENGTH],
  ['competitors', 'firstName', limits.MAX_PERSON_NAME_LENGTH],
  ['competitors', 'lastName', limits.MAX_PERSON_NAME_LENGTH],
  ['vehicles', 'name', limits.MAX_NAME_LENGTH],
  ['entries', 'driverName', limits.MAX_DRIVER_NAME_LENGTH],
  ['entries', 'vehicleName', limits.MAX_NAME_LENGTH],
  ['sponsors', 'name', limits.MAX_NAME_LENGTH],
];

const OPTIONAL_TEXT_FIELDS = [
  ['events', 'streetAddress', limits.MAX_ADDRESS_LENGTH],
  ['events', 'notice', limits.MAX_NOTICE_LENGTH],
  ['events', 'admissionSummary', limits.MAX_ADMISSION_SUMMARY_LENGTH],
  ['competitors', 'hometown', limits.MAX_NAME_LENGTH],
  ['hooks', 'dqReason', limits.MAX_DQ_REASON_LENGTH],
  ['sponsors', 'description', limits.MAX_DESCRIPTION_LENGTH],
];

describe('text', () => {
  test.each([...REQUIRED_TEXT_FIELDS, ...OPTIONAL_TEXT_FIELDS])(
    '%s.%s has at most %d characters',
    async (collectionId, field, maxLength) => {
      expect(await canCreate(collectionId, { [field]: 'ñ'.repeat(maxLength + 1) })).toBe(false);
      expect(await canCreate(collectionId, { [field]: 'ñ'.repeat(maxLength) })).toBe(true);
    },
  );

  test.each(REQUIRED_TEXT_FIELDS)('%s.%s is not blank', async (collectionId, field) => {
    expect(await canCreate(collectionId, { [field]: '  ' })).toBe(false);
  });

  test.each(OPTIONAL_TEXT_FIELDS)('%s.%s may be empty', async (collectionId, field) => {
    expect(await canCreate(collectionId, { [field]: '' })).toBe(true);
  });

  test('length is counted in UTF-16 code units, like String.length', async () => {
    const longestName = '🚜'.repeat(limits.MAX_NAME_LENGTH / 2);
    expect(await canCreate('sponsors', { name: `${longestName}a` })).toBe(false);
    expect(await canCreate('sponsors', { name: longestName })).toBe(true);
  });

  test('an id has at most 128 characters', async () => {
    expect(await canCreate('sponsors', { id: 'a'.repeat(129) })).toBe(false);
    expect(await canCreate('sponsors', { id: 'a'.repeat(128) })).toBe(true);
  });

  test('a reference is not a path', async () => {
    expect(await canCreate('entries', { competitorId: 'a/b' })).toBe(false);
  });
});

describe.each([
  ['seasons', 'year', limits.MIN_YEAR, limits.MAX_YEAR],
  ['seasons', 'showUpPoints', 0, limits.MAX_POINTS],
  ['seasons', 'rainOutPoints', 0, limits.MAX_POINTS],
  ['seasons', 'countedEventLimit', 1, limits.MAX_COUNTED_EVENT_LIMIT],
  ['classes', 'weightLimitLb', 1, limits.MAX_WEIGHT_LIMIT_LB],
  ['classes', 'sort', 0, limits.MAX_SORT],
  ['admissionPrices', 'priceCents', 0, limits.MAX_PRICE_CENTS],
  ['admissionPrices', 'sort', 0, limits.MAX_SORT],
  ['eventClasses', 'sort', 0, limits.MAX_SORT],
  ['entries', 'hookOrder', 1, limits.MAX_HOOK_ORDER],
  ['hooks', 'attempt', 1, limits.MAX_ATTEMPT],
  ['hooks', 'distanceMilliFt', 0, limits.MAX_DISTANCE_MILLI_FT],
  ['sponsors', 'sort', 0, limits.MAX_SORT],
])('%s.%s', (collectionId, field, min, max) => {
  test(`is an integer from ${min}`, async () => {
    expect(await canCreate(collectionId, { [field]: min - 1 })).toBe(false);
    expect(await canCreate(collectionId, { [field]: min + 0.5 })).toBe(false);
    expect(await canCreate(collectionId, { [field]: min })).toBe(true);
  });

  test(`is at most ${max}`, async () => {
    expect(await canCreate(collectionId, { [field]: max + 1 })).toBe(false);
    expect(await canCreate(collectionId, { [field]: max })).toBe(true);
  });
});

describe('enumerations', () => {
  test.each([
    ['seasons', 'pointsBasis', POINTS_BASES, 'team'],
    ['seasons', 'distanceDecimalCount', DISTANCE_DECIMAL_COUNTS, 4],
    ['classes', 'vehicleType', VEHICLE_TYPES, 'mower'],
    ['vehicles', 'vehicleType', VEHICLE_TYPES, 'mower'],
    ['events', 'timezone', Object.keys(TIME_ZONES), 'Europe/Berlin'],
    ['sponsors', 'tier', SPONSOR_TIERS, 'platinum'],
  ])("%s.%s is one of the domain's values", async (collectionId, field, values, otherValue) => {
    expect(await canCreate(collectionId, { [field]: otherValue })).toBe(false);
    for (const [index, value] of values.entries()) {
      expect(await canCreate(collectionId, { id: `new-${index}`, [field]: value })).toBe(true);
    }
  });
});

describe.each(['website', 'logoUrl'])('sponsors.%s', (field) => {
  test.each([
    ['https://example.com/a?b=c', true],
    ['HTTP://EXAMPLE.COM', true],
    ['example.com', false],
    ['https://', false],
    ['https://example.com/a b', false],
    ['tel:5550100', false],
    ['javascript:void(0)//https://example.com', false],
  ])('%s is allowed: %s', async (url, expected) => {
    expect(await canCreate('sponsors', { [field]: url })).toBe(expected);
  });

  test(`has at most ${limits.MAX_URL_LENGTH} characters`, async () => {
    const longestUrl = 'https://example.com/'.padEnd(limits.MAX_URL_LENGTH, 'a');
    expect(await canCreate('sponsors', { [field]: `${longestUrl}a` })).toBe(false);
    expect(await canCreate('sponsors', { [field]: longestUrl })).toBe(true);
  });
});

describe('server fields', () => {
  test.each([
    ['seasons', { isCurrent: true }],
    ['seasons', { pointsLocked: true }],
    ['events', { status: 'live' }],
    ['events', { updatedAt: new Date(0) }],
    ['eventClasses', { status: 'final' }],
    ['competitors', { createdAt: new Date(0) }],
    ['hooks', { recordedAt: new Date(0) }],
  ])('a new document in %s does not set %j', async (collectionId, fields) => {
    expect(await canCreate(collectionId, fields)).toBe(false);
  });
});
