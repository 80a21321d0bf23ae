import { screen } from 'expo-router/testing-library';

import {
  addDerivedDocuments,
  buildClass,
  buildClassEntries,
  buildEventClass,
  buildScoredClass,
} from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import {
  ENTRIES,
  buildDocuments,
  getHeroLabel,
  getRowLabels,
  getRowTitles,
  renderLive,
} from '../../tests/support/screens/live';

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

const getSelectedTab = (name) => screen.getByRole('tab', { name, selected: true });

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
