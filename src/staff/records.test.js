import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { deleteRecord, setCurrentSeason } from '@src/data/callables';
import { saveClass, saveCompetitor, saveSeason, saveVehicle } from '@src/data/writes/records';

import {
  buildClass,
  buildEvent,
  buildScoredClass,
  buildSeason,
} from '../../tests/support/documents';
import { fillInputs, pressControl } from '../../tests/support/screens/controls';
import {
  ROSTER,
  createRefusal,
  getLastDraft,
  renderStaffRoute,
} from '../../tests/support/screens/staffForms';

jest.mock('@src/data/callables');
jest.mock('@src/data/writes/records');

beforeEach(() => {
  const mocks = [
    deleteRecord,
    setCurrentSeason,
    saveClass,
    saveCompetitor,
    saveSeason,
    saveVehicle,
  ];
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

describe('class form', () => {
  test('a new class is listed after the others', async () => {
    await renderStaffRoute('/staff/classes/new', { ...buildSeason(), ...buildClass({ sort: 4 }) });
    await fillInputs({ Name: 'Mod 4x4' });

    await pressControl('Save class');

    expect(getLastDraft(saveClass).fields.sort).toBe(5);
  });

  test('a name that the season already has gets a warning', async () => {
    await renderStaffRoute('/staff/classes/new', { ...buildSeason(), ...buildClass() });

    await fillInputs({ Name: 'pro stock ' });

    expect(screen.getByText(/^This season already has Pro Stock/)).toBeOnTheScreen();
  });

  test('the vehicle type is read-only while the class has entries', async () => {
    await renderStaffRoute('/staff/classes/pro-stock', buildScoredClass({ entries: [[]] }));

    expect(screen.getByText('The type can’t change while it has entries.')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Truck' })).toBeNull();
  });

  test('the native picker chooses the season', async () => {
    const nextSeason = buildSeason({ id: 'next', year: 2027, isCurrent: false });
    await renderStaffRoute('/staff/classes/new', { ...buildSeason(), ...nextSeason });
    await fillInputs({ Name: 'Mod 4x4' });
    if (Platform.OS === 'ios') await pressControl('Season, 2026 Season');
    fireEvent(screen.getByLabelText('Season'), 'valueChange', 'next');

    await pressControl('Save class');

    expect(getLastDraft(saveClass).fields.seasonId).toBe('next');
  });
});

describe('competitor form', () => {
  test('a likely duplicate gets a warning', async () => {
    await renderStaffRoute('/staff/competitors/new', ROSTER);

    await fillInputs({ 'First name': 'dale', 'Last name': 'Hartmann' });

    expect(screen.getByText(/^Dale Hartman of Tipton, IA is already on/)).toBeOnTheScreen();
  });

  test('a likely duplicate can still be saved', async () => {
    await renderStaffRoute('/staff/competitors/new', ROSTER);
    await fillInputs({ 'First name': 'Dale', 'Last name': 'Hartman' });

    await pressControl('Save competitor');

    expect(saveCompetitor).toHaveBeenCalledTimes(1);
  });

  test('a refused deletion offers deactivation', async () => {
    await renderStaffRoute('/staff/competitors/competitor', ROSTER);
    deleteRecord.mockRejectedValue(createRefusal('competitorHasResults'));
    await pressControl('Delete competitor');
    await pressControl('Delete');

    await pressControl('Deactivate');

    expect(getLastDraft(saveCompetitor).fields).toEqual({ active: false });
  });
});

describe('vehicle form', () => {
  test('the vehicle type is read-only while the vehicle is entered', async () => {
    const documents = buildScoredClass({ entries: [{ vehicle: 'Red Menace' }] });

    await renderStaffRoute('/staff/vehicles/red-menace', documents);

    expect(screen.getByText('The type can’t change while it has entries.')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Truck' })).toBeNull();
  });

  test('the owner is found by search', async () => {
    await renderStaffRoute('/staff/vehicles/new', ROSTER);
    await fillInputs({ 'Search competitors': 'rosa', Name: 'La Bestia' });
    await pressControl('Rosa Muñoz');

    await pressControl('Save vehicle');

    expect(getLastDraft(saveVehicle).fields.competitorId).toBe('munoz');
  });

  test('"Add vehicle" on a competitor fills in the owner', async () => {
    await renderStaffRoute('/staff/competitors/munoz', ROSTER);
    await pressControl('Add vehicle');
    await fillInputs({ Name: 'La Bestia' });

    await pressControl('Save vehicle');

    expect(getLastDraft(saveVehicle).fields.competitorId).toBe('munoz');
  });
});
