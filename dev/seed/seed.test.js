import { FIXED_NOW, listDocuments } from './documents.js';
import { buildSeed } from './seed.js';

function buildSeedAt(isoTime) {
  return buildSeed({ now: Date.parse(isoTime), logoOrigin: 'http://127.0.0.1' });
}

describe.each([
  ['2027-01-01T00:05-06:00', '2027-01-01'],
  ['2027-01-04T12:00-06:00', '2027-01-04'],
  ['2028-02-29T12:00-06:00', '2028-02-29'],
  ['2026-07-18T20:30-05:00', '2026-07-18'],
  ['2026-12-31T23:55-06:00', '2026-12-31'],
])('buildSeed at %s', (isoTime, today) => {
  const documents = buildSeedAt(isoTime);
  const events = listDocuments(documents, 'events');

  test('has one live event, dated today', () => {
    const liveEvents = events.filter(({ status }) => status === 'live');

    expect(liveEvents.map(({ date }) => date)).toEqual([today]);
  });

  test('dates every event within the year of its season', () => {
    const isInSeasonYear = ({ date, seasonId }) =>
      date.startsWith(`${documents[`seasons/${seasonId}`].year}-`);

    expect(events.filter((event) => !isInSeasonYear(event))).toEqual([]);
  });

  test('starts no event before its gates open', () => {
    expect(events.filter(({ gatesOpen, startTime }) => startTime < gatesOpen)).toEqual([]);
  });
});

describe('buildSeed', () => {
  const options = { now: FIXED_NOW, logoOrigin: 'http://127.0.0.1' };

  test('gives the same documents for the same time', () => {
    expect(buildSeed(options)).toEqual(buildSeed(options));
  });

  test('has results of every kind that a screen must show', () => {
    const outcomes = listDocuments(buildSeed(options), 'results').map(({ outcome }) => outcome);

    expect(new Set(outcomes)).toEqual(
      new Set(['positioned', 'disqualified', 'exhibition', 'rainedOut']),
    );
  });
});
