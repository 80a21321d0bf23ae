import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { Dimensions, Share } from 'react-native';

import { buildScoredClass, buildSeason } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { renderApp } from '../../tests/support/screens/renderApp';
import { FAVORITES_PREFERENCE } from '../data/preferences';

const ROSA = { driver: 'Rosa Muñoz', vehicle: 'La Bestia', pulls: [312.45] };
const DALE = { driver: 'Dale Kuehl', vehicle: 'Green Streak', pulls: [300] };

const buildFinalClass = (entries, fields) =>
  buildScoredClass({ status: 'final', entries, ...fields });

function buildTwoClasses(secondStatus = 'final') {
  return {
    ...buildFinalClass([ROSA]),
    ...buildScoredClass({
      status: secondStatus,
      entries: [DALE],
      pullClass: { id: 'super-farm', name: 'Super Farm' },
    }),
  };
}

function renderResults(documents, search = '') {
  return renderApp(`/events/event/results${search}`, { documents });
}

function listRowLabels() {
  const rows = screen.queryAllByRole('button', { name: /\d+ points?/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

afterEach(() => jest.restoreAllMocks());

describe('rows', () => {
  test('each position has its distance, pull-off rounds and points', async () => {
    await renderResults(buildFinalClass([299.5, ['FP', 'FP', 301], ['FP', 'FP', 305]]));

    expect(listRowLabels()).toEqual([
      'Driver 3, Vehicle 3, 1st place, Full pull, Pull-off FP, 305.00, 22 points',
      'Driver 2, Vehicle 2, 2nd place, Full pull, Pull-off FP, 301.00, 19 points',
      'Driver 1, Vehicle 1, 3rd place, 299.50 ft, 17 points',
    ]);
  });

  test('the winner card names the winner and the margin', async () => {
    await renderResults(buildFinalClass([DALE, ROSA]));

    expect(
      screen.getByLabelText('Pro Stock winner, Rosa Muñoz, La Bestia · won by 12.45 ft'),
    ).toBeOnTheScreen();
  });

  test('a shared win names both drivers', async () => {
    await renderResults(buildFinalClass([ROSA, { ...DALE, pulls: [312.45] }]));

    expect(screen.getByText('Rosa Muñoz & Dale Kuehl')).toBeOnTheScreen();
    expect(screen.getAllByText('T1')).toHaveLength(2);
  });

  test('a DQ shows the vehicle and the reason', async () => {
    await renderResults(buildFinalClass([ROSA, { ...DALE, pulls: ['DQ'] }]));

    expect(screen.getByText('Green Streak · Out of bounds')).toBeOnTheScreen();
  });

  test('an exhibition entry shows its distance, and takes no position or points', async () => {
    await renderResults(buildFinalClass([{ ...ROSA, exhibition: true }, DALE]));

    expect(listRowLabels()).toEqual([
      'Dale Kuehl, Green Streak, 1st place, 300.00 ft, 22 points',
      'Rosa Muñoz, La Bestia, 312.45 ft, Exhibition, 0 points',
    ]);
  });

  test('a season with three decimals shows three', async () => {
    await renderResults(buildFinalClass([304.2], { season: { distanceDecimalCount: 3 } }));

    expect(screen.getByText('304.200')).toBeOnTheScreen();
  });

  test('at 200% text a row still shows its pull-off and points', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, fontScale: 2 });

    await renderResults(buildFinalClass([['FP', 295], 'FP']));

    expect(screen.getByText('Pull-off 295.00 · 22 pts')).toBeOnTheScreen();
  });

  test('a followed driver has a star', async () => {
    await AsyncStorage.setItem(FAVORITES_PREFERENCE.storageKey, '["dale-kuehl"]');

    await renderResults(buildFinalClass([ROSA, DALE]));

    expect(screen.getByRole('button', { name: /following$/ })).toHaveAccessibleName(/^Dale Kuehl/);
  });

  test('a driver opens their profile in the event’s season', async () => {
    const app = await renderResults({
      ...buildSeason(),
      ...buildFinalClass([ROSA], { season: { id: '2025', year: 2025, isCurrent: false } }),
    });

    await pressControl(/^Rosa Muñoz/);

    expect(app.getPathnameWithParams()).toBe('/competitors/rosa-munoz?seasonId=2025');
  });

  test('a correction appears without a refresh', async () => {
    const app = await renderResults(buildFinalClass([ROSA, DALE]));

    await app.writeDocuments(buildFinalClass([ROSA, { ...DALE, pulls: [320] }]));

    expect(screen.getByLabelText(/^Pro Stock winner, Dale Kuehl/)).toBeOnTheScreen();
  });
});

describe('class filter', () => {
  test('opens on all classes', async () => {
    await renderResults(buildTwoClasses());

    expect(listRowLabels()).toHaveLength(2);
  });

  test('a chip shows only its class', async () => {
    await renderResults(buildTwoClasses());

    await pressControl('Super Farm', 'tab');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Dale Kuehl/)]);
  });

  test('"All" clears the class that the link named', async () => {
    await renderResults(buildTwoClasses(), '?classId=super-farm');

    await pressControl('All', 'tab');

    expect(listRowLabels()).toHaveLength(2);
  });

  test('a link to an unknown class shows all classes', async () => {
    await renderResults(buildTwoClasses(), '?classId=deleted');

    expect(screen.getByRole('tab', { name: 'All' })).toBeSelected();
  });
});

describe('unfinished and rained-out classes', () => {
  test('a live event shows only its final classes, and counts the rest', async () => {
    await renderResults(buildTwoClasses('pulling'));

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Rosa Muñoz/)]);
    expect(screen.getByText('1 class still to finish')).toBeOnTheScreen();
  });

  test('a rained-out class without results says so', async () => {
    await renderResults(buildTwoClasses('cancelled'));

    expect(
      screen.getByLabelText('Super Farm, Rained out, No points were awarded.'),
    ).toBeOnTheScreen();
  });

  test('a rained-out class lists its rain-out points', async () => {
    await renderResults(
      buildScoredClass({ status: 'cancelled', entries: [ROSA], season: { rainOutPoints: 5 } }),
    );

    expect(listRowLabels()).toEqual(['Rosa Muñoz, La Bestia, Rained out, 5 points']);
  });

  test('an event without a finished class has no results yet', async () => {
    await renderResults(buildScoredClass({ status: 'pulling', entries: [ROSA] }));

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  test('an unknown event shows "Event not found"', async () => {
    await renderResults(buildSeason());

    expect(screen.getByText('Event not found')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function getSharedMessage(buttonName) {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await pressControl(buttonName);
    return share.mock.lastCall[0].message;
  }

  test('"All" shares the whole event', async () => {
    await renderResults(buildTwoClasses());

    expect(await getSharedMessage('Share all results')).toMatch(/Pro Stock\n.*\n\nSuper Farm\n/);
  });

  test('a selected class shares only that class', async () => {
    await renderResults(buildTwoClasses(), '?classId=super-farm');

    const message = await getSharedMessage('Share Super Farm results');

    expect(message.split('\n\n').slice(1)).toEqual([
      'Super Farm\n1. Dale Kuehl (Green Streak) – 300.00 ft, 22 pts',
    ]);
  });
});
