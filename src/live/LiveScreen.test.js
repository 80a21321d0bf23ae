import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { FAVORITES_PREFERENCE } from '@src/data/preferences';

import {
  FIXED_NOW,
  addDerivedDocuments,
  buildClass,
  buildClassEntries,
  buildEventClass,
  buildHook,
  buildScoredClass,
} from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';

const ENTRIES = [
  { driver: 'Wade Brandt', vehicle: 'Night Shift', pulls: [287.1] },
  { driver: 'Dale Kuehl', vehicle: 'Green Streak', pulls: [318.62] },
  { driver: 'Marcy Voss', vehicle: 'Red Menace' },
  { driver: 'Ike de Boer', vehicle: 'Dutch Courage' },
  { driver: 'Luis Muñoz', vehicle: 'Second Mortgage' },
];
const MARCY_HOOK = buildHook({ entryId: 'event-pro-stock-3', distanceMilliFt: 312450 });

const buildDocuments = (fields) => buildScoredClass({ entries: ENTRIES, ...fields });

const TWO_CLASSES = {
  ...buildDocuments(),
  ...buildClass({ id: 'mod', name: 'Mod 4x4' }),
  ...buildEventClass({ classId: 'mod', sort: 1 }),
  ...buildClassEntries({ classId: 'mod', entries: [{ driver: 'Ray Lindqvist' }] }),
};
const MOD_STARTED = {
  ...buildEventClass({ status: 'final' }),
  ...buildEventClass({ classId: 'mod', sort: 1, status: 'pulling' }),
};

function renderLive(documents = buildDocuments(), { path = '/', ...options } = {}) {
  return renderApp(path, { documents, now: FIXED_NOW, ...options });
}

const getHeroLabel = () => screen.getByRole('summary').props['aria-label'];
const getRowLabels = () => screen.getAllByRole('button').map((row) => row.props.accessibilityLabel);
const getRowTitles = () => getRowLabels().map((label) => label.split(',')[0]);
const getSelectedTab = (name) => screen.getByRole('tab', { name, selected: true });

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

