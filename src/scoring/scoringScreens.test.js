import { screen } from 'expo-router/testing-library';

import { cancelClass, endEvent, finalizeClass, reopenClass } from '@src/data/callables';
import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { TEST_LOGINS } from '../../dev/testLogins';
import { buildEvent } from '../../tests/support/documents';
import { pressLastControl } from '../../tests/support/screens/controls';
import { advanceTime } from '../../tests/support/screens/renderApp';
import {
  CONSOLE_PATH,
  listUploadedHooks,
  listUploads,
  renderScoring,
  saveDistance,
} from '../../tests/support/screens/scoring';

jest.mock('@src/data/callables');
jest.mock('@src/data/uploadQueue/uploadOperation');

const PICKER_PATH = '/staff/scoring';
const EVENT_PATH = '/staff/scoring/event';
const FINALIZE_PATH = `${CONSOLE_PATH}/finalize`;
const CLASS_REQUEST = { eventId: 'event', classId: 'pro-stock' };
const SAVED_COPY_DELAY_MS = 5000;

beforeEach(() => {
  [cancelClass, endEvent, finalizeClass, reopenClass].forEach((callable) => callable.mockReset());
  uploadOperation.mockReset().mockResolvedValue({ status: 'uploaded' });
});

describe('the event picker', () => {
  test('a past event opens for corrections', async () => {
    const documents = buildEvent({ id: 'opener', name: 'Opener', status: 'final' });
    const app = await renderScoring({ path: PICKER_PATH, documents });

    await pressLastControl(/^Opener,/);

    expect(app.getPathname()).toBe('/staff/scoring/opener');
  });

  test('it lists the events after a restart without a signal', async () => {
    const app = await renderScoring({ path: PICKER_PATH });
    await advanceTime(SAVED_COPY_DELAY_MS);
    app.unmount();

    await renderScoring({ path: PICKER_PATH, isOnline: false });

    expect(screen.getByLabelText(/^Cedar County Fair Pull,/)).toBeOnTheScreen();
  });

  test('staff without the scorekeeper role are refused', async () => {
    await renderScoring({ path: PICKER_PATH, login: TEST_LOGINS.staff });

    expect(screen.getByText('Scorekeepers only')).toBeOnTheScreen();
  });
});

