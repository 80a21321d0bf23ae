import { buildClass, buildSeason } from '../../tests/support/domain/builders.js';
import { calculateRainOutResults, calculateResults } from './points.js';

function scoreClass(notation, { entryFields, options } = {}) {
  const { entries, hooks } = buildClass(notation, entryFields);
  return calculateResults(entries, hooks, buildSeason(options));
}

function listPoints(results) {
  return results.map((result) => result.points);
}

describe('calculateResults', () => {
  test('adds show-up points to the default table, and gives only those beyond it', () => {
    const results = scoreClass('311, 310, 309, 308, 307, 306, 305, 304, 303, 302, 301');
    expect(listPoints(results)).toEqual([22, 19, 17, 15, 13, 12, 11, 10, 9, 8, 2]);
  });

  test("uses the season's own table and show-up points", () => {
    const options = { pointsTable: [50, 40], showUpPoints: 15 };
    expect(scoreClass('300', { options })).toMatchObject([
      { placementPoints: 50, showUpPoints: 15, points: 65 },
    ]);
  });

  test("gives each entry of a shared position that position's points", () => {
    expect(listPoints(scoreClass('250, 240, 240, 230'))).toEqual([22, 19, 19, 15]);
  });

  test('gives a disqualified entry show-up points', () => {
    expect(listPoints(scoreClass('DQ'))).toEqual([2]);
  });

  test('gives an entry without a hook nothing', () => {
    expect(listPoints(scoreClass('-'))).toEqual([0]);
  });

  test('gives nothing for a voided hook', () => {
    const { entries, hooks } = buildClass('300');
    const results = calculateResults(entries, [{ ...hooks[0], voided: true }], buildSeason());
    expect(listPoints(results)).toEqual([0]);
  });

  test('gives an exhibition entry nothing, and keeps its pull', () => {
    expect(scoreClass('300', { entryFields: { a: { exhibition: true } } })).toMatchObject([
      { points: 0, bestDistanceMilliFt: null, pulls: [{ distanceMilliFt: 300000 }] },
    ]);
  });

  test('keeps the points of a scratched entry that has pulled', () => {
    expect(listPoints(scoreClass('300', { entryFields: { a: { scratched: true } } }))).toEqual([
      22,
    ]);
  });

  test('includes pull-offs in the best pull', () => {
    expect(scoreClass('FP/295, FP/280')[0]).toMatchObject({
      fullPull: true,
      bestDistanceMilliFt: 295000,
    });
  });

  test('leaves a disqualified pull-off out of the best pull', () => {
    const { entries, hooks } = buildClass('240/300');
    const [result] = calculateResults(
      entries,
      [hooks[0], { ...hooks[1], disqualified: true }],
      buildSeason(),
    );
    expect(result.bestDistanceMilliFt).toBe(240000);
  });

  test('gives an entry without a position no best pull', () => {
    expect(scoreClass('DQ/FP')).toMatchObject([{ fullPull: false, bestDistanceMilliFt: null }]);
  });
});

describe('calculateRainOutResults', () => {
  const { entries, hooks } = buildClass('300, -, -, -', {
    c: { scratched: true },
    d: { exhibition: true },
  });
  const results = calculateRainOutResults(entries, hooks, buildSeason({ rainOutPoints: 10 }));

  test('gives flat points to each unscratched, non-exhibition entry', () => {
    expect(listPoints(results)).toEqual([10, 10, 0, 0]);
  });

  test('keeps a hook made before the rain, without a position', () => {
    expect(results[0]).toMatchObject({
      outcome: 'rainedOut',
      position: null,
      pulls: [{ distanceMilliFt: 300000 }],
    });
  });

  test('returns no results when rainOutPoints is 0', () => {
    expect(calculateRainOutResults(entries, hooks, buildSeason())).toEqual([]);
  });
});
