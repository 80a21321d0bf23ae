import { TEST_LOGINS } from '../../../dev/testLogins.js';
import {
  chooseClassAction,
  saveHook,
  typeDistance,
  waitForDriver,
  waitForUploadStatus,
} from '../../../tests/acceptance/steps/scoring.js';
import { getButton, setOffline } from '../../../tests/support/browser/index.js';
import {
  FIXED_NOW,
  buildHook,
  buildHookRevision,
  buildScoredClass,
} from '../../../tests/support/documents.js';
import { writeDocuments } from '../../emulators/database.js';

const SEED_EVENT_PATH = '/staff/scoring/2026-prairie-thunder-nationals';
const CONSOLE_PATH = '/staff/scoring/event/pro-stock';
const COLLEAGUE_UID = TEST_LOGINS.secondScorekeeper.uid;

const ROSTER = [
  ['Dale Kuehl', 'Green Streak'],
  ['Wade Brandt', 'Night Shift'],
  ['Tess Amundsen', 'Wild Oats'],
  ['Luis Muñoz', 'Second Mortgage'],
  ['Marcy Voss', 'Red Menace'],
  ['Ike de Boer', 'Dutch Courage'],
  ['Cole Hartwig', 'Hay Fever'],
  ['June Okafor', 'Loose Change'],
];

/** A class of the eight drivers. `results` holds the pulls of the first ones. */
function buildDocuments(results, options) {
  const entries = ROSTER.map(([driver, vehicle], index) => ({
    driver,
    vehicle,
    pulls: [results[index] ?? []].flat(),
  }));
  return buildScoredClass({ entries, ...options });
}

const OPENING_RESULTS = [318.62, 287.1, 'DQ', 312.45];
const ALL_RESULTS = [...OPENING_RESULTS, ['FP', 280], ['FP', 295], 287.1, 270.33];
const CORRECTION = {
  entryId: 'event-pro-stock-4',
  distanceMilliFt: 314250,
  revision: 2,
  recordedBy: COLLEAGUE_UID,
  ownerUid: COLLEAGUE_UID,
  recordedAt: FIXED_NOW,
};
const LONG_NAME_ENTRY = {
  driver: 'Maximiliana Featherstonehaugh-Vandenberg',
  vehicle: 'The Unstoppable Midnight Thunder Express',
};

function defineScene(name, fields) {
  return { name: `scoring-${name}`, login: TEST_LOGINS.scorekeeper, ...fields };
}

function defineConsoleScene(name, fields) {
  const documents = buildDocuments(OPENING_RESULTS);
  return defineScene(name, { path: CONSOLE_PATH, documents, ...fields });
}

async function scoreOffline(page, driverName, distance) {
  await waitForDriver(page, driverName);
  await setOffline(page, true);
  await saveHook(page, driverName, distance);
  await waitForUploadStatus(page, driverName, 'Pending upload');
}

/** Marcy Voss's hook meets a colleague's, and Ike de Boer's entry is deleted before his uploads. */
async function createProblems(page) {
  await scoreOffline(page, 'Marcy Voss', '301.10');
  await scoreOffline(page, 'Ike de Boer', '295.40');
  await writeDocuments({
    ...buildHook({ ...CORRECTION, entryId: 'event-pro-stock-5', distanceMilliFt: 310100 }),
    'entries/event-pro-stock-6': null,
  });
  await setOffline(page, false);
  await getButton(page, '2 not saved').waitFor();
}

