import { FIXED_NOW, buildScoredClass, listDocuments } from '../../../tests/support/documents.js';
import { SEED_DOCUMENTS } from '../seedDocuments.js';

const LIVE_EVENT_ID = '2026-prairie-thunder-nationals';
const NEXT_EVENT_ID = '2026-badger-bluff-shootout';
const MINUTE_MS = 60000;

/** The seed, with `changes` (`{ [path]: fields }`) merged into its documents. */
function updateSeed(changes) {
  const updates = Object.entries(changes).map(([path, fields]) => [
    path,
    { ...SEED_DOCUMENTS[path], ...fields },
  ]);
  return { ...SEED_DOCUMENTS, ...Object.fromEntries(updates) };
}

async function followDrivers(page) {
  await page.evaluate(`localStorage.setItem('favorites:v1', '["luis-munoz", "june-okafor"]')`);
  await page.reload();
  await page.getByRole('tab', { name: 'Leaderboard' }).waitFor();
}

async function scrollList(page) {
  await page.mouse.move(160, 600);
  await page.mouse.wheel(0, 240);
}

const liveEventCancelled = { [`events/${LIVE_EVENT_ID}`]: { status: 'cancelled' } };
const scheduledEventsCancelled = Object.fromEntries(
  listDocuments(SEED_DOCUMENTS, 'events')
    .filter(({ status }) => status === 'scheduled')
    .map(({ id }) => [`events/${id}`, { status: 'cancelled' }]),
);

const pullOff = buildScoredClass({
  entries: [
    { driver: 'Wade Brandt', vehicle: 'Night Shift', pulls: [287.1] },
    { driver: 'Ike de Boer', vehicle: 'Dutch Courage', pulls: ['FP', 295] },
    { driver: 'Dale Kuehl', vehicle: 'Green Streak', pulls: [318.62] },
    { driver: 'Marcy Voss', vehicle: 'Red Menace', pulls: ['FP', 280] },
    { driver: 'Cole Hartwig', vehicle: 'Hay Fever', pulls: ['FP'] },
    { driver: 'Luis Muñoz', vehicle: 'Second Mortgage', pulls: [287.1] },
    { driver: 'Tess Amundsen', vehicle: 'Wild Oats', pulls: ['DQ'] },
  ],
});

const longNames = buildScoredClass({
  season: { distanceDecimalCount: 3, pointsBasis: 'vehicle' },
  event: { name: 'Upper Mississippi Valley Grand Nationals' },
  pullClass: { name: 'Light Limited Super Stock Garden Tractor' },
  entries: [
    {
      driver: 'Maximiliana Featherstonehaugh-Vandenberg',
      vehicle: 'The Unstoppable Smoke and Thunder Maker!',
      pulls: [304.246],
    },
    { driver: 'Russ Eberhardt', vehicle: 'Old Faithful', pulls: [188.004], exhibition: true },
    { driver: 'Tess Amundsen', vehicle: 'Wild Oats', pulls: ['DQ'] },
    {
      driver: 'Bartholomew Oppenheimer-Castellanos, Jr.',
      vehicle: 'Grandpa’s Other Retirement Plan',
    },
    { driver: 'Ike de Boer', vehicle: 'Dutch Courage' },
    { driver: 'Cole Hartwig', vehicle: 'Hay Fever', scratched: true },
  ],
});

const fullField = buildScoredClass({
  entries: Array.from({ length: 72 }, (_, index) => (index < 60 ? 90 + ((index * 37) % 71) : [])),
});

export const scenes = [
  { name: 'live-running-order', path: '/', steps: followDrivers },
  { name: 'live-leaderboard', path: '/?view=leaderboard' },
  { name: 'live-points', path: '/?view=points' },
  { name: 'live-collapsed', path: '/', steps: scrollList },
  { name: 'live-up-next', path: '/', now: FIXED_NOW + 15 * MINUTE_MS },
  { name: 'live-final-class', path: '/?classId=2026-super-farm&view=leaderboard' },
  { name: 'live-pending-class', path: '/?classId=2026-mod-4x4' },
  { name: 'live-reconnecting', path: '/', state: 'saved' },
  { name: 'live-loading', path: '/', state: 'loading' },
  { name: 'live-offline', path: '/', state: 'offline' },
  { name: 'live-error', path: '/', state: 'error' },
  {
    name: 'live-rained-out',
    path: '/?classId=2026-mod-4x4',
    documents: updateSeed({
      [`events/${LIVE_EVENT_ID}`]: { notice: 'Rain delay. We hope to restart at 9:15 PM.' },
      [`events/${LIVE_EVENT_ID}/eventClasses/2026-mod-4x4`]: { status: 'cancelled' },
    }),
  },
  {
    name: 'live-two-events',
    path: `/?eventId=${LIVE_EVENT_ID}`,
    documents: updateSeed({ [`events/${NEXT_EVENT_ID}`]: { status: 'live' } }),
    steps: (page) => page.getByRole('button', { name: '2 events are live' }).click(),
  },
  { name: 'live-countdown', path: '/', documents: updateSeed(liveEventCancelled) },
  {
    name: 'live-countdown-saved',
    path: '/',
    documents: updateSeed(liveEventCancelled),
    state: 'saved',
  },
  {
    name: 'live-starting-soon',
    path: '/',
    documents: updateSeed({ [`events/${LIVE_EVENT_ID}`]: { status: 'scheduled' } }),
  },
  {
    name: 'live-schedule-complete',
    path: '/',
    documents: updateSeed({ ...liveEventCancelled, ...scheduledEventsCancelled }),
  },
  {
    name: 'live-season-over',
    now: Date.UTC(2027, 0, 15),
    path: '/',
    documents: updateSeed({ ...liveEventCancelled, ...scheduledEventsCancelled }),
  },
  { name: 'live-pull-off', path: '/?view=leaderboard', documents: pullOff },
  { name: 'live-long-names', path: '/', documents: longNames },
  { name: 'live-long-names-points', path: '/?view=points', documents: longNames },
  { name: 'live-72-entries', path: '/?view=leaderboard', documents: fullField },
  { name: 'live-no-entries', path: '/', documents: buildScoredClass({ entries: [] }) },
  { name: 'live-no-season', path: '/', documents: {} },
];
