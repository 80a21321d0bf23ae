import {
  getButton,
  getInput,
  getProxy,
  navigate,
  openApp,
  signIn,
} from '../support/browser/index.js';
import { FIXED_NOW, buildScoredClass, buildSeason } from '../support/documents.js';
import {
  TEST_LOGINS,
  createTestAccounts,
  readCollection,
  readDocument,
  resetDatabase,
  waitUntil,
} from '../support/emulator/index.js';
import {
  createClass,
  createCompetitor,
  createEvent,
  createSeason,
  fillEventForm,
  fillInputs,
  saveForm,
} from './steps/records.js';

const SCORED_CLASS = buildScoredClass({
  status: 'final',
  entries: [{ driver: 'Rosa Muñoz', pulls: [300] }],
});

async function openStaffRoute({ documents, path, login = TEST_LOGINS.scorekeeper }) {
  await resetDatabase(documents);
  await createTestAccounts();
  const page = await openApp({ path: '/sign-in', now: FIXED_NOW });
  await signIn(page, login);
  if (path) await navigate(page, path);
  return page;
}

test('Acceptance check 2: Create event', async () => {
  const page = await openStaffRoute({ login: TEST_LOGINS.staff });
  await createSeason(page, { name: '2026 Points Series', year: 2026 });
  await createClass(page, { name: 'Pro Stock', weightLimit: '10,000 lb' });
  await createEvent(page, {
    prices: [
      ['Adult', '$20'],
      ['Kids', '8,50'],
    ],
    classNames: ['Pro Stock'],
  });

  const viewerPage = await openApp({ path: '/schedule', now: FIXED_NOW });
  const row = getButton(viewerPage, /Badger Bluff Shootout/);

  expect(await row.getAttribute('aria-label')).toContain('July 25');
  const rowText = await row.innerText();
  expect(rowText).toContain('Sauk County Fairgrounds · Baraboo, WI');
  expect(rowText).toContain('Gates 5:00 PM · Start 7:00 PM CDT');
  expect(rowText).toContain('Adult $20 · Kids $8.50');
});

test('Acceptance check 3: Time validation', async () => {
  const page = await openStaffRoute({ documents: buildSeason(), path: '/staff/events/new' });
  await fillEventForm(page, { gatesOpen: '17:00', startTime: '16:00' });

  await getButton(page, 'Save event').click();

  const error = page.getByRole('alert');
  expect(await error.innerText()).toBe('Start can’t be before the gates open');
  expect(await error.locator('..').getByRole('textbox').getAttribute('aria-label')).toBe(
    'Start time',
  );
  expect(await readCollection('events')).toEqual([]);
});

test('Acceptance check 11: Deletion guard', async () => {
  const page = await openStaffRoute({
    documents: SCORED_CLASS,
    path: '/staff/competitors/rosa-munoz',
  });

  await getButton(page, 'Delete competitor').click();
  await getButton(page, 'Delete').click();
  await page.getByText('This competitor has results and can only be deactivated.').waitFor();
  await getButton(page, 'Deactivate').click();

  await page.getByText('Rosa Muñoz deactivated').waitFor();
  expect(await readDocument('competitors/rosa-munoz')).toMatchObject({ active: false });
});

test('the topmost error is scrolled into view', async () => {
  const page = await openStaffRoute({ documents: buildSeason(), path: '/staff/events/new' });
  await fillEventForm(page, { name: '', city: '' });
  await getInput(page, 'Notice').focus();
  expect((await getInput(page, 'Name').boundingBox()).y).toBeLessThan(0);

  await getButton(page, 'Save event').click();

  await waitUntil(async () => (await getInput(page, 'Name').boundingBox()).y > 60);
});

test('a retry after a lost acknowledgement creates one record', async () => {
  const page = await openStaffRoute({ path: '/staff/competitors/new' });
  await fillInputs(page, { 'First name': 'Rosa', 'Last name': 'Muñoz' });
  getProxy(page).dropResponses();
  await getButton(page, 'Save competitor').click();
  await page.getByText(/^Couldn’t save/).waitFor();
  expect(await readCollection('competitors')).toHaveLength(1);

  getProxy(page).restore();
  await saveForm(page, 'competitor');

  expect(await readCollection('competitors')).toHaveLength(1);
});

test('a colleague’s record is editable after taking it over', async () => {
  const page = await openStaffRoute({
    documents: SCORED_CLASS,
    path: '/staff/classes/pro-stock',
    login: TEST_LOGINS.staff,
  });

  await getButton(page, 'Take over to edit').click();
  await getButton(page, 'Take over').click();
  await fillInputs(page, { Name: 'Pro Farm' });
  await saveForm(page, 'class');

  expect(await readDocument('classes/pro-stock')).toMatchObject({
    name: 'Pro Farm',
    ownerUid: 'staff',
  });
});

test('deleting an event by name takes its results away', async () => {
  const page = await openStaffRoute({ documents: SCORED_CLASS, path: '/staff/events/event' });

  await getButton(page, 'Delete event').click();
  await fillInputs(page, { 'Type the event’s name to confirm': 'Cedar County Fair Pull' });
  await getButton(page, 'Delete').click();

  await page.getByText('Event deleted').waitFor();
  expect(await readCollection('results')).toEqual([]);
});

test('the next event replaces a finished checklist', async () => {
  const page = await openStaffRoute({
    documents: buildScoredClass({ status: 'pending', entries: [] }),
  });
  await page.getByText('3 of 4 done').waitFor();

  await createCompetitor(page, { firstName: 'Rosa', lastName: 'Muñoz', vehicleName: 'La Bestia' });

  await page.getByRole('heading', { name: 'Cedar County Fair Pull' }).waitFor();
});
