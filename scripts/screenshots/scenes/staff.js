import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { fillInputs } from '../../../tests/acceptance/steps/records.js';
import { saveHook } from '../../../tests/acceptance/steps/scoring.js';
import { navigate, setOffline } from '../../../tests/support/browser/index.js';
import {
  buildClass,
  buildEventClass,
  buildScoredClass,
  buildSeason,
} from '../../../tests/support/documents.js';

const LIST_NAMES = ['seasons', 'classes', 'events', 'competitors', 'vehicles', 'sponsors'];

const LONG_NAME_DOCUMENTS = {
  ...buildScoredClass({
    season: { name: 'Three Rivers Championship Pulling Series' },
    pullClass: { name: 'Light Limited Super Stock Diesel Tractor' },
    event: { name: 'Winneshiek County Fair Thunder Nationals' },
    entries: [{ driver: 'Maximiliano Vanderheyden-Schwarzenberger', pulls: [] }],
  }),
  ...buildClass({ id: 'super-farm', name: 'Super Farm' }),
  ...buildEventClass({ classId: 'super-farm', sort: 1 }),
};

const LONG_NAME_PATHS = {
  home: '/staff',
  events: '/staff/events',
  event: '/staff/events/event',
  season: '/staff/seasons/season',
  competitors: '/staff/competitors',
};

export const scenes = [
  { name: 'staff-home', path: '/staff' },
  { name: 'staff-home-staff-role', path: '/staff', login: TEST_LOGINS.staff },
  ...LIST_NAMES.map((listName) => ({ name: `staff-list-${listName}`, path: `/staff/${listName}` })),
  {
    name: 'staff-list-no-matches',
    path: '/staff/competitors',
    steps: (page) => fillInputs(page, { 'Search competitors': 'Zzyzx' }),
  },
  {
    name: 'staff-list-error',
    path: '/staff/sponsors',
    state: 'error',
    deniedCollections: ['sponsors'],
  },
  { name: 'staff-home-checklist', path: '/staff', documents: {} },
  { name: 'staff-list-no-season', path: '/staff/events', documents: {} },
  { name: 'staff-list-empty', path: '/staff/competitors', documents: {} },
  {
    name: 'staff-home-checklist-half-done',
    path: '/staff',
    documents: { ...buildSeason(), ...buildClass() },
  },
  {
    name: 'staff-home-offline-queue',
    path: '/staff/scoring/event/pro-stock',
    documents: buildScoredClass({ entries: [{ driver: 'Marcy Voss', pulls: [] }, []] }),
    async steps(page) {
      await page.getByRole('button', { name: 'Save hook' }).waitFor();
      await setOffline(page, true);
      await saveHook(page, 'Marcy Voss', '312.45');
      await navigate(page, '/staff');
      await page.getByRole('button', { name: 'Scoring console, 1 to upload' }).waitFor();
    },
  },
  ...Object.entries(LONG_NAME_PATHS).map(([name, path]) => ({
    name: `staff-long-names-${name}`,
    path,
    documents: LONG_NAME_DOCUMENTS,
  })),
].map((scene) => ({ login: TEST_LOGINS.scorekeeper, ...scene }));
