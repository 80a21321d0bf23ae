import { screen } from 'expo-router/testing-library';

import { FIXED_NOW, buildClass, buildSeason } from '../../tests/support/documents';
import { getButton, pressControl } from '../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';
import { brandt, buildScoredSeason, kuehl, voss } from '../../tests/support/seasonDocuments';

const OPENER = { entries: [voss(310), kuehl(300), brandt(290)] };
const UPCOMING = { status: 'pending', entries: [] };
const PULLING = { status: 'pulling', entries: [voss(300), kuehl()] };

const PRO_STOCK = buildScoredSeason({ events: [OPENER, UPCOMING] });
const TWO_CLASSES = {
  ...PRO_STOCK,
  ...buildScoredSeason({
    pullClass: { id: 'super-farm', name: 'Super Farm', sort: 1 },
    events: [{ entries: [{ driver: 'June Okafor', pulls: [280] }] }],
  }),
};
const LAST_SEASON = buildScoredSeason({
  season: { id: '2025', year: 2025, isCurrent: false },
  pullClass: { id: '2025-super-farm', name: 'Super Farm', sort: 1 },
  events: [{ event: { id: '2025-finals' }, entries: [kuehl(300), voss(290)] }],
});

function renderStandings(documents, options) {
  return renderApp('/standings', { documents, now: FIXED_NOW, ...options });
}

function renderSeason(events, season) {
  return renderStandings(buildScoredSeason({ events, season }));
}

describe('the table', () => {
  test('a row reads rank, driver, points, gap, events and wins', async () => {
    await renderStandings(PRO_STOCK);

    expect(
      getButton('2nd, Dale Kuehl, Green Streak, 19 points, 3 behind, 1 event, 0 wins'),
    ).toBeOnTheScreen();
  });

  test('a row reads its movement since the previous event', async () => {
    await renderSeason([OPENER, { entries: [brandt(300)] }]);

    expect(getButton(/^1st, Wade Brandt.*up 2$/)).toBeOnTheScreen();
  });

  test('rows that no tie-break separates share a rank', async () => {
    await renderSeason([{ entries: [voss(300), kuehl(300)] }]);

    expect(screen.getAllByText('T1')).toHaveLength(2);
  });

  test('a row names the tie-break that puts it ahead', async () => {
    await renderSeason([OPENER, { entries: [voss(290), kuehl(300)] }]);

    expect(screen.getByText('Tie-break: a longer pull')).toBeOnTheScreen();
  });

  test('a row opens the profile', async () => {
    const app = await renderStandings(PRO_STOCK);

    await pressControl(/Dale Kuehl/);

    expect(app.getPathname()).toBe('/competitors/dale-kuehl');
  });

  test('the footer leads to "How points work"', async () => {
    const app = await renderStandings(PRO_STOCK);

    await pressControl(/^How points work/);

    expect(app.getPathname()).toBe('/points/season');
  });

  test('a driver followed on the profile is marked', async () => {
    await renderStandings(PRO_STOCK);

    await pressControl(/Dale Kuehl/);
    await pressControl('Follow Dale Kuehl');
    await pressControl('Back');

    expect(getButton(/Dale Kuehl.*following$/)).toBeOnTheScreen();
  });

  test('a new standings document updates the open table', async () => {
    const app = await renderStandings(PRO_STOCK);

    await app.writeDocuments(buildScoredSeason({ events: [OPENER, { entries: [kuehl(300)] }] }));

    expect(getButton(/^1st, Dale Kuehl.*41 points/)).toBeOnTheScreen();
  });
});

describe('a season by vehicle', () => {
  const guest = { ...voss(300), driver: 'Tess Amundsen', vehicleOwnerId: 'marcy-voss' };
  const events = [OPENER, { entries: [guest] }];

  test('a row leads with the vehicle and names its drivers', async () => {
    await renderSeason(events, { pointsBasis: 'vehicle' });

    expect(getButton(/^1st, Red Menace, Tess Amundsen, Marcy Voss, 44 points/)).toBeOnTheScreen();
  });

  test('a row opens the profile of the owner', async () => {
    const app = await renderSeason(events, { pointsBasis: 'vehicle' });

    await pressControl(/Red Menace/);

    expect(app.getPathname()).toBe('/competitors/marcy-voss');
  });
});

