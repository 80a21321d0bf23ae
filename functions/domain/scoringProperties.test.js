import * as fc from 'fast-check';

import {
  eventClassArbitrary,
  eventClassesArbitrary,
  shuffleArbitrary,
} from '../../tests/support/domain/arbitraries.js';
import { buildHook, buildSeason } from '../../tests/support/domain/builders.js';
import { getClassProgress } from './classProgress.js';
import { buildPointsHistory } from './pointsHistory.js';
import { getRowFields } from './pointsBasis.js';
import { rankEntries } from './ranking.js';
import { buildProvisionalResults, buildResultDocuments } from './resultDocuments.js';
import { DISTANCE_DECIMAL_COUNTS, POINTS_BASES } from './seasonOptions.js';
import {
  buildStandingsDocument,
  projectStandings,
  updateStandingsDocument,
} from './standingsDocument.js';

fc.configureGlobal({ seed: 20270717, numRuns: 100 });

const OPTION_COMBINATIONS = POINTS_BASES.flatMap((pointsBasis) =>
  [null, 2].flatMap((countedEventLimit) =>
    DISTANCE_DECIMAL_COUNTS.flatMap((distanceDecimalCount) =>
      [0, 5].map((rainOutPoints) => ({
        pointsBasis,
        countedEventLimit,
        distanceDecimalCount,
        rainOutPoints,
      })),
    ),
  ),
);

function isStorable(value) {
  if (Array.isArray(value)) return value.every((item) => !Array.isArray(item) && isStorable(item));
  if (value !== null && typeof value === 'object') return Object.values(value).every(isStorable);
  return value !== undefined && !Number.isNaN(value);
}

describe('any event class', () => {
  test('input order never changes a position, the queue or a tie', () => {
    fc.assert(
      fc.property(eventClassArbitrary, shuffleArbitrary, ({ entries, hooks }, shuffle) => {
        expect(getClassProgress(shuffle(entries), shuffle(hooks))).toEqual(
          getClassProgress(entries, hooks),
        );
      }),
    );
  });

  test('a position is one more than the number of entries ahead', () => {
    fc.assert(
      fc.property(eventClassArbitrary, ({ entries, hooks }) => {
        const positions = rankEntries(entries, hooks)
          .map((row) => row.position)
          .filter((position) => position !== null);
        const countAhead = (position) => positions.filter((other) => other < position).length;
        expect(positions).toEqual(positions.map((position) => countAhead(position) + 1));
      }),
    );
  });

  test('the entry now pulling never has a hook in the current round', () => {
    fc.assert(
      fc.property(eventClassArbitrary, ({ entries, hooks }) => {
        const { nowPulling, attempt } = getClassProgress(entries, hooks);
        const isCurrentHook = (hook) => hook.entryId === nowPulling?.id && hook.attempt === attempt;
        expect(hooks.filter((hook) => !hook.voided && isCurrentHook(hook))).toEqual([]);
      }),
    );
  });

  test('scoring whoever is now pulling completes the class within three rounds', () => {
    fc.assert(
      fc.property(eventClassArbitrary, ({ entries, hooks }) => {
        const savedHooks = [...hooks];
        for (let index = 0; index < entries.length * 3; index += 1) {
          const { nowPulling, attempt } = getClassProgress(entries, savedHooks);
          if (nowPulling) savedHooks.push(buildHook(nowPulling.id, attempt, String(index + 1)));
        }
        expect(getClassProgress(entries, savedHooks).isComplete).toBe(true);
      }),
    );
  });
});

describe.each(OPTION_COMBINATIONS)('any season with %j', (options) => {
  const season = buildSeason(options);
  const classId = 'class';
  const listResults = (eventClasses) =>
    eventClasses.flatMap((eventClass) => buildResultDocuments({ season, ...eventClass }));
  const buildStandings = (results) => buildStandingsDocument({ season, classId, results });
  const resultsArbitrary = eventClassesArbitrary.map(listResults);

  test('input order never changes the standings', () => {
    fc.assert(
      fc.property(resultsArbitrary, shuffleArbitrary, (results, shuffle) => {
        expect(buildStandings(shuffle(results))).toEqual(buildStandings(results));
      }),
    );
  });

  test("a row's counted results add up to its total", () => {
    const { idField } = getRowFields(season);
    fc.assert(
      fc.property(resultsArbitrary, (results) => {
        const standings = buildStandings(results);
        for (const row of standings.rows) {
          const rowResults = results.filter((result) => result[idField] === row.id);
          const total = buildPointsHistory({ standings, results: rowResults })
            .filter((item) => item.countStatus === 'counted')
            .reduce((sum, item) => sum + item.points, 0);
          expect(total).toBe(row.points);
        }
      }),
    );
  });

  test('the projection just before finalizing equals the stored standings just after', () => {
    fc.assert(
      fc.property(eventClassesArbitrary, ([liveClass, ...otherClasses]) => {
        const event = { ...liveClass.event, date: '2027-08-01' };
        const finalClass = { ...liveClass, event, classStatus: 'final' };
        const results = buildProvisionalResults({ season, ...liveClass, event });
        fc.pre(results.some((result) => !result.exhibition));

        const standings = buildStandings(listResults(otherClasses));
        const { rows } = projectStandings({
          standings,
          season,
          classId,
          eventId: event.id,
          results,
        });

        expect(rows.map(({ today, ...row }) => row)).toEqual(
          buildStandings(listResults([finalClass, ...otherClasses])).rows,
        );
      }),
    );
  });

  test('replacing one event equals rebuilding from all results', () => {
    fc.assert(
      fc.property(eventClassesArbitrary, (eventClasses) => {
        const [storedClass, ...otherClasses] = eventClasses;
        const editedClass = { ...storedClass, entries: storedClass.entries.slice(1) };
        const updated = updateStandingsDocument({
          standings: buildStandings(listResults(eventClasses)),
          season,
          classId,
          eventId: editedClass.event.id,
          results: listResults([editedClass]),
        });
        expect(updated).toEqual(buildStandings(listResults([editedClass, ...otherClasses])));
      }),
    );
  });

  test('results and standings hold no undefined, NaN or nested array', () => {
    fc.assert(
      fc.property(resultsArbitrary, (results) =>
        isStorable({ results, standings: buildStandings(results) }),
      ),
    );
  });
});