describe('the event', () => {
  test('Start event works before the server answers', async () => {
    uploadOperation.mockRejectedValue({ code: 'unavailable' });
    await renderScoring({ path: EVENT_PATH, status: 'pending' });

    await pressLastControl('Start event');
    await pressLastControl('Start event');

    expect(screen.getByText('LIVE')).toBeOnTheScreen();
    expect(listUploads()[0].type).toBe('startEvent');
  });

  test('an event without classes cannot start', async () => {
    const documents = { 'events/event/eventClasses/pro-stock': null };
    await renderScoring({ path: EVENT_PATH, status: 'pending', documents });

    expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  });

  test('End event names the classes that it cancels', async () => {
    await renderScoring({ path: EVENT_PATH });

    await pressLastControl('End event');
    expect(screen.getByText(/no placement points: Pro Stock\./)).toBeOnTheScreen();
    await pressLastControl('End event');

    expect(endEvent).toHaveBeenCalledWith({}, { eventId: 'event' });
  });

  test.each([
    ['Cancel class', 'pulling', cancelClass],
    ['Reopen class', 'final', reopenClass],
  ])('"%s" on a %s class calls the server', async (title, status, callable) => {
    await renderScoring({ path: EVENT_PATH, status });

    await pressLastControl('Actions for Pro Stock');
    await pressLastControl(new RegExp(`^${title}`));
    await pressLastControl(title);

    expect(callable).toHaveBeenCalledWith({}, CLASS_REQUEST);
  });

  test.each([
    ['/staff/scoring/missing', 'Event not found'],
    ['/staff/scoring/missing/pro-stock', 'Class not found'],
    ['/staff/scoring/event/missing', 'Class not found'],
  ])('%s shows "%s"', async (path, title) => {
    await renderScoring({ path });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

describe('finalizing', () => {
  test('the preview shows positions and points', async () => {
    await renderScoring({ entries: [290, 300] });

    await pressLastControl('Finalize class');

    expect(
      screen.getByLabelText('Driver 2, Vehicle 2, 1st place, 300.00 ft, 22 points'),
    ).toBeOnTheScreen();
  });

  test('the preview warns about an unpulled entry', async () => {
    await renderScoring({ path: FINALIZE_PATH, entries: [300, []] });

    expect(screen.getByText('No hook, so no points: Driver 2.')).toBeOnTheScreen();
  });

  test('a finalized class leads back to its event', async () => {
    const app = await renderScoring({ path: FINALIZE_PATH, entries: [300] });

    await pressLastControl('Finalize and post results');

    expect(finalizeClass).toHaveBeenCalledWith({}, CLASS_REQUEST);
    expect(app.getPathname()).toBe(EVENT_PATH);
  });

  test('a refusal is shown', async () => {
    finalizeClass.mockRejectedValue({ details: { reason: 'classCancelled' } });
    await renderScoring({ path: FINALIZE_PATH, entries: [300] });

    await pressLastControl('Finalize and post results');

    expect(screen.getByText('This class was rained out. Reopen it first.')).toBeOnTheScreen();
  });

  test('it waits for the class’s uploads', async () => {
    uploadOperation.mockRejectedValue({ code: 'unavailable' });
    await renderScoring({ entries: [[]] });
    await saveDistance('300');

    await pressLastControl('Finalize class');

    expect(screen.getByText('Waiting for 1 change to upload.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Finalize and post results')).toBeDisabled();
  });

  test('it needs a connection', async () => {
    const app = await renderScoring({ path: FINALIZE_PATH, entries: [300] });

    await app.setIsOnline(false);

    expect(screen.getByText(/^No connection\./)).toBeOnTheScreen();
  });
});

describe('upload problems', () => {
  async function saveRejectedHook(reason) {
    uploadOperation.mockResolvedValueOnce({ status: 'rejected', rejection: { reason } });
    const app = await renderScoring();
    await saveDistance('301.10');
    return app;
  }

  async function saveConflictingHook() {
    const serverHook = { distanceMilliFt: 310100, revision: 1, recordedBy: 'second-scorekeeper' };
    uploadOperation.mockResolvedValueOnce({ status: 'conflict', serverHook });
    await renderScoring();
    await saveDistance('301.10');
    await pressLastControl(/Not saved – choose/);
  }

  test('a rejected row names the cause', async () => {
    await saveRejectedHook('notScorekeeper');

    expect(
      screen.getByLabelText(/^Driver 1,.*Not saved – retry, Only a scorekeeper can do this\.$/),
    ).toBeOnTheScreen();
  });

  test('Retry sends the hook again', async () => {
    await saveRejectedHook('notScorekeeper');

    await pressLastControl(/Not saved – retry/);
    await pressLastControl('Retry');

    expect(screen.getByText('Everything is uploaded.')).toBeOnTheScreen();
  });

  test('a retry takes over when ownership is the cause', async () => {
    await saveRejectedHook('notOwner');

    await pressLastControl('1 not saved');
    await pressLastControl('Take over and retry');

    expect(listUploadedHooks()[1]).toMatchObject({ shouldTakeOver: true });
  });

  test('the picker offers to discard the hook of a deleted event', async () => {
    const app = await saveRejectedHook('recordNotFound');
    app.unmount();
    await renderScoring({ path: PICKER_PATH, documents: { 'events/event': null } });

    await pressLastControl('Review');
    expect(screen.getByText('301.10 ft · Deleted event')).toBeOnTheScreen();
    await pressLastControl('Discard');
    await pressLastControl('Discard for good');

    expect(screen.getByText('Everything is uploaded.')).toBeOnTheScreen();
  });

  test('keeping this phone’s value sends it on top of the colleague’s', async () => {
    await saveConflictingHook();

    await pressLastControl(/^Keep 301.10 ft/);

    expect(listUploadedHooks()[1]).toMatchObject({ distanceMilliFt: 301100, baseRevision: 1 });
  });

  test('keeping the colleague’s value sends nothing more', async () => {
    await saveConflictingHook();

    await pressLastControl(/^Keep 310.10 ft/);

    expect(screen.getByText('Everything is uploaded.')).toBeOnTheScreen();
    expect(listUploads()).toHaveLength(1);
  });
});
