import {
  getButton,
  getProxy,
  getReceivedDocumentPaths,
  getRequestedHosts,
  openApp,
  setOffline,
  signIn,
} from '../support/browser/index.js';
import { buildScoredClass } from '../support/documents.js';
import {
  PROJECT_ID,
  TEST_LOGINS,
  createTestAccounts,
  getEmulatorOrigin,
  readCollection,
  resetDatabase,
  waitUntil,
} from '../support/emulator/index.js';

const { scorekeeper, staff } = TEST_LOGINS;
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function submitSignIn(page, { email, password }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

async function openTeam(login) {
  const page = await openApp({ path: '/staff/team' });
  await submitSignIn(page, login);
  return page;
}

function waitForHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).waitFor();
}

async function readSentEmails() {
  const response = await fetch(
    `${getEmulatorOrigin('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return (await response.json()).oobCodes;
}

beforeEach(async () => {
  await resetDatabase(buildScoredClass({ entries: [312.45] }));
  await createTestAccounts();
});

test('a viewer causes no Auth request', async () => {
  const page = await openApp({ path: '/', proxy: null });
  await waitUntil(async () => (await getReceivedDocumentPaths(page)).length);

  expect(getRequestedHosts(page)).not.toContain(new URL(getEmulatorOrigin('auth')).host);
});

test('sign-in tells a missing connection from a wrong password, and then succeeds', async () => {
  const page = await openApp({ path: '/sign-in' });

  await setOffline(page, true);
  await submitSignIn(page, scorekeeper);
  await page.getByRole('status').getByText('No connection').waitFor();

  await setOffline(page, false);
  await submitSignIn(page, { ...scorekeeper, password: 'not-the-password' });
  await page.getByText('Wrong e-mail or password').waitFor();

  await signIn(page, { ...scorekeeper, email: ' SCOREKEEPER@drawbar.test ' });
});

test('the session and role survive an offline restart with an expired token', async () => {
  const page = await openTeam(scorekeeper);
  await page.getByText(staff.email).waitFor();

  await setOffline(page, true);
  await page.clock.setSystemTime(Date.now() + TWO_HOURS_MS);
  await page.reload();
  await waitForHeading(page, 'Team');

  await setOffline(page, false);
  await page.getByText(staff.email).waitFor();
});

test('a restart on a silent network does not wait for Auth', async () => {
  const page = await openTeam(scorekeeper);
  await page.getByText(staff.email).waitFor();

  getProxy(page).stall();
  await page.reload();

  await waitForHeading(page, 'Team');
});

test('a scorekeeper adds a colleague, who gets a password link', async () => {
  const page = await openTeam(scorekeeper);

  await page.getByRole('button', { name: 'Add colleague' }).click();
  await page.getByLabel('E-mail', { exact: true }).fill('Pat@Example.com');
  await page.getByRole('button', { name: 'Add to team' }).click();

  await page.getByRole('button', { name: 'pat@example.com, Staff' }).waitFor();
  expect(await readCollection('staffUsers', { email: 'pat@example.com' })).toHaveLength(1);
  await waitUntil(async () =>
    (await readSentEmails()).some(({ email }) => email === 'pat@example.com'),
  );
});

test("a promotion and a removal take effect on the colleague's phone at once", async () => {
  const colleaguePage = await openTeam(staff);
  await waitForHeading(colleaguePage, 'Scorekeepers only');
  const page = await openTeam(scorekeeper);

  await page.getByRole('button', { name: `${staff.email}, Staff` }).click();
  await page.getByRole('radio', { name: /^Scorekeeper/ }).click();
  await colleaguePage.getByRole('button', { name: 'Add colleague' }).waitFor();

  await page.getByRole('button', { name: `${staff.email}, Scorekeeper` }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await getButton(page, 'Remove').click();
  await waitForHeading(colleaguePage, 'No staff access');
});