describe('the leader card', () => {
  test('it shows the leader while events remain', async () => {
    await renderStandings(PRO_STOCK);

    expect(screen.getByText('Points leader · 1 of 2 events')).toBeOnTheScreen();
  });

  test('it names no champion while more events can still be scheduled', async () => {
    await renderSeason([OPENER]);

    expect(screen.getByText('Points leader · after 1 event')).toBeOnTheScreen();
  });

  test('it shows the champion once the next season is current', async () => {
    const documents = {
      ...buildScoredSeason({ events: [OPENER], season: { isCurrent: false } }),
      ...buildSeason({ id: 'next', year: 2027 }),
    };

    await renderApp('/standings?seasonId=season', { documents, now: FIXED_NOW });

    expect(screen.getByText('2026 champion')).toBeOnTheScreen();
  });
});

describe('the link to projected points', () => {
  test('it opens the Points view of Live while the class is pulling', async () => {
    const app = await renderSeason([OPENER, PULLING]);

    await pressControl('Pulling now, see projected points');

    expect(app.getSearchParams()).toEqual({
      eventId: 'event-2',
      classId: 'pro-stock',
      view: 'points',
    });
  });

  test('it is absent while the class waits at a live event', async () => {
    await renderSeason([OPENER, { ...UPCOMING, event: { status: 'live' } }]);

    expect(screen.queryByText('See projected points')).toBeNull();
  });

  test('it is offered before the class has any points', async () => {
    await renderSeason([PULLING]);

    expect(screen.getByRole('button', { name: 'See projected points' })).toBeOnTheScreen();
  });
});

describe('choosing a class and season', () => {
  test('a chip shows the standings of its class', async () => {
    await renderStandings(TWO_CLASSES);

    await pressControl('Super Farm', 'tab');

    expect(getButton(/June Okafor/)).toBeOnTheScreen();
  });

  test('the class sheet shows the standings of the chosen class', async () => {
    const classes = [2, 3, 4, 5, 6].map((sort) => buildClass({ id: `class-${sort}`, sort }));
    await renderStandings(Object.assign({}, TWO_CLASSES, ...classes));

    await pressControl('Choose a class');
    await pressControl('Super Farm', 'radio');

    expect(getButton(/June Okafor/)).toBeOnTheScreen();
  });

  test("a profile's class card selects its class", async () => {
    await renderApp('/competitors/june-okafor', { documents: TWO_CLASSES, now: FIXED_NOW });

    await pressControl(/^Super Farm standings/);

    expect(screen.getByRole('tab', { name: 'Super Farm' })).toBeSelected();
  });

  test('the chosen class is remembered after a restart', async () => {
    const app = await renderStandings(TWO_CLASSES);
    await pressControl('Super Farm', 'tab');
    app.unmount();

    await renderStandings(TWO_CLASSES);

    expect(screen.getByRole('tab', { name: 'Super Farm' })).toBeSelected();
  });

  test('the season picker shows the standings of another season', async () => {
    await renderStandings({ ...PRO_STOCK, ...LAST_SEASON });

    await pressControl('Season 2026');
    await pressControl(/^2025/, 'radio');

    expect(getButton(/^1st, Dale Kuehl/)).toBeOnTheScreen();
  });

  test('another season opens on the class of the same name', async () => {
    const firstClass = buildClass({ id: '2025-pro-stock', seasonId: '2025' });
    await renderStandings({ ...TWO_CLASSES, ...LAST_SEASON, ...firstClass });
    await pressControl('Super Farm', 'tab');

    await pressControl('Season 2026');
    await pressControl(/^2025/, 'radio');

    expect(screen.getByRole('tab', { name: 'Super Farm' })).toBeSelected();
  });
});

describe('states', () => {
  test.each([
    ['a class without results', { ...buildSeason(), ...buildClass() }],
    ['a season without classes', buildSeason()],
  ])('%s has no points yet', async (_, documents) => {
    await renderStandings(documents);

    expect(screen.getByText('No points yet this season')).toBeOnTheScreen();
  });

  test('a skeleton shows until the server answers', async () => {
    await renderStandings(PRO_STOCK, { serverState: 'silent' });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('"Try again" loads the table after an error', async () => {
    const app = await renderStandings(PRO_STOCK, { serverState: 'failing' });
    app.database.setServerState('answering');

    await pressControl('Try again');

    expect(getButton(/Marcy Voss/)).toBeOnTheScreen();
  });

  test('an offline start shows the saved table', async () => {
    const app = await renderStandings(PRO_STOCK);
    await advanceTime(1000);
    app.unmount();

    await renderStandings({}, { isOnline: false });

    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
    expect(getButton(/Marcy Voss/)).toBeOnTheScreen();
  });
});
