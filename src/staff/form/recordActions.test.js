import { screen } from 'expo-router/testing-library';

import { deleteRecord, transferOwnership } from '@src/data/callables';
import { saveSponsor } from '@src/data/writes/records';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { fillInputs, pressControl } from '../../../tests/support/screens/controls';
import { buildDiner, openStoredForm } from '../../../tests/support/screens/sponsorForm';
import { createRefusal } from '../../../tests/support/screens/staffForms';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/records');

beforeEach(() => {
  saveSponsor.mockReset().mockResolvedValue();
  deleteRecord.mockReset().mockResolvedValue();
  transferOwnership.mockReset().mockResolvedValue();
});

describe('a colleague’s record', () => {
  const openAsColleague = () => openStoredForm({ login: TEST_LOGINS.staff });

  test('is read-only and names its owner', async () => {
    await openAsColleague();

    expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
    expect(
      screen.getByText('scorekeeper@drawbar.test looks after this sponsor.'),
    ).toBeOnTheScreen();
  });

  test('is taken over after one question', async () => {
    await openAsColleague();

    await pressControl('Take over to edit');
    await pressControl('Take over');

    expect(transferOwnership).toHaveBeenCalledWith(
      {},
      { recordType: 'sponsor', recordId: 'sponsor' },
    );
  });

  test('can be saved once it has been taken over', async () => {
    const app = await openAsColleague();

    await app.writeDocuments(buildDiner({ ownerUid: 'staff' }));

    expect(screen.getByRole('button', { name: 'Save sponsor' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('nothing is deleted before the confirmation', async () => {
    await openStoredForm();

    await pressControl('Delete sponsor');

    expect(screen.getByText('Delete Dot’s Diner?')).toBeOnTheScreen();
    expect(deleteRecord).not.toHaveBeenCalled();
  });

  test('a deletion closes even a changed form', async () => {
    const app = await openStoredForm();
    await fillInputs({ Name: 'Dot’s Grill' });

    await pressControl('Delete sponsor');
    await pressControl('Delete');

    expect(app.getPathname()).toBe('/staff/sponsors');
  });

  test('a record that is already gone counts as deleted', async () => {
    await openStoredForm();
    deleteRecord.mockRejectedValue(createRefusal('recordNotFound'));

    await pressControl('Delete sponsor');
    await pressControl('Delete');

    expect(screen.getByText('Sponsor deleted')).toBeOnTheScreen();
  });

  test('a refusal shows the server’s reason', async () => {
    await openStoredForm();
    deleteRecord.mockRejectedValue(createRefusal('notOwner'));

    await pressControl('Delete sponsor');
    await pressControl('Delete');

    expect(screen.getByText(/Take it over first/)).toBeOnTheScreen();
  });
});
