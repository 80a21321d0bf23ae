import {
  buildClass,
  buildEvent,
  buildEventClass,
  buildSeason,
} from '../../../dev/seed/documents.js';
import { getButton } from '../../../tests/support/browser/index.js';
import { buildStateScenes } from '../buildStateScenes.js';
import { SEED_DOCUMENTS } from '../seedDocuments.js';

const NEXT_EVENT_PATH = '/events/2026-badger-bluff-shootout';
const LIVE_EVENT_PATH = '/events/2026-prairie-thunder-nationals';

const LONG_NAME_DOCUMENTS = {
  ...buildSeason(),
  ...buildClass({ name: 'Light Limited Super Stock Diesel Tractor' }),
  ...buildEventClass(),
  ...buildEvent({
    id: 'past',
    name: 'Upper Mississippi Valley Summer Showdown',
    date: '2026-07-04',
    status: 'final',
  }),
  ...buildEvent({
    name: 'Southwestern Wisconsin Grand Championship',
    date: '2026-07-19',
    venueName: 'Crawford County Agricultural Fairgrounds',
    city: 'Prairie du Chien',
    admissionSummary: 'Reserved grandstand $27.50 · Children 12 and under free · 3 more',
    notice: 'Rain delay: the first hook is now at 8:00 PM.',
  }),
};

async function openEntryList(page) {
  await getButton(page, /^Mod 4x4/).click();
  await page.mouse.wheel(0, 420);
  await getButton(page, /^Hook 3/).waitFor();
}

export const scenes = [
  { name: 'schedule', path: '/schedule' },
  { name: 'schedule-past-season', path: '/schedule?seasonId=2025' },
  {
    name: 'schedule-season-picker',
    path: '/schedule',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Season 2026' }).click();
      await page.getByRole('radio', { name: /^2025/ }).click({ trial: true });
    },
  },
  ...buildStateScenes('schedule', '/schedule'),

  { name: 'event-scheduled', path: NEXT_EVENT_PATH },
  { name: 'event-live', path: LIVE_EVENT_PATH },
  { name: 'event-entries', path: LIVE_EVENT_PATH, steps: openEntryList },
  { name: 'event-final', path: '/events/2026-driftless-diesel-night' },
  { name: 'event-cancelled', path: '/events/2026-river-bottom-rumble' },
  { name: 'event-not-found', path: '/events/deleted' },
  ...buildStateScenes('event', NEXT_EVENT_PATH),
  {
    name: 'event-empty',
    path: '/events/event',
    documents: {
      ...SEED_DOCUMENTS,
      ...buildEvent({ seasonId: '2026', date: '2026-09-05', lat: null, lng: null }),
    },
  },

  { name: 'schedule-long-names', path: '/schedule', documents: LONG_NAME_DOCUMENTS },
  { name: 'event-long-names', path: '/events/event', documents: LONG_NAME_DOCUMENTS },
  { name: 'schedule-empty', path: '/schedule', documents: buildSeason() },
  { name: 'schedule-no-season', path: '/schedule', documents: {} },
];
