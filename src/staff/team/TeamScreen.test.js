import { fireEvent, screen } from 'expo-router/testing-library';

import { setRole } from '@src/data/callables';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { buildStaffUser } from '../../../tests/support/documents';
import { pressControl } from '../../../tests/support/screens/controls';
import { renderApp } from '../../../tests/support/screens/renderApp';

jest.mock('@src/data/callables');

const { scorekeeper, staff } = TEST_LOGINS;
const COLLEAGUE_ROW = 'staff@drawbar.test, Staff';

async function renderTeam() {
  const app = await renderApp('/staff/team', {
    login: scorekeeper,
    documents: buildStaffUser(staff),
  });
  return app.services.authClient;
}

async function addColleague(email) {
  await pressControl('Add colleague');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressControl(/^Scorekeeper/, 'radio');
  await pressControl('Add to team');
}

beforeEach(() => {
  setRole.mockReset().mockResolvedValue({ isNewAccount: true });
});

test("one's own row has no actions", async () => {
  await renderTeam();

  expect(screen.getByText('scorekeeper@drawbar.test')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /scorekeeper@drawbar.test/ })).toBeNull();
});

test('a new colleague gets the chosen role and a password link', async () => {
  const authClient = await renderTeam();

  await addColleague(' Pat@Example.com');

  expect(setRole).toHaveBeenCalledWith({}, { email: 'pat@example.com', role: 'scorekeeper' });
  expect(authClient.sendPasswordReset).toHaveBeenCalledWith('pat@example.com');
});

test('a password link that fails says how to send it again', async () => {
  const authClient = await renderTeam();
  authClient.sendPasswordReset.mockRejectedValue({ code: 'auth/network-request-failed' });

  await addColleague('pat@example.com');

  expect(screen.getByText(/^Added, but the e-mail wasn’t sent/)).toBeOnTheScreen();
});

test('an address that is already on the team is refused', async () => {
  await renderTeam();

  await addColleague('STAFF@drawbar.test');

  expect(screen.getByText('This colleague is already on the team')).toBeOnTheScreen();
  expect(setRole).not.toHaveBeenCalled();
});

test('a failed addition shows the cause and keeps the address', async () => {
  setRole.mockRejectedValue({ code: 'functions/unavailable' });
  await renderTeam();

  await addColleague('pat@example.com');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('pat@example.com');
});

test("a colleague's role can be changed", async () => {
  await renderTeam();
  await pressControl(COLLEAGUE_ROW);

  await pressControl(/^Scorekeeper/, 'radio');

  expect(setRole).toHaveBeenCalledWith({}, { email: 'staff@drawbar.test', role: 'scorekeeper' });
});

test('a colleague is removed only after confirmation', async () => {
  await renderTeam();
  await pressControl(COLLEAGUE_ROW);
  await pressControl('Remove from team');
  expect(setRole).not.toHaveBeenCalled();

  await pressControl('Remove');

  expect(setRole).toHaveBeenCalledWith({}, { email: 'staff@drawbar.test', role: null });
});
