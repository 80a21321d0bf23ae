import { buildResult, buildSeason } from '../../tests/support/domain/builders.js';
import { buildPointsHistory } from './pointsHistory.js';
import { buildStandingsDocument } from './standingsDocument.js';

function buildStandings(results, options) {
  return buildStandingsDocument({ season: buildSeason(options), classId: 'class', results });
}

function buildHistory(results, options) {
  return buildPointsHistory({ standings: buildStandings(results, options), results });
}

describe('buildPointsHistory', () => {
  test('accumulates the running total in date order', () => {
    const history = buildHistory([buildResult('Ann', 10, 19), buildResult('Ann', 9, 22)]);
    expect(history.map((item) => item.runningTotal)).toEqual([22, 41]);
  });

  test('adds nothing for a second vehicle', () => {
    const results = [buildResult('Ann', 1, 17, { vehicle: 'Spare' }), buildResult('Ann', 1, 22)];
    expect(buildHistory(results)[1]).toMatchObject({
      countStatus: 'notCounted',
      countedPoints: 0,
      runningTotal: 22,
    });
  });

  test('adds nothing for a dropped event', () => {
    const results = [buildResult('Ann', 1, 10), buildResult('Ann', 2, 22)];
    expect(buildHistory(results, { countedEventLimit: 1 })).toMatchObject([
      { countStatus: 'dropped', runningTotal: 0 },
      { countStatus: 'counted', runningTotal: 22 },
    ]);
  });

  test('lists an exhibition result without a running total', () => {
    expect(buildHistory([buildResult('Ann', 1, 0, { exhibition: true })])).toMatchObject([
      { countStatus: 'exhibition', runningTotal: null },
    ]);
  });

  test('marks a result that the standings do not hold as provisional', () => {
    const history = buildPointsHistory({ standings: null, results: [buildResult('Ann', 1, 22)] });
    expect(history).toMatchObject([{ countStatus: 'provisional', countedPoints: 0 }]);
  });

  test("includes other drivers' points in a vehicle's running total", () => {
    const ownResult = buildResult('Bo', 2, 19, { vehicle: 'Red' });
    const results = [buildResult('Ann', 1, 22, { vehicle: 'Red' }), ownResult];
    const standings = buildStandings(results, { pointsBasis: 'vehicle' });
    expect(buildPointsHistory({ standings, results: [ownResult] })).toMatchObject([
      { rowId: 'Red', countedPoints: 19, runningTotal: 41 },
    ]);
  });
});
