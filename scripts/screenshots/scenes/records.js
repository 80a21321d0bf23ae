import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { fillEventForm, fillInputs } from '../../../tests/acceptance/steps/records.js';
import { getButton, setOffline } from '../../../tests/support/browser/index.js';

const SCHEDULED_EVENT_PATH = '/staff/events/2026-badger-bluff-shootout';

async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export const scenes = [
  { name: 'records-season-new', path: '/staff/seasons/new' },
  {
    name: 'records-season-copied',
    path: '/staff/seasons/new',
    async steps(page) {
      await getButton(page, /^Copy from last season/).click();
      await fillInputs(page, { Name: '2027 Points Series' });
      await pressButtons(page, 'Add place', 'Save season');
    },
  },
  { name: 'records-season-locked', path: '/staff/seasons/2025' },
  {
    name: 'records-season-delete-refused',
    path: '/staff/seasons/2025',
    async steps(page) {
      await pressButtons(page, 'Delete season', 'Delete');
      await getButton(page, 'OK').waitFor();
    },
  },
  { name: 'records-class-new', path: '/staff/classes/new' },
  { name: 'records-class-edit', path: '/staff/classes/2026-pro-stock' },
  { name: 'records-event-new', path: '/staff/events/new' },
  { name: 'records-event-edit', path: SCHEDULED_EVENT_PATH },
  { name: 'records-event-live', path: '/staff/events/2026-prairie-thunder-nationals' },
  {
    name: 'records-event-errors',
    path: '/staff/events/new',
    async steps(page) {
      const prices = [
        ['Adult', '$20.00'],
        ['Ages 6–12', '-8'],
      ];
      await fillEventForm(page, { startTime: '16:00', prices });
      await pressButtons(page, 'Save event');
    },
  },
  {
    name: 'records-event-time-zone',
    path: SCHEDULED_EVENT_PATH,
    steps: (page) => pressButtons(page, 'Time zone, Central'),
  },
  { name: 'records-event-take-over', path: SCHEDULED_EVENT_PATH, login: TEST_LOGINS.staff },
  {
    name: 'records-event-take-over-dialog',
    path: SCHEDULED_EVENT_PATH,
    login: TEST_LOGINS.staff,
    steps: (page) => pressButtons(page, 'Take over to edit'),
  },
  {
    name: 'records-event-delete',
    path: '/staff/events/2026-legion-park-pull',
    steps: (page) => pressButtons(page, 'Delete event'),
  },
  {
    name: 'records-event-discard',
    path: SCHEDULED_EVENT_PATH,
    async steps(page) {
      await fillInputs(page, { Name: 'Badger Bluff Night Pull' });
      await pressButtons(page, 'Back');
    },
  },
  { name: 'records-event-not-found', path: '/staff/events/missing' },
  { name: 'records-competitor-edit', path: '/staff/competitors/june-okafor' },
  {
    name: 'records-competitor-duplicate',
    path: '/staff/competitors/new',
    steps: (page) => fillInputs(page, { 'First name': 'Luis', 'Last name': 'Munoz' }),
  },
  {
    name: 'records-competitor-deactivate',
    path: '/staff/competitors/marcy-voss',
    async steps(page) {
      await pressButtons(page, 'Delete competitor', 'Delete');
      await getButton(page, 'Deactivate').waitFor();
    },
  },
  { name: 'records-vehicle-new', path: '/staff/vehicles/new' },
  { name: 'records-vehicle-edit', path: '/staff/vehicles/red-menace' },
  { name: 'records-sponsor-edit', path: '/staff/sponsors/three-rivers-implement' },
  {
    name: 'records-sponsor-offline',
    path: '/staff/sponsors/new',
    async steps(page) {
      await fillInputs(page, { Name: 'Valley Feed & Grain', Website: 'valleyfeed.example' });
      await setOffline(page, true);
      await pressButtons(page, 'Save sponsor');
    },
  },
].map((scene) => ({ login: TEST_LOGINS.scorekeeper, ...scene }));
