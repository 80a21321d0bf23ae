import { screen } from 'expo-router/testing-library';

import { deleteRecord, transferOwnership } from '@src/data/callables';
import { writeEntryChanges } from '@src/data/writes/scoringEntries';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { pressControl } from '../../../tests/support/screens/controls';
import { DALE, renderEntries } from '../../../tests/support/screens/entries';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/scoringEntries');

const getChanges = () => writeEntryChanges.mock.lastCall[1].payload.changes;

beforeEach(() => {
  jest.clearAllMocks();
  writeEntryChanges.mockResolvedValue({ outcome: 'applied' });
});

describe('changing an entry', () => {
  test('Scratch marks it', async () => {
    await renderEntries();
    await pressControl(/^Dale Kuehl/);

    await pressControl('Scratch');

    expect(getChanges()).toEqual([{ entryId: 'dale-entry', scratched: true }]);
  });

  test('moving it renumbers the order', async () => {
    await renderEntries();
    await pressControl(/^Dale Kuehl/);

    await pressControl('Move to another hook');
    await pressControl(/^Hook 1/, 'radio');

    expect(getChanges()).toEqual([
      { entryId: 'dale-entry', hookOrder: 1 },
      { entryId: 'marcy-entry', hookOrder: 2 },
    ]);
  });

  test('Change vehicle saves the new vehicle and its owner', async () => {
    await renderEntries();
    await pressControl(/^Marcy Voss/);
    await pressControl(/^Change vehicle/);

    await pressControl(/^Snow Plow/);

    expect(getChanges()).toEqual([
      {
        entryId: 'marcy-entry',
        vehicleId: 'plow',
        vehicleName: 'Snow Plow',
        vehicleOwnerId: 'ike',
      },
    ]);
  });

  test('changing to a vehicle that is already entered asks for confirmation', async () => {
    await renderEntries();
    await pressControl(/^Marcy Voss/);
    await pressControl(/^Change vehicle/);

    await pressControl('Green Streak, Dale Kuehl');

    expect(screen.getByText('Enter Green Streak twice?')).toBeOnTheScreen();
    expect(writeEntryChanges).not.toHaveBeenCalled();
  });

  test('Remove deletes it on the server after a confirmation', async () => {
    await renderEntries();
    await pressControl(/^Dale Kuehl/);

    await pressControl('Remove entry');
    await pressControl('Remove');

    expect(deleteRecord.mock.lastCall[1]).toEqual({ recordType: 'entry', recordId: 'dale-entry' });
  });

  test('an entry with a hook offers no Remove', async () => {
    await renderEntries({ entries: [{ ...DALE, pulls: [300] }] });

    await pressControl(/^Dale Kuehl/);

    expect(screen.getByText('Change driver')).toBeOnTheScreen();
    expect(screen.queryByText('Remove entry')).toBeNull();
  });

  test('an entry that has pulled offers no Scratch', async () => {
    await renderEntries({ entries: [{ ...DALE, pulls: [300] }] });

    await pressControl(/^Dale Kuehl/);

    expect(screen.getByText('Change driver')).toBeOnTheScreen();
    expect(screen.queryByText('Scratch')).toBeNull();
  });

  test('a scratched entry whose hook counts is not marked Scratched', async () => {
    await renderEntries({ entries: [{ ...DALE, scratched: true, pulls: [300] }] });

    expect(
      screen.getByRole('button', { name: 'Dale Kuehl, Green Streak, hook 1' }),
    ).toBeOnTheScreen();
  });

  test('a colleague’s entries are taken over first', async () => {
    await renderEntries({ login: TEST_LOGINS.staff });
    await pressControl(/^Dale Kuehl/);
    await pressControl('Scratch');

    await pressControl('Take over');

    expect(transferOwnership.mock.lastCall[1]).toEqual({
      recordType: 'classEntries',
      eventId: 'event',
      classId: 'pro-stock',
    });
  });
});
