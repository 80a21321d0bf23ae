import { classSchema } from './classSchema.js';
import { competitorSchema } from './competitorSchema.js';
import { createEventSchema } from './eventSchema.js';
import { lockedSeasonSchema, seasonSchema } from './seasonSchema.js';
import { sponsorSchema } from './sponsorSchema.js';
import { vehicleSchema } from './vehicleSchema.js';

/** The first message of each invalid field, by path. */
function getMessages(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path.join('.'), message]));
}

describe('createEventSchema', () => {
  const schema = createEventSchema([{ id: 'season', year: 2026 }]);
  const input = {
    seasonId: 'season',
    name: 'Badger Bluff Shootout',
    date: '2026-07-25',
    timezone: 'America/Chicago',
    gatesOpen: '17:00',
    startTime: '19:00',
    prices: [],
    venueName: 'Sauk County Fairgrounds',
    streetAddress: '',
    city: 'Baraboo',
    state: 'WI',
    coordinates: '',
    classIds: [],
    notice: '',
  };
  const getEventMessages = (changes) => getMessages(schema, { ...input, ...changes });

  test('refuses a start before the gates open, on the start time', () => {
    expect(getEventMessages({ startTime: '16:59' })).toEqual({
      startTime: 'Start can’t be before the gates open',
    });
  });

  test('accepts a start at the moment the gates open', () => {
    expect(getEventMessages({ startTime: '17:00' })).toEqual({});
  });

  test('checks the start time while other fields are invalid', () => {
    expect(getEventMessages({ startTime: '16:00', name: '', coordinates: 'x' })).toMatchObject({
      startTime: 'Start can’t be before the gates open',
    });
  });

  test('refuses a date outside the season’s year', () => {
    expect(getEventMessages({ date: '2027-01-01' })).toEqual({
      date: 'The date must be in 2026, the season’s year',
    });
  });

  test('asks for a missing date and times', () => {
    expect(getEventMessages({ date: '', gatesOpen: '', startTime: '' })).toEqual({
      date: 'Choose a date',
      gatesOpen: 'Choose when the gates open',
      startTime: 'Choose a start time',
    });
  });

  test('outputs prices in cents', () => {
    const { prices } = schema.parse({ ...input, prices: [{ label: 'Adult ', priceCents: '$20' }] });
    expect(prices).toEqual([{ label: 'Adult', priceCents: 2000 }]);
  });

  test.each([
    ['-1', 'Price must be 0 or more'],
    ['10,000.01', 'Price must be $10,000 or less'],
    ['cheap', 'Enter a price like 12.50'],
    [' ', 'Enter a price, or 0 for free'],
  ])('refuses the price %j with %j', (priceCents, message) => {
    expect(getEventMessages({ prices: [{ label: 'Adult', priceCents }] })).toEqual({
      'prices.0.priceCents': message,
    });
  });

  test('outputs blank coordinates as nulls', () => {
    expect(schema.parse(input).coordinates).toEqual({ lat: null, lng: null });
  });

  test('accepts coordinates at their limits', () => {
    expect(getEventMessages({ coordinates: '-90, 180' })).toEqual({});
  });

  test.each([
    ['-90.50, 43.98', 'Latitude, the first number, must be from −90 to 90'],
    ['43.98, -180.01', 'Longitude, the second number, must be from −180 to 180'],
  ])('refuses the coordinates %j with %j', (coordinates, message) => {
    expect(getEventMessages({ coordinates })).toEqual({ coordinates: message });
  });

  test('keeps the line breaks of a notice', () => {
    expect(schema.parse({ ...input, notice: ' Rain delay.\nPark north. ' }).notice).toBe(
      'Rain delay.\nPark north.',
    );
  });
});

