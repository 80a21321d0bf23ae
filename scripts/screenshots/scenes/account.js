import { buildStaffUser } from '../../../dev/seed/documents.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { getButton } from '../../../tests/support/browser/index.js';
import { SEED_DOCUMENTS } from '../seedDocuments.js';

const { scorekeeper, staff, noRole } = TEST_LOGINS;

const TEAM = {
  path: '/staff/team',
  login: scorekeeper,
  documents: {
    ...SEED_DOCUMENTS,
    ...buildStaffUser({
      uid: 'long',
      email: 'margaret.vandenboogaard@couleecountyfair.example',
      role: 'staff',
    }),
  },
};

async function submitWrongPassword(page) {
  await page.getByLabel('E-mail', { exact: true }).fill(scorekeeper.email);
  await page.getByLabel('Password', { exact: true }).fill('not-the-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Wrong e-mail or password').waitFor();
}

export const scenes = [
  { name: 'sign-in', path: '/sign-in' },
  { name: 'sign-in-wrong-password', path: '/sign-in', steps: submitWrongPassword },
  { name: 'no-role', path: '/staff', login: noRole },
  { name: 'scorekeepers-only', path: '/staff/team', login: staff },
  { name: 'team', ...TEAM },
  {
    name: 'team-add',
    ...TEAM,
    steps: (page) => page.getByRole('button', { name: 'Add colleague' }).click(),
  },
  {
    name: 'team-colleague',
    ...TEAM,
    steps: (page) => getButton(page, /^staff@/).click(),
  },
  { name: 'team-offline', ...TEAM, state: 'offline' },
];
