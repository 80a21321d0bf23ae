import { brandt, buildScoredSeason, kuehl, voss } from '../../tests/support/seasonDocuments';

import { describeLeader, describeRow } from './describeStandings';
import { countSeasonEvents, isSeasonFinished } from './seasonProgress';

function buildStandings(...entriesByEvent) {
  const events = entriesByEvent.map((entries) => ({ entries }));
  return buildScoredSeason({ events })['standings/pro-stock'];
}

describe('describeLeader', () => {
  const describeSeason = (standings, isFinished = false) =>
    describeLeader({ standings, season: { year: 2026 }, isFinished });

  test('the leader has a margin over second', () => {
    const standings = buildStandings([voss(310), kuehl(300)]);

    expect(describeSeason(standings).subtitle).toBe('Red Menace · leads by 3');
  });

  test('a champion on equal points has the deciding tie-break', () => {
    const standings = buildStandings([voss('FP'), kuehl(300)], [voss(290), kuehl(300)]);

    expect(describeSeason(standings, true).subtitle).toBe('Red Menace · won on a full pull');
  });

  test('a lone driver has no margin', () => {
    expect(describeSeason(buildStandings([voss(310)])).subtitle).toBe('Red Menace');
  });

  test('a shared first rank names each co-champion', () => {
    const standings = buildStandings([voss(300), kuehl(300), brandt(290)]);

    expect(describeSeason(standings, true)).toMatchObject({
      overline: '2026 co-champions',
      title: 'Dale Kuehl & Marcy Voss',
    });
  });
});

describe('describeRow', () => {
  const row = { rank: 2, behind: 0, subtitleNames: ['Ann', 'Bo', 'Cy', 'Di'] };

  test('a row that lost the lead on a tie-break is tied on points', () => {
    expect(describeRow(row).gap).toBe('Tied on points');
  });

  test('more than three names are shortened', () => {
    expect(describeRow(row).names).toBe('Ann, Bo and 2 more');
  });
});

describe('isSeasonFinished', () => {
  test.each([
    { year: 2026, statuses: ['final', 'cancelled'], expected: false },
    { year: 2026, statuses: ['final', 'scheduled'], expected: false },
    { year: 2026, statuses: ['final', 'live'], expected: false },
    { year: 2026, statuses: [], expected: false },
    { year: 2025, statuses: ['final', 'scheduled'], expected: true },
    { year: 2025, statuses: ['final', 'live'], expected: false },
  ])('in 2026, a $year season with $statuses gives $expected', ({ year, statuses, expected }) => {
    const events = statuses.map((status) => ({ status }));

    expect(isSeasonFinished({ season: { year }, events, currentYear: 2026 })).toBe(expected);
  });

  test.each([
    { statuses: ['final', 'cancelled'], expected: true },
    { statuses: ['final', 'scheduled'], expected: false },
  ])('once 2027 is current, 2026 with $statuses gives $expected', ({ statuses, expected }) => {
    const events = statuses.map((status) => ({ status }));
    const seasons = { season: { year: 2026 }, currentSeason: { year: 2027 } };

    expect(isSeasonFinished({ ...seasons, events, currentYear: 2026 })).toBe(expected);
  });
});

describe('countSeasonEvents', () => {
  const standings = { events: [{ id: 'scored' }] };

  test('a live event is completed once the class has points there', () => {
    const events = [
      { id: 'scored', status: 'live' },
      { id: 'next', status: 'scheduled' },
    ];

    expect(countSeasonEvents(events, standings)).toEqual({ completedCount: 1, totalCount: 2 });
  });

  test('a cancelled event without points is left out', () => {
    const events = [
      { id: 'scored', status: 'final' },
      { id: 'other', status: 'cancelled' },
    ];

    expect(countSeasonEvents(events, standings)).toEqual({ completedCount: 1, totalCount: 1 });
  });
});
