import { buildResult, buildSeason } from '../../tests/support/domain/builders.js';
import {
  buildStandingsDocument,
  projectStandings,
  updateStandingsDocument,
} from './standingsDocument.js';

const FIRESTORE_DOCUMENT_LIMIT_BYTES = 1048576;

function buildDocument(results, options) {
  return buildStandingsDocument({ season: buildSeason(options), classId: 'class', results });
}

/** An upper bound of Firestore's storage size: no value but a string or map exceeds 8 bytes. */
function estimateStorageBytes(value) {
  const sumBytes = (items) => items.reduce((total, item) => total + estimateStorageBytes(item), 0);
  if (typeof value === 'string') return new TextEncoder().encode(value).length + 1;
  if (Array.isArray(value)) return sumBytes(value);
  if (value !== null && typeof value === 'object') return 32 + sumBytes(Object.entries(value));
  return 8;
}

describe('buildStandingsDocument', () => {
  test('has no events or rows without results', () => {
    expect(buildDocument([])).toStrictEqual({
      seasonId: 'season',
      classId: 'class',
      pointsBasis: 'driver',
      events: [],
      rows: [],
    });
  });

  test('lists the events in date order', () => {
    const { events } = buildDocument([buildResult('Ann', 10, 22), buildResult('Ann', 9, 22)]);
    expect(events.map((event) => event.name)).toEqual(['Pull 9', 'Pull 10']);
  });

  test('names a driver row by the driver and their vehicles, latest first', () => {
    const { rows } = buildDocument([
      buildResult('Ann', 1, 22, { vehicle: 'Red' }),
      buildResult('Ann', 2, 22, { vehicle: 'Green' }),
    ]);
    expect(rows).toMatchObject([{ title: 'Ann', subtitleNames: ['Green', 'Red'] }]);
  });

  describe('by vehicle', () => {
    const results = [
      buildResult('Ann', 1, 22, { vehicle: 'Red', vehicleOwnerId: 'Cy' }),
      buildResult('Bo', 2, 22, { vehicle: 'Red', vehicleOwnerId: 'Cy' }),
    ];
    const [row] = buildDocument(results, { pointsBasis: 'vehicle' }).rows;

    test('names a row by the vehicle and its drivers', () => {
      expect(row).toMatchObject({ title: 'Red', subtitleNames: ['Bo', 'Ann'] });
    });

    test("points a row to the owner's profile", () => {
      expect(row.competitorId).toBe('Cy');
    });
  });

  test('gives the points behind the leader', () => {
    const { rows } = buildDocument([buildResult('Ann', 1, 22), buildResult('Bo', 1, 13)]);
    expect(rows.map((row) => row.behind)).toEqual([0, 9]);
  });

  test('gives the movement since the previous event, and null for a new row', () => {
    const { rows } = buildDocument([
      buildResult('Ann', 1, 22),
      buildResult('Bo', 1, 19),
      buildResult('Bo', 2, 22),
      buildResult('Cy', 2, 19),
    ]);
    expect(rows.map((row) => row.movement)).toEqual([1, -1, null]);
  });

  test('fits 150 rows and 5,100 results with long ids and names in one Firestore document', () => {
    const results = Array.from({ length: 5100 }, (_, index) =>
      buildResult(String(index % 150).padStart(80, 'd'), Math.floor(index / 150), 22, {
        vehicle: String(index % 4).padStart(80, 'v'),
        entryId: String(index).padStart(36, '0'),
      }),
    );
    expect(estimateStorageBytes(buildDocument(results))).toBeLessThan(
      FIRESTORE_DOCUMENT_LIMIT_BYTES,
    );
  });
});

describe('updateStandingsDocument', () => {
  const standings = buildDocument([buildResult('Ann', 1, 22), buildResult('Ann', 2, 19)]);
  const update = { standings, season: buildSeason(), classId: 'class', eventId: 'event-2' };

  test('replaces an event that is already present', () => {
    const { rows } = updateStandingsDocument({ ...update, results: [buildResult('Ann', 2, 10)] });
    expect(rows[0].points).toBe(32);
  });

  test('removes an event that has no results', () => {
    const { events } = updateStandingsDocument({ ...update, results: [] });
    expect(events.map((event) => event.id)).toEqual(['event-1']);
  });
});

describe('projectStandings', () => {
  function projectRows(storedResults, results, options) {
    const standings = storedResults && buildDocument(storedResults, options);
    const season = buildSeason(options);
    return projectStandings({ standings, season, classId: 'class', eventId: 'event-5', results })
      .rows;
  }

  test('projects the first event of a season', () => {
    expect(projectRows(null, [buildResult('Ann', 5, 22)])).toMatchObject([
      { points: 22, movement: null, today: { points: 22, gainedPoints: 22 } },
    ]);
  });

  test("gives the movement that today's event causes, even if a later one is final", () => {
    const stored = [buildResult('Ann', 9, 22), buildResult('Bo', 9, 19)];
    expect(projectRows(stored, [buildResult('Bo', 5, 22)])).toMatchObject([
      { id: 'Bo', movement: 1 },
      { id: 'Ann', movement: -1 },
    ]);
  });

  test('gives a scratched row no result today', () => {
    const scratched = buildResult('Ann', 5, 0, { outcome: 'scratched', position: null });
    expect(projectRows([buildResult('Ann', 1, 22)], [scratched])[0].today).toBeNull();
  });

  test("gains only the difference when today's result drops another", () => {
    const [row] = projectRows([buildResult('Ann', 1, 15)], [buildResult('Ann', 5, 22)], {
      countedEventLimit: 1,
    });
    expect(row.today).toEqual({ points: 22, outcome: 'positioned', gainedPoints: 7 });
  });
});
