import { screen } from 'expo-router/testing-library';

import { setCurrentSeason } from '@src/data/callables';
import { saveSeason } from '@src/data/writes/records';

import { buildClass, buildEvent, buildSeason } from '../../../tests/support/documents';
import { fillInputs, pressControl } from '../../../tests/support/screens/controls';
import { getLastDraft, renderStaffRoute } from '../../../tests/support/screens/staffForms';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/records');

beforeEach(() => {
  const mocks = [setCurrentSeason, saveSeason];
  for (const mock of mocks) mock.mockReset().mockResolvedValue();
});

describe('season form', () => {
  const getSavedFields = () => getLastDraft(saveSeason).fields;

  test('a season that leaves the options alone gets the defaults', async () => {
    await renderStaffRoute('/staff/seasons/new', {});
    await fillInputs({ Name: 'Points Series' });

    await pressControl('Save season');

    expect(getSavedFields()).toEqual({
      year: 2026,
      name: 'Points Series',
      pointsTable: [20, 17, 15, 13, 11, 10, 9, 8, 7, 6],
      showUpPoints: 2,
      pointsBasis: 'driver',
      countedEventLimit: null,
      distanceDecimalCount: 2,
      rainOutPoints: 0,
      copiedClasses: [],
    });
  });

  test('the four options are saved', async () => {
    await renderStaffRoute('/staff/seasons/season', buildSeason());
    await pressControl('Vehicle', 'tab');
    await pressControl('Thousandths', 'tab');
    await fillInputs({ 'Best events counted': '6', 'Rain-out points': '5' });

    await pressControl('Save season');

    expect(getSavedFields()).toEqual({
      pointsBasis: 'vehicle',
      countedEventLimit: 6,
      distanceDecimalCount: 3,
      rainOutPoints: 5,
    });
  });

  test('a position can be added to the points table', async () => {
    await renderStaffRoute('/staff/seasons/season', buildSeason({ pointsTable: [10, 8] }));
    await pressControl('Add place');
    await fillInputs({ 'Points for 3rd place': '6' });

    await pressControl('Save season');

    expect(getSavedFields()).toEqual({ pointsTable: [10, 8, 6] });
  });

  test('an error in the points table names its position', async () => {
    await renderStaffRoute('/staff/seasons/season', buildSeason());
    await fillInputs({ 'Points for 2nd place': '17.5' });

    await pressControl('Save season');

    expect(screen.getByText('2nd place: Enter a whole number')).toBeOnTheScreen();
  });

  test('correcting a position clears its error', async () => {
    await renderStaffRoute('/staff/seasons/season', buildSeason());
    await fillInputs({ 'Points for 2nd place': '17.5' });
    await pressControl('Save season');

    await fillInputs({ 'Points for 2nd place': '18' });

    expect(screen.queryByText(/^2nd place:/)).toBeNull();
  });

  test('locked points are read-only', async () => {
    await renderStaffRoute('/staff/seasons/season', buildSeason({ pointsLocked: true }));

    expect(screen.getByLabelText('Points for 1st place')).toHaveProp('readOnly', true);
  });

  test('the year is read-only while the season has events', async () => {
    await renderStaffRoute('/staff/seasons/season', { ...buildSeason(), ...buildEvent() });

    expect(screen.getByLabelText('Year')).toHaveProp('readOnly', true);
  });

  test('"Copy from last season" brings the classes and settings', async () => {
    const lastSeason = buildSeason({ pointsTable: [10, 8], pointsBasis: 'vehicle' });
    await renderStaffRoute('/staff/seasons/new', { ...lastSeason, ...buildClass() });
    await fillInputs({ Name: 'Next year' });
    await pressControl(/^Copy from last season/);

    await pressControl('Save season');

    expect(getSavedFields()).toMatchObject({
      year: 2027,
      pointsTable: [10, 8],
      pointsBasis: 'vehicle',
      copiedClasses: [{ name: 'Pro Stock' }],
    });
  });

  test('"Undo" takes the copy back', async () => {
    await renderStaffRoute('/staff/seasons/new', {
      ...buildSeason({ showUpPoints: 5 }),
      ...buildClass(),
    });
    await fillInputs({ Name: 'Next year' });
    await pressControl(/^Copy from last season/);
    await pressControl('Undo');

    await pressControl('Save season');

    expect(getSavedFields()).toMatchObject({ showUpPoints: 2, copiedClasses: [] });
  });

  test('another season can be made current', async () => {
    await renderStaffRoute('/staff/seasons/season', buildSeason({ isCurrent: false }));

    await pressControl(/^Make this the current season/);
    await pressControl('Make current');

    expect(setCurrentSeason).toHaveBeenCalledWith({}, { seasonId: 'season' });
  });
});
