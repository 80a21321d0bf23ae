import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen } from 'expo-router/testing-library';

import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { buildHook } from '../../../tests/support/documents';
import { pressLastControl } from '../../../tests/support/screens/controls';
import {
  FIRST_HOOK_ID,
  expectActiveDriver,
  expectTypedDistance,
  listUploadedHooks,
  listUploads,
  renderScoring,
  saveDistance,
  typeDistance,
} from '../../../tests/support/screens/scoring';

jest.mock('@src/data/uploadQueue/uploadOperation');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

beforeEach(() => {
  jest.clearAllMocks();
  uploadOperation.mockResolvedValue({ status: 'uploaded' });
});

describe('saving a hook', () => {
  test('the digits and Save score the next entry', async () => {
    await renderScoring();

    await saveDistance('312.45');

    expect(listUploadedHooks()).toMatchObject([{ hookId: FIRST_HOOK_ID, distanceMilliFt: 312450 }]);
  });

  test('the console advances while the upload has no answer', async () => {
    uploadOperation.mockReturnValue(new Promise(() => {}));
    await renderScoring();

    await saveDistance('312.45');

    expectActiveDriver('Driver 2');
    expect(screen.getByLabelText(/^Driver 1,.*312.45 ft, Pending upload$/)).toBeOnTheScreen();
  });

  test('a save gives a haptic', async () => {
    await renderScoring();

    await saveDistance('312');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('the screen stays awake', async () => {
    await renderScoring();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('a double tap saves once and leaves the next entry unscored', async () => {
    await renderScoring();
    await pressLastControl('Full pull', 'switch');

    fireEvent.press(screen.getByLabelText('Save hook'));
    await pressLastControl('Save hook');
    await pressLastControl('Save hook');

    expect(listUploadedHooks()).toMatchObject([{ hookId: FIRST_HOOK_ID }]);
  });

  test('Save without a distance says what is missing', async () => {
    await renderScoring();

    await pressLastControl('Save hook');

    expect(screen.getByText(/^Type the distance/)).toBeOnTheScreen();
  });

  test('a storage failure is shown and the typed value stays', async () => {
    await renderScoring();
    typeDistance('312.45');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await pressLastControl('Save hook');

    expect(screen.getByText(/^This phone couldn’t store that/)).toBeOnTheScreen();
    expectTypedDistance('312.45');
  });

  test('the first hook starts a pending class', async () => {
    await renderScoring({ status: 'pending', event: { status: 'live' } });

    await saveDistance('300');

    expect(listUploads().map(({ type }) => type)).toEqual(['saveHook', 'startClass']);
  });

  test('the first hook of a scheduled event asks before it goes live', async () => {
    await renderScoring({ status: 'pending' });

    await saveDistance('300');

    expect(screen.getByText('Start Cedar County Fair Pull?')).toBeOnTheScreen();
    expect(listUploads()).toEqual([]);
  });

  test('Undo calls the same entry again', async () => {
    await renderScoring();
    await saveDistance('312.45');

    await pressLastControl('Undo 312.45');

    expectActiveDriver('Driver 1');
    expect(listUploadedHooks()[1]).toMatchObject({ baseRevision: 1, voided: true });
  });

  test('Undo is offered after the last hook of the class', async () => {
    await renderScoring({ entries: [[]] });
    await saveDistance('312.45');

    await pressLastControl('Undo 312.45');

    expectActiveDriver('Driver 1');
  });

  test('Undo is withdrawn when a colleague corrects the hook', async () => {
    const app = await renderScoring();
    await saveDistance('312.45');

    await app.writeDocuments(buildHook({ entryId: 'event-pro-stock-1', revision: 2 }));

    expect(screen.queryByLabelText(/^Undo/)).toBeNull();
  });
});