describe('class status', () => {
  test('a pulling class is provisional', async () => {
    await renderLive();

    expect(screen.getByText('Provisional results')).toBeOnTheScreen();
  });

  test('a final class shows its winner', async () => {
    await renderLive(buildDocuments({ status: 'final', event: { status: 'live' } }));

    expect(getHeroLabel()).toBe('Pro Stock winner, Dale Kuehl, Green Streak, 318.62 ft');
  });

  test('a cancelled class is rained out', async () => {
    await renderLive(buildDocuments({ status: 'cancelled', event: { status: 'live' } }));

    expect(getHeroLabel()).toBe('Pro Stock, Rained out, No points are awarded.');
  });

  test('a class without entries says so', async () => {
    await renderLive(buildDocuments({ entries: [] }));

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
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

describe('following the action', () => {
  test('Live opens on the class that is pulling', async () => {
    await renderLive(TWO_CLASSES);

    expect(getSelectedTab('Pro Stock, Pulling · 2 of 5')).toBeOnTheScreen();
  });

  test('Live moves on when the next class starts', async () => {
    const app = await renderLive(TWO_CLASSES);

    await app.writeDocuments(MOD_STARTED);

    expect(getRowTitles()).toEqual(['Ray Lindqvist']);
  });

  test('a picked class stays when the next class starts', async () => {
    const app = await renderLive(TWO_CLASSES);
    await pressControl(/^Pro Stock/, 'tab');

    await app.writeDocuments(MOD_STARTED);

    expect(getSelectedTab('Pro Stock, Final')).toBeOnTheScreen();
  });

  test('"Follow live" follows the action again', async () => {
    const app = await renderLive(TWO_CLASSES);
    await pressControl(/^Mod 4x4/, 'tab');
    await pressControl('Follow live: Pro Stock');
    expect(getSelectedTab(/^Pro Stock/)).toBeOnTheScreen();

    await app.writeDocuments(MOD_STARTED);

    expect(getSelectedTab(/^Mod 4x4/)).toBeOnTheScreen();
  });

  test('a class switch flashes no row', async () => {
    await renderLive(TWO_CLASSES, { path: '/?classId=mod' });

    await pressControl(/^Pro Stock/, 'tab');

    expect(screen.queryByTestId('row-flash')).toBeNull();
  });
});

describe('route parameters', () => {
  const twoEvents = {
    ...buildDocuments(),
    ...buildScoredClass({
      event: { id: 'other', name: 'Badger Bluff Shootout', startTime: '20:00' },
      entries: [{ driver: 'Nora Pike' }],
    }),
  };

  test('classId and view select the class and its list', async () => {
    await renderLive(TWO_CLASSES, { path: '/?classId=mod&view=points' });

    expect(getRowLabels()).toContain('Ray Lindqvist, Vehicle 1, 0 points, Yet to pull');
  });

  test('unknown values give the default class and view', async () => {
    await renderLive(TWO_CLASSES, { path: '/?eventId=x&classId=y&view=z' });

    expect(getRowLabels()[0]).toBe('Wade Brandt, Night Shift, 2nd place, 287.10 ft, hook 1');
  });

  test('a class picked at an event that has ended does not apply to the next', async () => {
    await renderLive(TWO_CLASSES, { path: '/?eventId=ended&classId=mod' });

    expect(getSelectedTab(/^Pro Stock/)).toBeOnTheScreen();
  });

  test('eventId selects one of two live events', async () => {
    await renderLive(twoEvents, { path: '/?eventId=other' });

    expect(screen.getByRole('heading', { name: 'Badger Bluff Shootout' })).toBeOnTheScreen();
  });

  test('the second live event is reachable from the header', async () => {
    await renderLive(twoEvents);
    await pressControl('2 events are live, choose one');

    await pressControl(/^Badger Bluff Shootout/, 'radio');

    expect(getHeroLabel()).toMatch('Nora Pike');
  });
});

describe('projected points', () => {
  function renderPoints({ season, status, entries = ENTRIES } = {}) {
    const earlierEvent = buildScoredClass({
      status: 'final',
      event: { id: 'opener', date: '2026-06-06' },
      entries: [
        { driver: 'Marcy Voss', vehicle: 'Red Menace', pulls: [310] },
        { driver: 'Dale Kuehl', vehicle: 'Green Streak', pulls: [300] },
      ],
    });
    const liveEvent = buildDocuments({ season, status, entries, event: { status: 'live' } });
    const documents = addDerivedDocuments({ ...earlierEvent, ...liveEvent });
    return renderLive(documents, { path: '/?view=points' });
  }

  test('today’s points are added to the standings, with the movement', async () => {
    await renderPoints();

    expect(getRowLabels().slice(0, 2)).toEqual([
      'Dale Kuehl, Green Streak, 1st place, up 1, 41 points, +22 today',
      'Marcy Voss, Red Menace, 2nd place, down 1, 22 points, Yet to pull',
    ]);
  });

  test('a final class is counted once', async () => {
    await renderPoints({ status: 'final' });

    expect(getRowLabels()[0]).toMatch('41 points');
  });

  test('by vehicle, a row leads with the vehicle and names its drivers', async () => {
    await renderPoints({
      season: { pointsBasis: 'vehicle' },
      entries: [{ driver: 'Ann Kuehl', vehicle: 'Green Streak', pulls: [300] }],
    });

    expect(getRowLabels()[0]).toMatch(/^Green Streak, Ann Kuehl, Dale Kuehl, 1st place/);
  });

  test('with best N, a row shows how many of today’s points it gains', async () => {
    await renderPoints({ season: { countedEventLimit: 1 } });

    expect(screen.getByText('+3 of 22 today')).toBeOnTheScreen();
  });

  test('a rained-out class adds the rain-out points', async () => {
    await renderPoints({ season: { rainOutPoints: 5 }, status: 'cancelled' });

    expect(getRowLabels()[0]).toBe('Marcy Voss, Red Menace, 1st place, 27 points, +5 today');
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
