import { buildResult, buildSeason } from '../../tests/support/domain/builders.js';
import { calculateStandings } from './standings.js';

function rankResults(results, options) {
  return calculateStandings(results, buildSeason(options));
}

function listCountStatuses(row) {
  return row.results.map((result) => result.countStatus);
}

describe('calculateStandings', () => {
  test("sums each driver's points, highest total first", () => {
    const results = [buildResult('Ann', 1, 22), buildResult('Bo', 1, 19), buildResult('Bo', 2, 17)];
    expect(rankResults(results)).toMatchObject([
      { competitorId: 'Bo', rank: 1, points: 36, eventCount: 2 },
      { competitorId: 'Ann', rank: 2, points: 22, eventCount: 1 },
    ]);
  });

  test('needs no names or dates in a result', () => {
    const result = { entryId: 'a', eventId: 'event', competitorId: 'Ann', position: 1, points: 22 };
    expect(rankResults([result])).toMatchObject([{ rank: 1, points: 22, winCount: 1 }]);
  });

  test("counts only the better of a driver's two vehicles in an event", () => {
    const results = [buildResult('Ann', 1, 17), buildResult('Ann', 1, 22, { vehicle: 'Spare' })];
    expect(rankResults(results)).toMatchObject([
      {
        points: 22,
        eventCount: 1,
        results: [{ countStatus: 'counted' }, { points: 17, countStatus: 'notCounted' }],
      },
    ]);
  });

  test('counts one win for two vehicles that share first', () => {
    const results = [
      buildResult('Ann', 1, 22, { position: 1 }),
      buildResult('Ann', 1, 22, { position: 1, vehicle: 'Spare' }),
    ];
    expect(rankResults(results)[0].winCount).toBe(1);
  });

  test('leaves exhibition results out', () => {
    expect(rankResults([buildResult('Ann', 1, 0, { exhibition: true })])).toEqual([]);
  });

  test.each([
    ['wins', { position: 1 }, { fullPull: true }],
    ['fullPull', { fullPull: true }, { bestDistanceMilliFt: 390000 }],
    ['distance', { bestDistanceMilliFt: 250001 }, {}],
    ['distance', { bestDistanceMilliFt: 0 }, { bestDistanceMilliFt: null }],
  ])('breaks equal points on %s: %j beats %j', (tieBreak, winnerFields, loserFields) => {
    const results = [
      buildResult('Ann', 1, 22, loserFields),
      buildResult('Bo', 1, 22, winnerFields),
    ];
    expect(rankResults(results)).toMatchObject([
      { id: 'Bo', rank: 1, tieBreak },
      { id: 'Ann', rank: 2, tieBreak: null },
    ]);
  });

  test('shares a rank between equal rows and skips the next', () => {
    const results = [buildResult('Ann', 1, 19), buildResult('Bo', 1, 19), buildResult('Cy', 1, 15)];
    expect(rankResults(results)).toMatchObject([
      { rank: 1, isShared: true, tieBreak: null },
      { rank: 1, isShared: true, tieBreak: null },
      { rank: 3, isShared: false, tieBreak: null },
    ]);
  });

  describe('by vehicle', () => {
    test('sums a vehicle over its drivers', () => {
      const results = [
        buildResult('Ann', 1, 22, { vehicle: 'Red' }),
        buildResult('Bo', 2, 19, { vehicle: 'Red' }),
      ];
      expect(rankResults(results, { pointsBasis: 'vehicle' })).toMatchObject([
        { vehicleId: 'Red', points: 41 },
      ]);
    });

    test('counts a vehicle once in an event', () => {
      const results = [
        buildResult('Ann', 1, 22, { vehicle: 'Red' }),
        buildResult('Bo', 1, 19, { vehicle: 'Red' }),
      ];
      expect(rankResults(results, { pointsBasis: 'vehicle' })[0].points).toBe(22);
    });
  });

  describe('with countedEventLimit', () => {
    test('drops the worst events', () => {
      const results = [22, 10, 19].map((points, index) => buildResult('Ann', index + 1, points));
      const [row] = rankResults(results, { countedEventLimit: 2 });
      expect(listCountStatuses(row)).toEqual(['counted', 'dropped', 'counted']);
    });

    test('drops the later of two equal events', () => {
      const results = [buildResult('Ann', 10, 19), buildResult('Ann', 9, 19)];
      const [row] = rankResults(results, { countedEventLimit: 1 });
      expect(row.results[1]).toMatchObject({ eventId: 'event-10', countStatus: 'dropped' });
    });

    test('includes dropped events in eventCount and winCount', () => {
      const results = [1, 2].map((day) => buildResult('Ann', day, 22, { position: 1 }));
      expect(rankResults(results, { countedEventLimit: 1 })).toMatchObject([
        { points: 22, eventCount: 2, winCount: 2 },
      ]);
    });
  });
});
