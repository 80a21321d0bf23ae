import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { deleteRecord } from '@src/data/callables';
import { saveClass, saveCompetitor, saveVehicle } from '@src/data/writes/records';

import { buildClass, buildScoredClass, buildSeason } from '../../tests/support/documents';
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
  const mocks = [deleteRecord, saveClass, saveCompetitor, saveVehicle];
  for (const mock of mocks) mock.mockReset().mockResolvedValue();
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
