import { fireEvent, screen } from 'expo-router/testing-library';

import { createEntries } from '@src/data/writes/createEntries';
import { writeEntryChanges, writeWalkUpEntry } from '@src/data/writes/scoringEntries';

import { buildClassEntries, buildCompetitor, buildEvent } from '../../../tests/support/documents';
import { pressControl } from '../../../tests/support/screens/controls';
import { renderEntries } from '../../../tests/support/screens/entries';
import { advanceTime } from '../../../tests/support/screens/renderApp';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/createEntries');
jest.mock('@src/data/writes/scoringEntries');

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
