import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildSaveHook } from '@src/data/uploadQueue/operations';
import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { TEST_LOGINS } from '../../dev/testLogins';
import { buildStaffUser } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { createMemoryAuthClient } from '../../tests/support/screens/createMemoryAuthClient';
import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';
import { storeQueue } from '../../tests/support/screens/storeQueue';

jest.mock('@src/data/uploadQueue/uploadOperation');

const { scorekeeper, staff, noRole } = TEST_LOGINS;
const HOOK_DRAFT = buildSaveHook({
  entry: { id: 'entry', eventId: 'event', classId: 'pro-stock', driverName: 'Dale Hartman' },
  attempt: 1,
  values: { distanceMilliFt: 312450 },
  baseRevision: 0,
});

async function renderSignedOut(path = '/sign-in') {
  const authClient = createMemoryAuthClient({ logins: [scorekeeper] });
  const app = await renderApp(path, {
    documents: buildStaffUser(scorekeeper),
    services: { authClient },
  });
  return { ...app, authClient };
}

async function submitSignIn({ email, password }) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Sign in');
}

beforeEach(() => {
  uploadOperation.mockReset().mockRejectedValue({ code: 'unavailable' });
});

describe('sign-in', () => {
  test('leads to Staff home', async () => {
    const app = await renderSignedOut();

    await submitSignIn(scorekeeper);

    expect(app.getPathname()).toBe('/staff');
  });

  test('leads to the deep link that was asked for', async () => {
    await renderSignedOut('/staff/team');

    await submitSignIn(scorekeeper);

    expect(screen.getByRole('heading', { name: 'Team' })).toBeOnTheScreen();
  });

  test('accepts an e-mail address in capitals and with spaces', async () => {
    const { authClient } = await renderSignedOut();

    await submitSignIn({ email: ' ScoreKeeper@Drawbar.TEST ', password: ' a Password ' });

    expect(authClient.signIn).toHaveBeenCalledWith('scorekeeper@drawbar.test', ' a Password ');
  });

  test('shows "Wrong e-mail or password" and keeps what was typed', async () => {
    await renderSignedOut();

    await submitSignIn({ email: scorekeeper.email, password: 'wrong' });

    expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('scorekeeper@drawbar.test');
  });

  test('shows "No connection" when the request fails', async () => {
    const { authClient } = await renderSignedOut();
    authClient.signIn.mockRejectedValue({ code: 'auth/network-request-failed' });

    await submitSignIn(scorekeeper);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('names each empty field', async () => {
    await renderSignedOut();

    await pressControl('Sign in');

    expect(screen.getByText('Enter an e-mail address')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  test('sends a reset link to the typed address', async () => {
    const { authClient } = await renderSignedOut();
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'Pat@Example.com ');

    await pressControl('Forgot password?');

    expect(authClient.sendPasswordReset).toHaveBeenCalledWith('pat@example.com');
  });

  test('asks for the address before sending a reset link', async () => {
    const { authClient } = await renderSignedOut();

    await pressControl('Forgot password?');

    expect(screen.getByText('Enter an e-mail address')).toBeOnTheScreen();
    expect(authClient.sendPasswordReset).not.toHaveBeenCalled();
  });
});

describe('guards', () => {
  test('tell an account without a role to ask a scorekeeper', async () => {
    await renderApp('/staff/team', { login: noRole });

    expect(screen.getByText('No staff access')).toBeOnTheScreen();
  });

  test('keep staff out of the Team screen', async () => {
    await renderApp('/staff/team', { login: staff });

    expect(screen.getByText('Scorekeepers only')).toBeOnTheScreen();
  });

  test('close the staff screens at once when the role is removed, and count the kept work', async () => {
    await storeQueue(scorekeeper, [HOOK_DRAFT]);
    const app = await renderApp('/staff/team', { login: scorekeeper });

    await app.writeDocuments({ 'staffUsers/scorekeeper': null });

    expect(screen.getByText('No staff access')).toBeOnTheScreen();
    expect(screen.getByText(/^1 change not uploaded\./)).toBeOnTheScreen();
  });

  test('do not call an unknown role a missing one', async () => {
    await renderApp('/staff/team', { login: scorekeeper, isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('No staff access')).toBeNull();
  });
});

describe('session', () => {
  test('keeps its role after a restart in which neither Auth nor Firestore answers', async () => {
    (await renderApp('/staff/team', { login: scorekeeper })).unmount();
    const authClient = { ...createMemoryAuthClient(), subscribe: () => () => {} };

    await renderApp('/staff/team', { serverState: 'silent', services: { authClient } });

    expect(screen.getByRole('heading', { name: 'Team' })).toBeOnTheScreen();
  });

  test("does not give one account's saved role to another", async () => {
    (await renderApp('/staff/team', { login: scorekeeper })).unmount();

    await renderApp('/staff/team', { login: noRole, isOnline: false });

    expect(screen.queryByRole('heading', { name: 'Team' })).toBeNull();
  });

  test('refreshes the claim when the role changes', async () => {
    const app = await renderApp('/more', { login: staff });

    await app.writeDocuments(buildStaffUser({ ...staff, role: 'scorekeeper' }));

    expect(app.services.authClient.refreshRoleClaim).toHaveBeenLastCalledWith('scorekeeper');
  });
});

describe('queued work', () => {
  test('uploads from a viewer screen on reconnection', async () => {
    await storeQueue(scorekeeper, [HOOK_DRAFT]);
    const app = await renderApp('/schedule', { login: scorekeeper, isOnline: false });
    uploadOperation.mockReset().mockResolvedValue({ status: 'uploaded' });

    await app.setIsOnline(true);

    expect(uploadOperation).toHaveBeenCalledTimes(1);
  });

  test('makes sign-out ask first', async () => {
    await storeQueue(noRole, [HOOK_DRAFT]);
    const app = await renderApp('/staff/team', { login: noRole });

    await pressControl('Sign out');

    expect(screen.getByText('1 change not uploaded yet')).toBeOnTheScreen();
    expect(app.services.authClient.signOut).not.toHaveBeenCalled();
  });

  test('is kept through a sign-out, and uploads after the next sign-in', async () => {
    await storeQueue(scorekeeper, [HOOK_DRAFT]);
    const { authClient } = await renderSignedOut('/staff/team');
    await submitSignIn(scorekeeper);
    await act(() => authClient.signOut());
    await advanceTime();
    uploadOperation.mockReset().mockResolvedValue({ status: 'uploaded' });

    await submitSignIn(scorekeeper);

    expect(uploadOperation).toHaveBeenCalledWith({}, expect.objectContaining(HOOK_DRAFT));
  });
});
