import { screen } from 'expo-router/testing-library';

import { buildClass, buildCompetitor, buildSeason } from '../../../tests/support/documents';
import { getButton, pressControl } from '../../../tests/support/screens/controls';
import {
  TWO_EVENTS,
  WIN,
  expectLabels,
  renderProfile,
  renderSeason,
} from '../../../tests/support/screens/profile';
import { advanceTime } from '../../../tests/support/screens/renderApp';
import { buildScoredSeason, voss } from '../../../tests/support/seasonDocuments';

const LAST_SEASON = buildScoredSeason({
  season: { id: '2025', year: 2025, isCurrent: false },
  pullClass: { id: '2025-pro-stock' },
  events: [{ ...WIN, event: { id: '2025-finals', name: 'Finals' } }],
});

describe('the summary', () => {
  test('it shows the name, hometown and vehicle', async () => {
    await renderProfile(TWO_EVENTS);

    expect(screen.getByRole('heading', { name: 'Marcy Voss' })).toBeOnTheScreen();
    expect(screen.getByText('Tipton, IA')).toBeOnTheScreen();
    expect(screen.getByText('Red Menace')).toBeOnTheScreen();
  });

  test('a class shows rank, points, wins and events', async () => {
    await renderSeason([WIN, WIN]);

    expectLabels('Rank: 1st', 'Points: 44', 'Wins: 2', 'Events: 2');
  });

  test('each class has its own points', async () => {
    const pullClass = { id: 'super-farm', name: 'Super Farm' };
    await renderProfile({ ...TWO_EVENTS, ...buildScoredSeason({ pullClass, events: [WIN] }) });

    expectLabels('Points: 41', 'Points: 22');
  });

  test('a class shows the best pull', async () => {
    await renderSeason([WIN]);

    expect(screen.getByText('Best pull 312.45 ft')).toBeOnTheScreen();
  });

  test('the chart reads as its running totals', async () => {
    await renderProfile(TWO_EVENTS);

    expectLabels('Season total after each event from Jun 1 to Jun 2: 22, 41');
  });

  test('a class opens its standings', async () => {
    const app = await renderProfile(TWO_EVENTS);

    await pressControl(/^Pro Stock standings/);

    expect(app.getPathname()).toBe('/standings');
  });

  test('it leads to "How points work"', async () => {
    const app = await renderProfile(TWO_EVENTS);

    await pressControl(/^How points work/);

    expect(app.getPathname()).toBe('/points/season');
  });

  test('the star follows the driver', async () => {
    await renderProfile(TWO_EVENTS);

    await pressControl('Follow Marcy Voss');

    expect(screen.getByRole('button', { name: 'Unfollow Marcy Voss' })).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('a result that only the standings hold is listed, so the rows add up', async () => {
    await renderProfile({ ...TWO_EVENTS, 'results/event-2-pro-stock-1': null });

    expect(getButton('Event 2, Jun 2, Pro Stock, 2nd place, 19 points')).toBeOnTheScreen();
  });

  test('an entry is found in a season of more than 30 classes', async () => {
    const classes = Array.from({ length: 37 }, (_, index) => buildClass({ id: `class-${index}` }));
    const documents = buildScoredSeason({
      pullClass: { sort: 1 },
      events: [{ status: 'pending', entries: [voss()] }],
    });
    await renderProfile(Object.assign(documents, ...classes));

    expect(getButton(/Entered$/)).toBeOnTheScreen();
  });

  test('the season picker shows the history of another season', async () => {
    await renderProfile({ ...TWO_EVENTS, ...LAST_SEASON });

    await pressControl('Season 2026');
    await pressControl(/^2025/, 'radio');

    expect(getButton(/^Finals/)).toBeOnTheScreen();
    expect(screen.queryByText('Event 2')).toBeNull();
  });
});

describe('states', () => {
  test('an inactive competitor keeps their history', async () => {
    await renderProfile({ ...TWO_EVENTS, ...buildCompetitor({ id: 'marcy-voss', active: false }) });

    expect(getButton(/^Event 1/)).toBeOnTheScreen();
  });

  test('a season without results offers the previous one', async () => {
    await renderProfile({ ...buildSeason(), ...LAST_SEASON });

    await pressControl('See 2025');

    expect(getButton(/^Finals/)).toBeOnTheScreen();
  });

  test('a competitor has no results before any season exists', async () => {
    await renderProfile(buildCompetitor({ id: 'marcy-voss' }));

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  test('an unknown id is not found', async () => {
    await renderProfile(TWO_EVENTS, { competitorId: 'unknown' });

    expect(screen.getByText('Competitor not found')).toBeOnTheScreen();
  });

  test('a skeleton shows until the server answers', async () => {
    await renderProfile(TWO_EVENTS, { serverState: 'silent' });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('the name stays while another season loads', async () => {
    const app = await renderProfile({ ...buildSeason(), ...LAST_SEASON });
    app.database.setServerState('silent');

    await pressControl('See 2025');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Marcy Voss' })).toBeOnTheScreen();
  });

  test('"Try again" loads the history after an error', async () => {
    const app = await renderProfile(TWO_EVENTS, { serverState: 'failing' });
    app.database.setServerState('answering');

    await pressControl('Try again');

    expect(getButton(/^Event 1/)).toBeOnTheScreen();
  });

  test('an offline start shows the saved history', async () => {
    const app = await renderProfile(TWO_EVENTS);
    await advanceTime(1000);
    app.unmount();

    await renderProfile({}, { isOnline: false });

    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
    expect(getButton(/^Event 1/)).toBeOnTheScreen();
  });
});
