// Compares calculateStandings with a club's published season totals (by vehicle, best 6 events).
// The file is an array of { year, class, rows: [{ vehicle, eventPoints, publishedPoints }] }.
import { readFileSync } from 'node:fs';

import { DEFAULT_SEASON_OPTIONS } from '../functions/domain/seasonOptions.js';
import { calculateStandings } from '../functions/domain/standings.js';

const SEASON = { ...DEFAULT_SEASON_OPTIONS, pointsBasis: 'vehicle', countedEventLimit: 6 };

function listResults({ vehicle, eventPoints }) {
  return eventPoints.map((points, eventIndex) => ({
    entryId: `${vehicle}-${eventIndex}`,
    eventId: `event-${eventIndex}`,
    vehicleId: vehicle,
    exhibition: false,
    position: null,
    fullPull: false,
    bestDistanceMilliFt: null,
    points,
  }));
}

function compareTotals(table) {
  const standings = calculateStandings(table.rows.flatMap(listResults), SEASON);
  return table.rows.map(({ vehicle, publishedPoints }) => ({
    label: `${table.year} ${table.class}, ${vehicle}`,
    expected: publishedPoints,
    actual: standings.find((row) => row.vehicleId === vehicle)?.points,
  }));
}

const [standingsPath] = process.argv.slice(2);
if (standingsPath === undefined) {
  console.error('Usage: npm run check:standings -- <standings.json>');
  process.exit(2);
}

const totals = JSON.parse(readFileSync(standingsPath, 'utf8')).flatMap(compareTotals);
const mismatches = totals.filter(({ expected, actual }) => actual !== expected);
for (const { label, expected, actual } of mismatches) {
  console.error(`${label}: expected ${expected} points, calculated ${actual}`);
}
console.log(`${totals.length - mismatches.length} of ${totals.length} published totals reproduced`);
process.exitCode = mismatches.length === 0 && totals.length > 0 ? 0 : 1;
