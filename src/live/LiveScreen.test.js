import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { FAVORITES_PREFERENCE } from '@src/data/preferences';

import { FIXED_NOW, buildHook } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import {
  buildDocuments,
  getHeroLabel,
  getRowLabels,
  getRowTitles,
  renderLive,
} from '../../tests/support/screens/live';
import { advanceTime } from '../../tests/support/screens/renderApp';

const MARCY_HOOK = buildHook({ entryId: 'event-pro-stock-3', distanceMilliFt: 312450 });

describe('a live event', () => {
  test('the header has the city and the age of the last hook', async () => {
    await renderLive();

    expect(screen.getByText('Tipton, IA · Last hook 1 min ago')).toBeOnTheScreen();
  });

  test('the hero card says who is pulling and the distance to beat', async () => {
    await renderLive();

    expect(getHeroLabel()).toMatch(
      'Now pulling · Hook 3, Marcy Voss, Red Menace, To beat: 318.62 ft by Dale Kuehl',
    );
  });

  test('the track has a marker for each hook', async () => {
    await renderLive(buildDocuments({ entries: [290, 'DQ', 'FP', []] }));

    expect(screen.getAllByTestId('track-marker')).toHaveLength(2);
  });

  test('the flag stands at the distance to beat', async () => {
    await renderLive(buildDocuments({ entries: [120, 100, []] }));

    expect(screen.getByTestId('track-flag')).toHaveStyle({ left: '80%' });
  });

  test('"Now pulling" becomes "Up next" after ten minutes without a hook', async () => {
    await renderLive(buildDocuments(), { now: FIXED_NOW + 8.5 * 60000 });

    await advanceTime(40000);

    expect(getHeroLabel()).toMatch(/^Up next · Hook 3, Marcy Voss/);
  });

  test('a new hook appears in its row without a refresh', async () => {
    const app = await renderLive();

    await app.writeDocuments(MARCY_HOOK);

    expect(getRowLabels()).toContain('Marcy Voss, Red Menace, 2nd place, 312.45 ft, hook 3');
  });

  test('the hero card reports the last hook', async () => {
    const app = await renderLive();

    await app.writeDocuments(MARCY_HOOK);

    expect(getHeroLabel()).toMatch('Last hook: Marcy Voss, 312.45 ft · 2nd');
  });

  test('a new hook flashes one row', async () => {
    const app = await renderLive();

    await app.writeDocuments(MARCY_HOOK);

    expect(screen.getAllByTestId('row-flash')).toHaveLength(1);
  });

  test('the first load flashes no row', async () => {
    await renderLive();

    expect(screen.queryByTestId('row-flash')).toBeNull();
  });

  test('the leaderboard is in position order', async () => {
    await renderLive();

    await pressControl('Leaderboard', 'tab');

    expect(getRowTitles().slice(0, 2)).toEqual(['Dale Kuehl', 'Wade Brandt']);
  });

  test('a season with three decimals shows all three', async () => {
    await renderLive(buildDocuments({ season: { distanceDecimalCount: 3 } }));

    expect(screen.getByText('287.100')).toBeOnTheScreen();
  });

  test('a row opens the profile of its driver', async () => {
    const app = await renderLive();

    await pressControl(/^Dale Kuehl/);

    expect(app.getPathname()).toBe('/competitors/dale-kuehl');
  });

  test('the notice of the event is shown', async () => {
    await renderLive(buildDocuments({ event: { notice: 'Rain delay until 9' } }));

    expect(screen.getByText('Rain delay until 9')).toBeOnTheScreen();
  });
});

describe('with 200% text', () => {
  let getDimensions;

  beforeEach(() => {
    const dimensions = { width: 320, height: 700, scale: 2, fontScale: 2 };
    getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(dimensions);
  });

  afterEach(() => getDimensions.mockRestore());

  test('the hero card spells out the distance to beat on a line of its own', async () => {
    await renderLive();

    expect(screen.getByText('To beat: 318.62 ft by Dale Kuehl')).toBeOnTheScreen();
  });

  test('a row keeps its distance', async () => {
    await renderLive();

    expect(screen.getByText('287.10')).toBeOnTheScreen();
  });
});

describe('favorites', () => {
  beforeEach(() => AsyncStorage.setItem(FAVORITES_PREFERENCE.storageKey, '["luis-munoz"]'));

  test('the row of a favorite is marked and counts the hooks until the pull', async () => {
    await renderLive();

    expect(getRowLabels()).toContain(
      'Luis Muñoz, Second Mortgage, Yet to pull, In 2 hooks, hook 5, following',
    );
  });

  test('the count above the list follows each hook', async () => {
    const app = await renderLive();

    await app.writeDocuments(MARCY_HOOK);

    expect(screen.getByText('Luis Muñoz is on deck')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  const RECONNECTING = 'Reconnecting… last update 8:30 PM CDT';

  test('a lost connection shows the last update over the kept rows', async () => {
    const app = await renderLive();

    await app.setIsOnline(false);

    expect(screen.getByText(RECONNECTING)).toBeOnTheScreen();
    expect(screen.getByText('287.10')).toBeOnTheScreen();
  });

  test('the bar goes away on reconnect', async () => {
    const app = await renderLive();
    await app.setIsOnline(false);

    await app.setIsOnline(true);

    expect(screen.queryByText(/^Reconnecting/)).toBeNull();
  });

  test('a silent connection is reported within 30 seconds', async () => {
    const app = await renderLive();
    app.database.setServerState('silent');

    await advanceTime(29900);

    expect(screen.getByText(RECONNECTING)).toBeOnTheScreen();
  });

  test('the server is not probed while another tab is in view', async () => {
    const app = await renderLive();
    const probeServer = jest.spyOn(app.database, 'probeServer');
    await pressControl('More', 'tab');

    await advanceTime(60000);

    expect(probeServer).not.toHaveBeenCalled();
  });

  test('a cold start offline shows the saved event', async () => {
    const app = await renderLive();
    await advanceTime(1000);
    app.unmount();

    await renderLive({}, { isOnline: false });

    expect(screen.getByText('287.10')).toBeOnTheScreen();
  });

  test('a cold start offline without saved data says "No connection"', async () => {
    await renderLive({}, { isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('a cold start offline does not repeat a saved "Season not set up yet"', async () => {
    const app = await renderLive({});
    await advanceTime(1000);
    app.unmount();

    await renderLive({}, { isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('"Try again" loads the event after an error', async () => {
    const app = await renderLive(buildDocuments(), { serverState: 'failing' });
    app.database.setServerState('answering');

    await pressControl('Try again');

    expect(screen.getByText('287.10')).toBeOnTheScreen();
  });
});
