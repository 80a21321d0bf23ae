import { getButton, navigate, openApp, signIn } from '../support/browser/index.js';
import { FIXED_NOW } from '../support/documents.js';
import {
  TEST_LOGINS,
  createTestAccounts,
  readCollection,
  resetDatabase,
} from '../support/emulator/index.js';
import {
  createClass,
  createCompetitor,
  createEvent,
  createSeason,
  fillInputs,
} from './steps/records.js';
import { answerDialog, finalizeClass, saveHook } from './steps/scoring.js';

async function enterFromRoster(page, driverName) {
  await getButton(page, 'Add entries').click();
  await getButton(page, /^From the roster/).click();
  await page.getByRole('checkbox', { name: driverName }).click();
  await getButton(page, 'Add 1 entry').click();
  await getButton(page, new RegExp(`^${driverName}, .*, hook`)).waitFor();
}

async function enterNewDriver(page, { firstName, lastName, vehicleName }) {
  await getButton(page, 'Add entries').click();
  await getButton(page, /^New driver or substitute/).click();
  await getButton(page, 'New driver').click();
  await fillInputs(page, {
    'First name': firstName,
    'Last name': lastName,
    'Tractor name': vehicleName,
  });
  await getButton(page, 'Add entry').click();
  await getButton(page, new RegExp(`^${firstName} ${lastName}, .*, hook`)).waitFor();
}

test('staff go from an empty database to a finalized class through the screens alone', async () => {
  await resetDatabase();
  await createTestAccounts();
  const page = await openApp({ path: '/sign-in', now: FIXED_NOW });
  await signIn(page, TEST_LOGINS.scorekeeper);

  await createSeason(page, { name: 'Summer Series', year: 2026 });
  await createClass(page, { name: 'Pro Stock' });
  await createEvent(page, { name: 'Opening Night', date: '2026-07-18', classNames: ['Pro Stock'] });
  await createCompetitor(page, { firstName: 'Marcy', lastName: 'Voss', vehicleName: 'Red Menace' });

  await getButton(page, /^Entries/).click();
  await getButton(page, /^Pro Stock/).click();
  await enterFromRoster(page, 'Marcy Voss');
  await enterNewDriver(page, {
    firstName: 'Luis',
    lastName: 'Muñoz',
    vehicleName: 'Second Mortgage',
  });
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Scoring console/).click();
  await getButton(page, /^Opening Night/).click();
  await getButton(page, 'Start event').click();
  await answerDialog(page, 'Start event');
  await getButton(page, /^Pro Stock/).click();
  await saveHook(page, 'Marcy Voss', '301.5');
  await saveHook(page, 'Luis Muñoz', '312.45');
  await finalizeClass(page);

  await navigate(page, '/standings');
  await getButton(page, /Luis Muñoz.* 22 points/).waitFor();
  await getButton(page, /Marcy Voss.* 19 points/).waitFor();
  expect(await readCollection('events')).toMatchObject([{ status: 'final' }]);
});
