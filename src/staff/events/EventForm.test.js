import { screen } from 'expo-router/testing-library';

import { cancelEvent, deleteRecord, restoreEvent } from '@src/data/callables';
import { saveEvent } from '@src/data/writes/events';

import {
  buildAdmissionPrice,
  buildClass,
  buildEventClass,
  buildScoredClass,
} from '../../../tests/support/documents';
import { fillInputs, pressControl } from '../../../tests/support/screens/controls';
import {
  createRefusal,
  getLastDraft,
  renderStaffRoute,
} from '../../../tests/support/screens/staffForms';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/events');

/** An event with Pro Stock (two entries) and one price, in a season that also has Super Farm. */
function openEvent({ status = 'pending', event, documents } = {}) {
  return renderStaffRoute('/staff/events/event', {
    ...buildScoredClass({ status, event, entries: status === 'pending' ? [[], []] : [300, 290] }),
    ...buildClass({ id: 'super-farm', name: 'Super Farm', sort: 1 }),
    ...buildAdmissionPrice(),
    ...documents,
  });
}

const getSavedFields = () => getLastDraft(saveEvent).fields;

beforeEach(() => {
  for (const mock of [saveEvent, cancelEvent, restoreEvent, deleteRecord]) {
    mock.mockReset().mockResolvedValue();
  }
});

test('without a season, the form leads to creating one', async () => {
  await renderStaffRoute('/staff/events/new', {});

  expect(screen.getByRole('button', { name: 'New season' })).toBeOnTheScreen();
});

test('an earlier gates time clears the error on the start time', async () => {
  await openEvent();
  await fillInputs({ 'Start time': '16:00' });
  await pressControl('Save event');
  expect(screen.getByText('Start can’t be before the gates open')).toBeOnTheScreen();

  await fillInputs({ 'Gates open': '15:00' });

  expect(screen.queryByText('Start can’t be before the gates open')).toBeNull();
});

test('changed prices are saved with their summary', async () => {
  await openEvent();
  await pressControl('Add price');
  await fillInputs({ 'Price 2 label': 'Kids', 'Price 2 amount': 'free' });

  await pressControl('Save event');

  expect(getSavedFields()).toEqual({
    prices: [
      { label: 'Adults', priceCents: 1500 },
      { label: 'Kids', priceCents: 0 },
    ],
    admissionSummary: 'Adults $15 · Kids free',
  });
});

test('removing the last price empties the summary', async () => {
  await openEvent();
  await pressControl('Remove price 1');

  await pressControl('Save event');

  expect(getSavedFields()).toEqual({ prices: [], admissionSummary: '' });
});

test('pasted coordinates are previewed on the map', async () => {
  await openEvent();

  await fillInputs({ Coordinates: '(43.98° N, 90.50° W)' });

  expect(screen.getByText('Pin at 43.98, -90.5')).toBeOnTheScreen();
});

describe('running order', () => {
  test('an added class can be moved first', async () => {
    await openEvent();
    await pressControl('Add Super Farm');
    await pressControl('Move Super Farm up');

    await pressControl('Save event');

    expect(getSavedFields()).toEqual({ classIds: ['super-farm', 'pro-stock'] });
  });

  test('removing a class with entries asks before it saves', async () => {
    await openEvent();
    await pressControl('Remove Pro Stock');

    await pressControl('Save event');

    expect(screen.getByText('Remove 2 entries?')).toBeOnTheScreen();
    expect(saveEvent).not.toHaveBeenCalled();
  });

  test('removing a class without entries does not ask', async () => {
    await openEvent({ documents: buildEventClass({ classId: 'super-farm', sort: 1 }) });
    await pressControl('Remove Super Farm');

    await pressControl('Save event');

    expect(getSavedFields()).toEqual({ classIds: ['pro-stock'] });
  });

  test('a class that has started cannot be removed', async () => {
    await openEvent({ status: 'pulling' });

    expect(screen.getByRole('button', { name: 'Remove Pro Stock' })).toBeDisabled();
  });
});

describe('duplicating', () => {
  test('the copy needs a date of its own', async () => {
    await openEvent();
    await pressControl(/^Duplicate event/);

    await pressControl('Save event');

    expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  });

  test('the copy is a new event with the same venue, prices and classes', async () => {
    await openEvent();
    await pressControl(/^Duplicate event/);
    await fillInputs({ Date: '2026-08-01' });

    await pressControl('Save event');

    expect(getLastDraft(saveEvent)).toMatchObject({
      id: expect.not.stringMatching(/^event$/),
      isNew: true,
      fields: {
        venueName: 'Cedar County Fairgrounds',
        prices: [{ label: 'Adults', priceCents: 1500 }],
        classIds: ['pro-stock'],
      },
    });
  });
});

describe('status', () => {
  test('a scheduled event can be cancelled', async () => {
    await openEvent();

    await pressControl(/^Cancel event, /);
    await pressControl('Mark as cancelled');

    expect(cancelEvent).toHaveBeenCalledWith({}, { eventId: 'event' });
  });

  test('a cancelled event can be restored', async () => {
    await openEvent({ event: { status: 'cancelled' } });

    await pressControl(/^Restore event, /);
    await pressControl('Restore');

    expect(restoreEvent).toHaveBeenCalledWith({}, { eventId: 'event' });
  });

  test('a live event offers no cancellation', async () => {
    await openEvent({ status: 'pulling' });

    expect(screen.queryByText('Cancel event')).toBeNull();
  });
});

describe('deleting', () => {
  const NAME_LABEL = 'Type the event’s name to confirm';

  test('an event with hooks cannot be deleted under another name', async () => {
    await openEvent({ status: 'final' });
    await pressControl('Delete event');

    await fillInputs({ [NAME_LABEL]: 'Cedar County' });

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('the typed name goes to the server', async () => {
    await openEvent({ status: 'final' });
    await pressControl('Delete event');
    await fillInputs({ [NAME_LABEL]: 'cedar county fair pull' });

    await pressControl('Delete');

    expect(deleteRecord.mock.lastCall[1].confirmationName).toBe('cedar county fair pull');
  });

  test('the name is asked for when the server finds hooks', async () => {
    await openEvent();
    deleteRecord.mockRejectedValue(createRefusal('confirmationRequired'));

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(screen.getByLabelText(NAME_LABEL)).toBeOnTheScreen();
  });
});
