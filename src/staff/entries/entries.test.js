import { fireEvent, screen } from 'expo-router/testing-library';

import { deleteRecord, transferOwnership } from '@src/data/callables';
import { createEntries } from '@src/data/writes/createEntries';
import { writeEntryChanges, writeWalkUpEntry } from '@src/data/writes/scoringEntries';

import { TEST_LOGINS } from '../../../dev/testLogins';
import {
  buildClassEntries,
  buildCompetitor,
  buildEvent,
  buildScoredClass,
  buildVehicle,
} from '../../../tests/support/documents';
import { pressControl } from '../../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../../tests/support/screens/renderApp';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/createEntries');
jest.mock('@src/data/writes/scoringEntries');

const MARCY = { id: 'marcy-entry', driver: 'Marcy Voss', vehicle: 'Red Menace' };
const DALE = { id: 'dale-entry', driver: 'Dale Kuehl', vehicle: 'Green Streak' };

const roster = {
  ...buildCompetitor({ id: 'ike', firstName: 'Ike', lastName: 'de Boer' }),
  ...buildVehicle({ id: 'courage', competitorId: 'ike', name: 'Dutch Courage' }),
  ...buildVehicle({ id: 'plow', competitorId: 'ike', name: 'Snow Plow' }),
  ...buildVehicle({ id: 'pickup', competitorId: 'ike', name: 'Old Blue', vehicleType: 'truck' }),
};

function renderEntries({
  entries = [MARCY, DALE],
  documents,
  login = TEST_LOGINS.scorekeeper,
} = {}) {
  return renderApp('/staff/entries/event/pro-stock', {
    login,
    documents: { ...buildScoredClass({ status: 'pending', entries }), ...roster, ...documents },
  });
}

async function openAddMenu(optionName) {
  await pressControl('Add entries');
  await pressControl(optionName);
}

async function typeNewDriver(firstName, lastName) {
  await openAddMenu(/^New driver or substitute/);
  await pressControl('New driver');
  fireEvent.changeText(screen.getByLabelText('First name'), firstName);
  fireEvent.changeText(screen.getByLabelText('Last name'), lastName);
  fireEvent.changeText(screen.getByLabelText('Tractor name'), 'Hay Fever');
  await advanceTime();
}

const getCreatedEntries = () => createEntries.mock.lastCall[1].entries;
const getWalkUp = () => writeWalkUpEntry.mock.lastCall[1].payload;
const getChanges = () => writeEntryChanges.mock.lastCall[1].payload.changes;

beforeEach(() => {
  jest.clearAllMocks();
  writeEntryChanges.mockResolvedValue({ outcome: 'applied' });
});

describe('adding from the roster', () => {
  test('one driver can enter two vehicles, which go last', async () => {
    await renderEntries();
    await openAddMenu(/^From the roster/);

    await pressControl(/Snow Plow/, 'checkbox');
    await pressControl(/Dutch Courage/, 'checkbox');
    await pressControl('Add 2 entries');

    expect(getCreatedEntries()).toMatchObject([
      { competitorId: 'ike', vehicleId: 'plow', hookOrder: 3 },
      { competitorId: 'ike', vehicleId: 'courage', hookOrder: 4 },
    ]);
  });

  test('a truck is not offered in a tractor class', async () => {
    await renderEntries();

    await openAddMenu(/^From the roster/);

    expect(screen.getAllByRole('checkbox', { name: /^Ike de Boer/ })).toHaveLength(2);
  });

  test('a vehicle that is already entered asks for confirmation', async () => {
    await renderEntries();
    await openAddMenu(/^From the roster/);

    await pressControl(/Red Menace/, 'checkbox');
    await pressControl('Add 1 entry');

    expect(screen.getByText('Enter Red Menace twice?')).toBeOnTheScreen();
    expect(createEntries).not.toHaveBeenCalled();
  });

  test('a retry after a failure sends the same entry ids', async () => {
    createEntries.mockRejectedValueOnce({ code: 'deadline-exceeded' });
    await renderEntries();
    await openAddMenu(/^From the roster/);
    await pressControl(/Snow Plow/, 'checkbox');
    await pressControl('Add 1 entry');

    await pressControl('Add 1 entry');

    expect(createEntries.mock.calls[1]).toEqual(createEntries.mock.calls[0]);
  });
});

test('copying the previous event ticks everyone who is not entered yet', async () => {
  const documents = {
    ...buildEvent({ id: 'earlier', date: '2026-06-01' }),
    ...buildClassEntries({
      eventId: 'earlier',
      classId: 'pro-stock',
      entries: [
        { driver: 'Marcy Voss', vehicle: 'Red Menace' },
        { driver: 'Wade Brandt', vehicle: 'Night Shift' },
      ],
    }),
  };
  await renderEntries({ documents });
  await openAddMenu(/^Copy from the previous event/);

  await pressControl('Add 1 entry');

  expect(getCreatedEntries()).toMatchObject([{ eventId: 'event', driverName: 'Wade Brandt' }]);
});

describe('adding one entry', () => {
  test('a new driver and vehicle are created with it', async () => {
    await renderEntries();
    await typeNewDriver(' Cole ', 'Hartwig');

    await pressControl('Add entry');

    const { entry, newCompetitor, newVehicle } = getWalkUp();
    expect(newVehicle).toMatchObject({ competitorId: newCompetitor.id, vehicleType: 'tractor' });
    expect(entry).toMatchObject({
      driverName: 'Cole Hartwig',
      vehicleId: newVehicle.id,
      hookOrder: 3,
    });
  });

  test('a missing name shows on its field', async () => {
    await renderEntries();
    await typeNewDriver('Cole', ' ');

    await pressControl('Add entry');

    expect(screen.getByText('Enter a last name')).toBeOnTheScreen();
  });

  test('a likely duplicate gets a warning', async () => {
    await renderEntries();

    await typeNewDriver('ike', 'DeBoer');

    expect(screen.getByText(/^Already on the roster: Ike de Boer/)).toBeOnTheScreen();
  });

  test('a failed save keeps what was typed', async () => {
    writeWalkUpEntry.mockRejectedValueOnce({ code: 'unavailable' });
    await renderEntries();
    await typeNewDriver('Cole', 'Hartwig');

    await pressControl('Add entry');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Hartwig');
  });

  test('leaving with typed text asks first', async () => {
    await renderEntries();
    await typeNewDriver('Cole', 'Hartwig');

    fireEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));

    expect(screen.getByText('Discard this entry?')).toBeOnTheScreen();
  });

  test('a substitute can drive another driver’s vehicle', async () => {
    await renderEntries({ entries: [], documents: buildCompetitor({ id: 'sub' }) });
    await openAddMenu(/^New driver or substitute/);
    await pressControl(/^Dale Hartman/);

    await pressControl('Choose tractor');
    await pressControl(/^Snow Plow/);
    await pressControl('Add entry');

    expect(getWalkUp().entry).toMatchObject({
      competitorId: 'sub',
      vehicleId: 'plow',
      vehicleOwnerId: 'ike',
    });
  });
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

    expect(screen.getByText('Scratch')).toBeOnTheScreen();
    expect(screen.queryByText('Remove entry')).toBeNull();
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
