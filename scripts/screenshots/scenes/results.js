import { buildScoredClass, buildSeason } from '../../../tests/support/documents.js';
import { buildStateScenes } from '../buildStateScenes.js';

const RESULTS_PATH = '/events/2026-legion-park-pull/results';

const OPTION_ENTRIES = [
  {
    driver: 'Alexandria Vandenheuvel-Christopherson Jr',
    vehicle: 'The Unreasonably Loud Green Machine Mk II',
    pulls: ['FP', 304.246],
  },
  { driver: 'Marcy Voss', vehicle: 'Red Menace', pulls: ['FP', 304.246] },
  { driver: 'Tess Amundsen', vehicle: 'Wild Oats', pulls: [304.246] },
  { driver: 'Dale Kuehl', vehicle: 'Green Streak', pulls: [318.62], exhibition: true },
  { driver: 'Wade Brandt', vehicle: 'Night Shift', pulls: ['DQ'] },
  { driver: 'June Okafor', vehicle: 'Loose Change' },
  { driver: 'Cole Hartwig', vehicle: 'Hay Fever', scratched: true },
];

function createSearchSteps(queryText) {
  return (page) => page.getByLabel('Search event, venue or city').fill(queryText);
}

export const scenes = [
  { name: 'results', path: '/results' },
  { name: 'results-search', path: '/results', steps: createSearchSteps('county') },
  { name: 'results-no-matches', path: '/results', steps: createSearchSteps('Daytona') },
  ...buildStateScenes('results', '/results'),

  { name: 'event-results-all', path: RESULTS_PATH },
  { name: 'event-results-class', path: `${RESULTS_PATH}?classId=2026-pro-stock` },
  { name: 'event-results-live', path: '/events/2026-prairie-thunder-nationals/results' },
  {
    name: 'event-results-rain-out-points',
    path: '/events/2026-driftless-diesel-night/results?classId=2026-light-limited',
  },
  { name: 'event-results-empty', path: '/events/2026-badger-bluff-shootout/results' },
  { name: 'event-results-cancelled', path: '/events/2026-river-bottom-rumble/results' },
  { name: 'event-results-not-found', path: '/events/deleted/results' },
  ...buildStateScenes('event-results', RESULTS_PATH),

  {
    name: 'event-results-three-decimals',
    path: '/events/event/results',
    documents: buildScoredClass({
      status: 'final',
      season: { distanceDecimalCount: 3 },
      entries: OPTION_ENTRIES,
    }),
  },
  {
    name: 'event-results-rained-out',
    path: '/events/event/results',
    documents: buildScoredClass({ status: 'cancelled', entries: [[], []] }),
  },
  { name: 'results-empty', path: '/results', documents: buildSeason() },
  { name: 'results-no-season', path: '/results', documents: {} },
];
