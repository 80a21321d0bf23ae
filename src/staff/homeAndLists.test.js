import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildStartEvent } from '@src/data/uploadQueue/operations';
import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { TEST_LOGINS } from '../../dev/testLogins';
import { buildClass, buildScoredClass, buildSeason } from '../../tests/support/documents';
import { fillInputs, pressControl } from '../../tests/support/screens/controls';
import { advanceTime } from '../../tests/support/screens/renderApp';
import { ROSTER, renderStaffRoute } from '../../tests/support/screens/staffForms';
import { storeQueue } from '../../tests/support/screens/storeQueue';

jest.mock('@src/data/uploadQueue/uploadOperation');

describe('Staff home', () => {
  const SET_UP_SEASON = buildScoredClass({ status: 'pending', entries: [[]] });

  test('an empty database gets the checklist', async () => {
    await renderStaffRoute('/staff', {});

    expect(screen.getByText('0 of 4 done')).toBeOnTheScreen();
  });

  test('a finished step is marked done', async () => {
    await renderStaffRoute('/staff', buildSeason());

    expect(screen.getByRole('button', { name: 'Create a season, done' })).toBeOnTheScreen();
  });

  test('a season that is set up leads to the next event’s entries', async () => {
    const app = await renderStaffRoute('/staff', SET_UP_SEASON);

    await pressControl('Entries');

    expect(app.getPathname()).toBe('/staff/entries/event');
  });

  test('offline with nothing saved, it shows the console and no checklist', async () => {
    const app = await renderStaffRoute('/staff/sponsors', SET_UP_SEASON);
    await app.setIsOnline(false);

    await act(async () => router.push('/staff'));
    await advanceTime();

    expect(screen.getByText('Scoring console')).toBeOnTheScreen();
    expect(screen.queryByText('Set up your season')).toBeNull();
  });

  test('the console’s row counts what is waiting to upload', async () => {
    uploadOperation.mockRejectedValue({ code: 'unavailable' });
    await storeQueue(TEST_LOGINS.scorekeeper, [buildStartEvent({ eventId: 'event' })]);

    await renderStaffRoute('/staff', SET_UP_SEASON);

    expect(screen.getByText('1 to upload')).toBeOnTheScreen();
  });

  test('the console’s row counts what the server refused', async () => {
    const rejection = { reason: 'eventCancelled', code: null };
    uploadOperation.mockResolvedValue({ status: 'rejected', rejection });
    await storeQueue(TEST_LOGINS.scorekeeper, [buildStartEvent({ eventId: 'event' })]);

    await renderStaffRoute('/staff', SET_UP_SEASON);

    expect(screen.getByText('1 not saved')).toBeOnTheScreen();
  });

  test.each(['Scoring console', 'Team'])('the staff role is not offered "%s"', async (title) => {
    await renderStaffRoute('/staff', SET_UP_SEASON, { login: TEST_LOGINS.staff });

    expect(screen.getByText('Sign out')).toBeOnTheScreen();
    expect(screen.queryByText(title)).toBeNull();
  });
});

describe('lists', () => {
  test('a search narrows the list', async () => {
    await renderStaffRoute('/staff/competitors', ROSTER);

    await fillInputs({ 'Search competitors': 'munoz' });

    expect(screen.getByText('Rosa Muñoz')).toBeOnTheScreen();
    expect(screen.queryByText('Dale Hartman')).toBeNull();
  });

  test('a vehicle is found by its owner', async () => {
    await renderStaffRoute('/staff/vehicles', ROSTER);

    await fillInputs({ 'Search vehicles': 'hartman' });

    expect(screen.getByText('Red Menace')).toBeOnTheScreen();
  });

  test('a saved record appears without a refresh', async () => {
    const app = await renderStaffRoute('/staff/classes', buildSeason());

    await app.writeDocuments(buildClass());

    expect(screen.getByText('Pro Stock')).toBeOnTheScreen();
  });
});