describe('seasonSchema', () => {
  const input = {
    year: '2026',
    name: '2026 Points Series',
    pointsTable: ['20', '17'],
    showUpPoints: '2',
    pointsBasis: 'driver',
    countedEventLimit: '',
    distanceDecimalCount: 2,
    rainOutPoints: '',
    copiedClasses: [],
  };
  const getSeasonMessages = (changes) => getMessages(seasonSchema, { ...input, ...changes });

  test('counts every event when the limit is blank', () => {
    expect(seasonSchema.parse(input).countedEventLimit).toBeNull();
  });

  test('reads blank rain-out points as 0', () => {
    expect(seasonSchema.parse(input).rainOutPoints).toBe(0);
  });

  test('refuses counting 0 events', () => {
    expect(getSeasonMessages({ countedEventLimit: '0' })).toEqual({
      countedEventLimit: 'Enter a number from 1 to 100',
    });
  });

  test('refuses a two-digit year', () => {
    expect(getSeasonMessages({ year: '26' })).toEqual({ year: 'Enter a year from 1950 to 2100' });
  });

  test('reports an error on its position in the points table', () => {
    expect(getSeasonMessages({ pointsTable: ['20', '17.5'] })).toEqual({
      'pointsTable.1': 'Enter a whole number',
    });
  });

  test('accepts 72 positions', () => {
    expect(getSeasonMessages({ pointsTable: Array(72).fill('1') })).toEqual({});
  });

  test('refuses 73 positions', () => {
    expect(getSeasonMessages({ pointsTable: Array(73).fill('1') })).toEqual({
      pointsTable: 'The table holds up to 72 places',
    });
  });

  test('outputs no scoring field for a locked season', () => {
    expect(lockedSeasonSchema.parse(input)).toEqual({ year: 2026, name: '2026 Points Series' });
  });
});

describe('classSchema', () => {
  const input = { seasonId: 's', name: 'Pro Stock', vehicleType: 'tractor', sort: '1' };

  test('reads a blank weight as no limit', () => {
    expect(classSchema.parse({ ...input, weightLimitLb: '' }).weightLimitLb).toBeNull();
  });

  test('reads a weight with its unit', () => {
    expect(classSchema.parse({ ...input, weightLimitLb: '10,000 lb' }).weightLimitLb).toBe(10000);
  });
});

describe('competitorSchema', () => {
  const input = { firstName: 'Dale', lastName: 'Hartman', hometown: '', active: true };

  test('refuses a name of only spaces', () => {
    expect(getMessages(competitorSchema, { ...input, lastName: '  ' })).toEqual({
      lastName: 'Enter a last name',
    });
  });

  test('names the limit of a name that is too long', () => {
    expect(getMessages(competitorSchema, { ...input, firstName: 'a'.repeat(41) })).toEqual({
      firstName: 'Use 40 characters or fewer',
    });
  });

  test('does not count stray spaces toward the limit', () => {
    expect(getMessages(competitorSchema, { ...input, firstName: ` ${'a'.repeat(40)} ` })).toEqual(
      {},
    );
  });
});

describe('vehicleSchema', () => {
  test('needs an owner', () => {
    const input = { competitorId: '', name: 'Red Menace', vehicleType: 'tractor' };
    expect(getMessages(vehicleSchema, input)).toEqual({ competitorId: 'Choose the owner' });
  });
});

describe('sponsorSchema', () => {
  const input = {
    name: 'Dot’s',
    tier: 'gold',
    logoUrl: '',
    description: '',
    website: '',
    sort: '1',
  };

  test('outputs a blank link as empty text', () => {
    expect(sponsorSchema.parse({ ...input, website: ' ' }).website).toBe('');
  });

  test('refuses a link that is not http(s)', () => {
    expect(getMessages(sponsorSchema, { ...input, website: 'tel:5550100' })).toEqual({
      website: 'Enter a web address like example.com',
    });
  });

  test('counts an emoji in a name as two characters, as the rules do', () => {
    expect(getMessages(sponsorSchema, { ...input, name: '🚜'.repeat(41) })).toEqual({
      name: 'Use 80 characters or fewer',
    });
  });

  test('counts the added scheme toward the length limit', () => {
    const website = 'example.com/'.padEnd(500, 'a');
    expect(getMessages(sponsorSchema, { ...input, website })).toEqual({
      website: 'Use 500 characters or fewer',
    });
  });
});
