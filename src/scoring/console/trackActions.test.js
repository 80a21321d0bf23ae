import { fireEvent, screen } from 'expo-router/testing-library';

import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { buildHookRevision, buildStaffUser } from '../../../tests/support/documents';
import { pressLastControl } from '../../../tests/support/screens/controls';
import {
  expectActiveDriver,
  expectTypedDistance,
  listUploadedHooks,
  listUploads,
  renderScoring,
  saveDistance,
  typeDistance,
} from '../../../tests/support/screens/scoring';

jest.mock('@src/data/uploadQueue/uploadOperation');

const COLLEAGUE = TEST_LOGINS.secondScorekeeper;

async function pressControls(...names) {
  for (const name of names) await pressLastControl(name);
}

beforeEach(() => {
  uploadOperation.mockReset().mockResolvedValue({ status: 'uploaded' });
});

describe('the running order', () => {
  test('an entry that pulls out of order is followed by the one it passed', async () => {
    await renderScoring();

    await pressControls('Change', /^Driver 3,/);
    await saveDistance('300');

    expect(listUploadedHooks()).toMatchObject([{ hookId: 'event-pro-stock-3_1' }]);
    expectActiveDriver('Driver 1');
  });

  test('digits typed under the wrong driver move to the chosen one', async () => {
    await renderScoring();
    typeDistance('312');

    await pressControls('Change', /^Driver 2,/);

    expectActiveDriver('Driver 2');
    expectTypedDistance('312');
  });

  test('"Drop to last" moves the entry behind the others', async () => {
    await renderScoring();

    await pressControls('Change', /^Drop to last/);

    expect(listUploads()[0].payload.changes).toEqual([
      { entryId: 'event-pro-stock-1', hookOrder: 4 },
    ]);
  });

  test('a scratched entry is skipped', async () => {
    await renderScoring();

    await pressControls('Change', /^Scratch/);

    expectActiveDriver('Driver 2');
  });

  test('a scratch asks before it discards typed digits', async () => {
    await renderScoring();
    typeDistance('31');

    await pressControls('Change', /^Scratch/, 'Keep typing');

    expectTypedDistance('31');
    expect(listUploads()).toEqual([]);
  });

  test('a scratched entry can be put back in line', async () => {
    await renderScoring({ entries: [{ scratched: true }, []] });

    await pressControls('All 2 entries', /^Driver 1,/, 'Put back in line');

    expectActiveDriver('Driver 1');
  });

  test('changing a colleague’s entries takes them over after a question', async () => {
    await renderScoring({ entries: [{ ownerUid: COLLEAGUE.uid }, []] });

    await pressControls('Change', /^Scratch/, 'Take over');

    expect(listUploads()).toMatchObject([{ type: 'updateEntries', shouldTakeOver: true }]);
  });

  test('a walk-up with a new driver is called at once', async () => {
    await renderScoring({ entries: [] });

    await pressControls('Add a walk-up entry', 'New driver');
    fireEvent.changeText(screen.getByLabelText('First name'), 'Rosa');
    fireEvent.changeText(screen.getByLabelText('Last name'), 'Muñoz');
    fireEvent.changeText(screen.getByLabelText('Tractor name'), 'La Bestia');
    await pressLastControl('Add entry');

    expectActiveDriver('Rosa Muñoz');
  });

  test('a restart voids every hook', async () => {
    await renderScoring({ entries: [300, 290, []] });

    await pressControls('Class actions', /^Restart class/, 'Restart class');

    expect(listUploadedHooks()).toMatchObject([{ voided: true }, { voided: true }]);
  });

  test('Undo restores the hooks of a restart', async () => {
    await renderScoring({ entries: [300, 290, []] });
    await pressControls('Class actions', /^Restart class/, 'Restart class');

    await pressLastControl('Undo restart');

    expectActiveDriver('Driver 3');
  });
});

describe('pull-offs', () => {
  test('two full pulls are called back without a step', async () => {
    await renderScoring({ entries: ['FP', 250, 'FP'] });

    await saveDistance('280');

    expect(listUploadedHooks()).toMatchObject([{ hookId: 'event-pro-stock-1_2' }]);
    expectActiveDriver('Driver 3');
  });

  test('a measured tie gets a pull-off on request', async () => {
    await renderScoring({ entries: [300, 240, 240] });

    await pressLastControl(/^Run a pull-off for 2nd/);
    await saveDistance('250');

    expect(listUploadedHooks()).toMatchObject([{ hookId: 'event-pro-stock-2_2' }]);
    expectActiveDriver('Driver 3');
  });

  test('"Did not return" saves a disqualified pull-off hook', async () => {
    await renderScoring({ entries: ['FP', 'FP'] });

    await pressControls('Change', /^Did not return/);

    expect(listUploadedHooks()).toMatchObject([
      { hookId: 'event-pro-stock-1_2', disqualified: true, dqReason: 'Did not return' },
    ]);
  });
});

describe('corrections', () => {
  test('a hook of a final class can be edited', async () => {
    await renderScoring({ status: 'final', entries: [312.45] });

    await pressControls(/^Driver 1,/, 'Edit hook');
    typeDistance('321.45');
    await pressLastControl('Save change');

    expect(listUploadedHooks()).toMatchObject([{ baseRevision: 1, distanceMilliFt: 321450 }]);
  });

  test('an edit asks before it discards the next entry’s digits', async () => {
    await renderScoring({ entries: [300, []] });
    typeDistance('29');

    await pressControls(/^Driver 1,/, 'Edit hook');

    expect(screen.getByText('It isn’t saved for Driver 2 yet.')).toBeOnTheScreen();
  });

  test('Cancel leaves an edit and returns to the next entry', async () => {
    await renderScoring({ entries: [300, []] });

    await pressControls(/^Driver 1,/, 'Edit hook', 'Cancel');

    expectActiveDriver('Driver 2');
  });

  test('voiding a colleague’s hook takes one question', async () => {
    await renderScoring({ entries: [{ pulls: [{ ownerUid: COLLEAGUE.uid }] }] });

    await pressControls(/^Driver 1,/, 'Void hook', 'Void hook');

    expect(listUploadedHooks()).toMatchObject([{ voided: true, shouldTakeOver: true }]);
  });

  test('a voided hook can be restored', async () => {
    await renderScoring({ status: 'final', entries: [{ pulls: [{ voided: true }] }] });

    await pressControls(/^Driver 1,/, 'Restore voided hook');

    expect(listUploadedHooks()).toMatchObject([{ distanceMilliFt: 300000, voided: false }]);
  });

  test('a re-pull replaces the declined distance even if it is shorter', async () => {
    await renderScoring({ entries: [300, []] });

    await pressControls(/^Driver 1,/, /^Decline and re-pull/);
    await saveDistance('280');

    expect(screen.getByLabelText('Driver 1, Vehicle 1, 280.00 ft, Saved')).toBeOnTheScreen();
  });

  test('the history says who changed what and when, newest first', async () => {
    const correction = { revision: 2, distanceMilliFt: 321450, recordedBy: COLLEAGUE.uid };
    await renderScoring({
      entries: [312.45],
      documents: {
        ...buildStaffUser(COLLEAGUE),
        ...buildHookRevision({ entryId: 'event-pro-stock-1', ...correction }),
      },
    });

    await pressLastControl(/^Driver 1,/);

    expect(screen.getAllByLabelText(/, By /).map(({ props }) => props['aria-label'])).toEqual([
      '321.45 ft, By second-scorekeeper@drawbar.test · 8:30 PM CDT',
      '312.45 ft, By you · 8:29 PM CDT',
    ]);
  });
});
