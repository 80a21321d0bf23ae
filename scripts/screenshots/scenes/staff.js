import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { buildClass, buildSeason } from '../../../tests/support/documents.js';
import { fillInputs } from '../../../tests/acceptance/steps/records.js';

const LIST_NAMES = ['seasons', 'classes', 'events', 'competitors', 'vehicles', 'sponsors'];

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
].map((scene) => ({ login: TEST_LOGINS.scorekeeper, ...scene }));
