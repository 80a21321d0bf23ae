import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { deleteRecord, transferOwnership } from '@src/data/callables';
import { saveSponsor } from '@src/data/writes/records';

import { fillInputs, pressControl } from '../../../tests/support/screens/controls';
import { advanceTime } from '../../../tests/support/screens/renderApp';
import { buildDiner, openForm, openStoredForm } from '../../../tests/support/screens/sponsorForm';
import { getLastDraft, renderStaffRoute } from '../../../tests/support/screens/staffForms';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/records');

const openNewForm = () => openForm('New sponsor');

beforeEach(() => {
  saveSponsor.mockReset().mockResolvedValue();
  deleteRecord.mockReset().mockResolvedValue();
  transferOwnership.mockReset().mockResolvedValue();
});

describe('saving', () => {
  test('a saved form closes', async () => {
    const app = await openNewForm();
    await fillInputs({ Name: 'Valley Feed' });

    await pressControl('Save sponsor');

    expect(app.getPathname()).toBe('/staff/sponsors');
  });

  test('an invalid form shows its error and is not sent', async () => {
    await openNewForm();

    await pressControl('Save sponsor');

    expect(screen.getByText('Enter the sponsor’s name')).toBeOnTheScreen();
    expect(saveSponsor).not.toHaveBeenCalled();
  });

  test('a double tap saves once', async () => {
    await openNewForm();
    await fillInputs({ Name: 'Valley Feed' });
    saveSponsor.mockReturnValue(new Promise(() => {}));

    const button = screen.getByRole('button', { name: 'Save sponsor' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(saveSponsor).toHaveBeenCalledTimes(1);
  });

  test('a failed save says why and keeps what was typed', async () => {
    await openNewForm();
    await fillInputs({ Name: 'Valley Feed' });
    saveSponsor.mockRejectedValue({ code: 'deadline-exceeded' });

    await pressControl('Save sponsor');

    expect(screen.getByText('Couldn’t save. No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Valley Feed');
  });

  test('a retry uses the id of the first attempt', async () => {
    await openNewForm();
    await fillInputs({ Name: 'Valley Feed' });
    saveSponsor.mockRejectedValueOnce({ code: 'deadline-exceeded' });

    await pressControl('Save sponsor');
    await pressControl('Save sponsor');

    const [firstId, secondId] = saveSponsor.mock.calls.map(([, draft]) => draft.id);
    expect(secondId).toBe(firstId);
  });

  test('a field that is changed back after a timeout is sent again', async () => {
    await openStoredForm();
    await fillInputs({ Name: 'Dot’s Cafe' });
    saveSponsor.mockRejectedValueOnce({ code: 'deadline-exceeded' });
    await pressControl('Save sponsor');

    await fillInputs({ Description: 'Pie', Name: 'Dot’s Diner' });
    await pressControl('Save sponsor');

    expect(getLastDraft(saveSponsor).fields).toEqual({ name: 'Dot’s Diner', description: 'Pie' });
  });

  test('an offline save is not sent, and the form stays', async () => {
    const app = await openNewForm();
    await fillInputs({ Name: 'Valley Feed' });
    await app.setIsOnline(false);

    await pressControl('Save sponsor');

    expect(saveSponsor).not.toHaveBeenCalled();
    expect(screen.getByText(/^Couldn’t save\. No connection\. Keep this open/)).toBeOnTheScreen();
  });
});

describe('changes made elsewhere', () => {
  test('an untouched form follows the server', async () => {
    const app = await openStoredForm();

    await app.writeDocuments(buildDiner({ name: 'Dot’s Cafe' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dot’s Cafe');
  });

  test('a listener update does not overwrite typing', async () => {
    const app = await openStoredForm();
    await fillInputs({ Name: 'Dot’s Grill' });

    await app.writeDocuments(buildDiner({ name: 'Dot’s Cafe' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dot’s Grill');
  });

  test('a save sends only the fields that were changed here', async () => {
    const app = await openStoredForm();
    await fillInputs({ Name: 'Dot’s Grill' });
    await app.writeDocuments(buildDiner({ description: 'Pie' }));

    await pressControl('Save sponsor');

    expect(getLastDraft(saveSponsor).fields).toEqual({ name: 'Dot’s Grill' });
  });

  test('a deleted record can no longer be saved', async () => {
    const app = await openStoredForm();

    await app.writeDocuments({ 'sponsors/sponsor': null });

    expect(screen.getByText('This sponsor has been deleted.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save sponsor' })).toBeNull();
  });

  test('a link to a missing record says so', async () => {
    await renderStaffRoute('/staff/sponsors/missing', {});

    expect(screen.getByText('Sponsor not found')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an untouched form closes without asking', async () => {
    const app = await openStoredForm();

    await pressControl('Back');

    expect(app.getPathname()).toBe('/staff/sponsors');
  });

  test('a system back action on a changed form asks first', async () => {
    await openStoredForm();
    await fillInputs({ Name: 'Dot’s Grill' });

    await act(async () => router.back());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps what was typed', async () => {
    await openStoredForm();
    await fillInputs({ Name: 'Dot’s Grill' });
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dot’s Grill');
  });

  test('"Discard" closes the form', async () => {
    const app = await openStoredForm();
    await fillInputs({ Name: 'Dot’s Grill' });
    await pressControl('Back');

    await pressControl('Discard');

    expect(app.getPathname()).toBe('/staff/sponsors');
  });
});