export const scenes = [
  defineScene('events', { path: '/staff/scoring' }),
  defineScene('events-empty', { path: '/staff/scoring', documents: {} }),
  defineScene('events-saved', { path: '/staff/scoring', state: 'saved' }),
  defineScene('event-live', { path: SEED_EVENT_PATH }),
  defineScene('event-scheduled', { path: '/staff/scoring/2026-badger-bluff-shootout' }),
  defineScene('event-final', { path: '/staff/scoring/2026-driftless-diesel-night' }),
  defineScene('event-class-actions', {
    path: SEED_EVENT_PATH,
    steps: (page) => getButton(page, 'Actions for Pro Stock').click(),
  }),
  defineScene('event-end', {
    path: SEED_EVENT_PATH,
    steps: (page) => getButton(page, 'End event').click(),
  }),
  defineScene('event-not-found', { path: '/staff/scoring/missing' }),

  defineConsoleScene('console-ready'),
  defineConsoleScene('console-typed', { steps: (page) => typeDistance(page, '321.07') }),
  defineConsoleScene('console-offline', {
    documents: buildDocuments(OPENING_RESULTS.slice(0, 3)),
    async steps(page) {
      await scoreOffline(page, 'Luis Muñoz', '312.45');
      await typeDistance(page, '321.07');
    },
  }),
  defineConsoleScene('console-long-names', {
    documents: buildScoredClass({
      season: { distanceDecimalCount: 3 },
      pullClass: { name: 'Light Limited Super Stock Diesel Tractor' },
      entries: [
        { ...LONG_NAME_ENTRY, pulls: [304.246] },
        { ...LONG_NAME_ENTRY, exhibition: true },
      ],
    }),
    steps: (page) => typeDistance(page, '304.2465'),
  }),
  defineConsoleScene('console-not-started', {
    documents: buildDocuments([], { status: 'pending', event: { status: 'live' } }),
  }),
  defineConsoleScene('console-pull-off', {
    documents: buildDocuments(ALL_RESULTS.with(5, 'FP')),
    steps: (page) => page.getByRole('switch', { name: 'Full pull' }).click(),
  }),
  defineConsoleScene('console-editing', {
    async steps(page) {
      await getButton(page, /^Luis Muñoz,/).click();
      await getButton(page, 'Edit hook').click();
    },
  }),
  defineConsoleScene('console-disqualified', {
    async steps(page) {
      await typeDistance(page, '288.15');
      await page.getByRole('switch', { name: 'Disqualified' }).click();
      await getButton(page, 'Out of bounds').click();
    },
  }),
  defineConsoleScene('console-unusual-distance', {
    steps: (page) => saveHook(page, 'Marcy Voss', '31.24'),
  }),
  defineConsoleScene('console-not-saved', { writesDocuments: true, steps: createProblems }),
  defineConsoleScene('console-loading', { state: 'loading' }),
  defineConsoleScene('console-offline-nothing-saved', { state: 'offline' }),
  defineConsoleScene('console-error', {
    state: 'error',
    documents: buildDocuments([], { status: 'pending' }),
  }),

  defineConsoleScene('summary-complete', { documents: buildDocuments(ALL_RESULTS) }),
  defineConsoleScene('summary-undo', {
    documents: buildDocuments([...OPENING_RESULTS, 321.07, 290.4, 264.8]),
    steps: (page) => scoreOffline(page, 'June Okafor', '270.33'),
  }),
  defineConsoleScene('summary-final', {
    documents: buildDocuments(ALL_RESULTS, { status: 'final' }),
  }),
  defineConsoleScene('summary-rained-out', {
    documents: buildDocuments(OPENING_RESULTS, { status: 'cancelled' }),
  }),
  defineConsoleScene('summary-no-entries', { documents: buildScoredClass({ entries: [] }) }),

  defineConsoleScene('sheet-dq', {
    steps: (page) => page.getByRole('switch', { name: 'Disqualified' }).click(),
  }),
  defineConsoleScene('sheet-change', { steps: (page) => getButton(page, 'Change').click() }),
  defineConsoleScene('sheet-entries', { steps: (page) => getButton(page, /^All 8/).click() }),
  defineConsoleScene('sheet-waiting-entry', {
    async steps(page) {
      await getButton(page, /^All 8/).click();
      await getButton(page, /^Cole Hartwig,/).click();
    },
  }),
  defineConsoleScene('sheet-menu', { steps: (page) => getButton(page, 'Class actions').click() }),
  defineConsoleScene('sheet-walk-up', {
    steps: (page) => chooseClassAction(page, 'Add a walk-up entry'),
  }),
  defineConsoleScene('sheet-history', {
    documents: {
      ...buildDocuments(OPENING_RESULTS),
      ...buildHook(CORRECTION),
      ...buildHookRevision(CORRECTION),
    },
    async steps(page) {
      await getButton(page, /^Luis Muñoz,/).click();
      await page.getByText(/^By you/).waitFor();
    },
  }),
  defineConsoleScene('sheet-uploads', {
    writesDocuments: true,
    async steps(page) {
      await createProblems(page);
      await getButton(page, '2 not saved').click();
    },
  }),

  defineConsoleScene('finalize-offline', {
    async steps(page) {
      await scoreOffline(page, 'Marcy Voss', '321.07');
      await chooseClassAction(page, 'Finalize class');
    },
  }),
  defineConsoleScene('finalize', {
    path: `${CONSOLE_PATH}/finalize`,
    documents: buildDocuments(ALL_RESULTS.slice(0, 7)),
  }),
];
