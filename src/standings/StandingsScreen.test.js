import { screen } from 'expo-router/testing-library';

import { FIXED_NOW, buildClass, buildSeason } from '../../tests/support/documents';
import { getButton, pressControl } from '../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';
import {
  OPENER,
  PRO_STOCK,
  UPCOMING,
  renderSeason,
  renderStandings,
} from '../../tests/support/screens/standings';
import { buildScoredSeason, kuehl, voss } from '../../tests/support/seasonDocuments';

const PULLING = { status: 'pulling', entries: [voss(300), kuehl()] };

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
