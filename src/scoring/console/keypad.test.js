import { fireEvent, screen } from 'expo-router/testing-library';

import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { buildEntry, buildHook } from '../../../tests/support/documents';
import { pressLastControl } from '../../../tests/support/screens/controls';
import { advanceTime } from '../../../tests/support/screens/renderApp';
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

const COLLEAGUE_HOOK = buildHook({
  entryId: 'event-pro-stock-1',
  distanceMilliFt: 301100,
  ownerUid: 'second-scorekeeper',
});

beforeEach(() => {
  jest.clearAllMocks();
  uploadOperation.mockResolvedValue({ status: 'uploaded' });
});

describe('typing', () => {
  test('a three-decimal season saves thousandths', async () => {
    await renderScoring({ season: { distanceDecimalCount: 3 } });

    await saveDistance('304.246');

    expect(listUploadedHooks()).toMatchObject([{ distanceMilliFt: 304246 }]);
  });

  test('a refused digit says why', async () => {
    await renderScoring();

    typeDistance('304.246');

    expect(screen.getByText('This season measures to 2 decimals.')).toBeOnTheScreen();
  });

  test.each([
    ['321', {}, 'Takes the lead'],
    ['290', {}, '2nd place'],
    ['321', { exhibition: true }, 'Exhibition'],
  ])('%s ft for the entry %j is previewed as "%s"', async (distance, entry, expectedNote) => {
    await renderScoring({ entries: [300, entry] });

    typeDistance(distance);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test('a full pull keeps its measured distance', async () => {
    await renderScoring();
    await pressLastControl('Full pull', 'switch');

    await saveDistance('321');

    expect(listUploadedHooks()).toMatchObject([{ fullPull: true, distanceMilliFt: 321000 }]);
  });

  test('a common DQ reason takes one tap', async () => {
    await renderScoring();

    await pressLastControl('Disqualified', 'switch');
    await pressLastControl('Out of bounds');
    await pressLastControl('Save hook');

    expect(listUploadedHooks()).toMatchObject([{ disqualified: true, dqReason: 'Out of bounds' }]);
  });

  test('a typed DQ reason survives closing its sheet', async () => {
    await renderScoring();
    await pressLastControl('Disqualified', 'switch');

    fireEvent.changeText(screen.getByLabelText('Another reason'), ' No helmet ');
    await pressLastControl('Close');
    await pressLastControl('Save hook');

    expect(listUploadedHooks()).toMatchObject([{ dqReason: 'No helmet' }]);
  });

  test('a DQ reason that reaches the length limit says so', async () => {
    await renderScoring();
    await pressLastControl('Disqualified', 'switch');

    fireEvent.changeText(screen.getByLabelText('Another reason'), '🚜'.repeat(60));

    expect(screen.getByText(/^A reason holds 120 characters/)).toBeOnTheScreen();
  });

  test('an unusual distance is saved after a confirmation', async () => {
    await renderScoring({ entries: [312.4, []] });

    await saveDistance('31.24');
    await pressLastControl('Save 31.24 ft');

    expect(listUploadedHooks()).toMatchObject([{ distanceMilliFt: 31240 }]);
  });

  test('"Fix it" keeps an unusual distance on the keypad', async () => {
    await renderScoring({ entries: [312.4, []] });

    await saveDistance('31.24');
    await pressLastControl('Fix it');

    expectTypedDistance('31.24');
  });

  test('Back with typed digits asks first', async () => {
    await renderScoring({ path: '/staff/scoring/event' });
    await pressLastControl('Score Pro Stock');
    typeDistance('31');

    await pressLastControl('Back');
    await pressLastControl('Keep editing');

    expectTypedDistance('31');
  });
});

describe('the held entry', () => {
  const REORDERED_ENTRY = buildEntry({ id: 'event-pro-stock-1', hookOrder: 9 });

  test('before the first key the console follows the order', async () => {
    const app = await renderScoring();

    await app.writeDocuments(REORDERED_ENTRY);

    expectActiveDriver('Driver 2');
  });

  test('after the first key a new order does not move the hook', async () => {
    const app = await renderScoring();
    typeDistance('3');

    await app.writeDocuments(REORDERED_ENTRY);
    await saveDistance('12');

    expect(listUploadedHooks()).toMatchObject([{ hookId: FIRST_HOOK_ID, distanceMilliFt: 312000 }]);
  });

  test('deleting every digit releases the entry', async () => {
    const app = await renderScoring();
    typeDistance('31');
    await app.writeDocuments(COLLEAGUE_HOOK);

    fireEvent(screen.getByLabelText('Delete digit'), 'longPress');
    await advanceTime();

    expectActiveDriver('Driver 2');
  });

  test('a hook that a colleague saved meanwhile is replaced after a question', async () => {
    const app = await renderScoring();
    typeDistance('310');
    await app.writeDocuments(COLLEAGUE_HOOK);

    await saveDistance('.10');
    await pressLastControl('Replace it');

    expect(listUploadedHooks()).toMatchObject([
      { hookId: FIRST_HOOK_ID, distanceMilliFt: 310100, baseRevision: 1, shouldTakeOver: true },
    ]);
  });

  test('the distance that a colleague saved too is not written again', async () => {
    const app = await renderScoring();
    typeDistance('301');
    await app.writeDocuments(COLLEAGUE_HOOK);

    await saveDistance('.1');

    expect(listUploads()).toEqual([]);
    expectActiveDriver('Driver 2');
  });
});
