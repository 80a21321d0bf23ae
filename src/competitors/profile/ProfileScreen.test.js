import { fireEvent, screen } from 'expo-router/testing-library';

import {
  FIXED_NOW,
  buildClass,
  buildCompetitor,
  buildSeason,
} from '../../../tests/support/documents';
import { advanceTime, renderApp } from '../../../tests/support/screens/renderApp';
import { buildScoredSeason, kuehl, voss } from '../../../tests/support/seasonDocuments';

const WIN = { entries: [voss(312.45), kuehl(300)] };
const PULL_OFF = { entries: [voss('FP', 280), kuehl('FP', 295)] };
const TWO_EVENTS = buildScoredSeason({ events: [WIN, PULL_OFF] });
const LAST_SEASON = buildScoredSeason({
  season: { id: '2025', year: 2025, isCurrent: false },
  pullClass: { id: '2025-pro-stock' },
  events: [{ ...WIN, event: { id: '2025-finals', name: 'Finals' } }],
});

function renderProfile(documents, { competitorId = 'marcy-voss', ...options } = {}) {
  return renderApp(`/competitors/${competitorId}`, { documents, now: FIXED_NOW, ...options });
}

function renderSeason(events, season) {
  return renderProfile(buildScoredSeason({ events, season }));
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

const getRow = (name) => screen.getByRole('button', { name });

function expectLabels(...labels) {
  labels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
}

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

    await press(/^Pro Stock standings/);

    expect(app.getPathname()).toBe('/standings');
  });

  test('it leads to "How points work"', async () => {
    const app = await renderProfile(TWO_EVENTS);

    await press(/^How points work/);

    expect(app.getPathname()).toBe('/points/season');
  });

  test('the star follows the driver', async () => {
    await renderProfile(TWO_EVENTS);

    await press('Follow Marcy Voss');

    expect(screen.getByRole('button', { name: 'Unfollow Marcy Voss' })).toBeOnTheScreen();
  });
});

describe('the event history', () => {
  test('rows read event, date, class, position, distance and points, latest first', async () => {
    await renderProfile(TWO_EVENTS);

    const rows = screen.getAllByRole('button', { name: /^Event \d/ });

    expect(rows[0]).toHaveAccessibleName(
      'Event 2, Jun 2, Pro Stock, 2nd place, Full pull, 19 points',
    );
    expect(rows[1]).toHaveAccessibleName(
      'Event 1, Jun 1, Pro Stock, 1st place, 312.45 ft, 22 points',
    );
  });

  test('a row expands to its pull-off, points and running total', async () => {
    await renderProfile(TWO_EVENTS);

    await press(/^Event 2/);

    expectLabels(
      'Pull-off: 280.00 ft',
      '2nd place: 17',
      'Show-up points: 2',
      'Season total after this pull: 41',
    );
  });

  test('a second press collapses the row', async () => {
    await renderProfile(TWO_EVENTS);

    await press(/^Event 2/);
    await press(/^Event 2/);

    expect(screen.queryByText('Show-up points')).toBeNull();
  });

  test('an expanded row opens the results of its event', async () => {
    const app = await renderProfile(TWO_EVENTS);

    await press(/^Event 2/);
    await press('See event results');

    expect(app.getPathname()).toBe('/events/event-2/results');
  });

  test.each([
    [
      'a disqualification',
      { entries: [voss('DQ')] },
      /Red Menace, Disqualified, Out of bounds, 2 points$/,
    ],
    ['an entry without a hook', { entries: [voss()] }, /Did not pull, 0 points$/],
    ['a scratch', { entries: [{ ...voss(), scratched: true }] }, /Scratched, 0 points$/],
    ['an exhibition', { entries: [{ ...voss(320), exhibition: true }] }, /320.00 ft, Exhibition$/],
    [
      'a second vehicle',
      { entries: [voss(300), { ...voss(290), vehicle: 'Plan B' }] },
      /Plan B.*19 points, Not counted$/,
    ],
    ['a rain-out without points', { status: 'cancelled', entries: [voss()] }, /Rained out$/],
    [
      'a cancelled event',
      { status: 'pending', event: { status: 'cancelled' }, entries: [voss()] },
      /Event cancelled$/,
    ],
    [
      'a class waiting at a live event',
      { status: 'pending', event: { status: 'live' }, entries: [voss()] },
      /Entered$/,
    ],
    ['an upcoming entry', { status: 'pending', entries: [voss()] }, /Entered$/],
    [
      'a pull in a pulling class',
      { status: 'pulling', entries: [voss(300), kuehl()] },
      /1st place, 300.00 ft, 22 points, Provisional$/,
    ],
    [
      'a wait in a pulling class',
      { status: 'pulling', entries: [voss()] },
      /Yet to pull, Provisional$/,
    ],
  ])('it lists %s', async (_, event, expectedName) => {
    await renderSeason([event]);

    expect(getRow(expectedName)).toBeOnTheScreen();
  });
});

describe('a class that is pulling', () => {
  const buildSeasonWith = (status, rival) =>
    buildScoredSeason({ events: [WIN, { status, entries: [voss(300), rival] }] });

  test('its points are not in the season total', async () => {
    await renderProfile(buildSeasonWith('pulling', kuehl()));

    expectLabels('Points: 22');
  });

  test("another driver's hook updates the provisional row", async () => {
    const app = await renderProfile(buildSeasonWith('pulling', kuehl()));

    await app.writeDocuments(buildSeasonWith('pulling', kuehl(310)));

    expect(getRow(/^Event 2.*2nd place.*19 points, Provisional$/)).toBeOnTheScreen();
  });

  test('finalizing it counts the row', async () => {
    const app = await renderProfile(buildSeasonWith('pulling', kuehl(310)));

    await app.writeDocuments(buildSeasonWith('final', kuehl(310)));

    expect(getRow(/^Event 2.*19 points$/)).toBeOnTheScreen();
  });
});

describe('season options', () => {
  const guest = { ...voss(300), driver: 'Tess Amundsen', vehicleOwnerId: 'marcy-voss' };
  const byVehicle = buildScoredSeason({
    season: { pointsBasis: 'vehicle' },
    events: [WIN, { entries: [guest] }],
  });

  test('a result beyond the best N is marked "Dropped"', async () => {
    await renderSeason([WIN, PULL_OFF], { countedEventLimit: 1 });

    expect(getRow(/^Event 2.*19 points, Dropped$/)).toBeOnTheScreen();
  });

  test('distances have three decimals where the season says so', async () => {
    await renderSeason([WIN], { distanceDecimalCount: 3 });

    expect(getRow(/^Event 1.*312.450 ft/)).toBeOnTheScreen();
  });

  test('rain-out points have their own line', async () => {
    await renderSeason([{ status: 'cancelled', entries: [voss()] }], { rainOutPoints: 5 });

    await press(/Rained out, 5 points$/);

    expectLabels('Rain-out points: 5');
  });

  test("by vehicle, the owner's history has the results of other drivers", async () => {
    await renderProfile(byVehicle);

    expect(getRow(/Red Menace, driven by Tess Amundsen.*300.00 ft, 22 points$/)).toBeOnTheScreen();
  });

  test("by vehicle, another driver's profile leads to the owner", async () => {
    const app = await renderProfile(byVehicle, { competitorId: 'tess-amundsen' });

    await press(/^Pro Stock · Red Menace, 1st, 44 points/);

    expect(app.getPathname()).toBe('/competitors/marcy-voss');
  });

  test("by driver, the owner's history leaves out other drivers", async () => {
    await renderSeason([WIN, { entries: [guest] }]);

    expect(screen.queryByText('Event 2')).toBeNull();
  });
});

describe('reading', () => {
  test('a result that only the standings hold is listed, so the rows add up', async () => {
    await renderProfile({ ...TWO_EVENTS, 'results/event-2-pro-stock-1': null });

    expect(getRow('Event 2, Jun 2, Pro Stock, 2nd place, 19 points')).toBeOnTheScreen();
  });

  test('an entry is found in a season of more than 30 classes', async () => {
    const classes = Array.from({ length: 37 }, (_, index) => buildClass({ id: `class-${index}` }));
    const documents = buildScoredSeason({
      pullClass: { sort: 1 },
      events: [{ status: 'pending', entries: [voss()] }],
    });
    await renderProfile(Object.assign(documents, ...classes));

    expect(getRow(/Entered$/)).toBeOnTheScreen();
  });

  test('the season picker shows the history of another season', async () => {
    await renderProfile({ ...TWO_EVENTS, ...LAST_SEASON });

    await press('Season 2026');
    await press(/^2025/, 'radio');

    expect(getRow(/^Finals/)).toBeOnTheScreen();
    expect(screen.queryByText('Event 2')).toBeNull();
  });
});

describe('states', () => {
  test('an inactive competitor keeps their history', async () => {
    await renderProfile({ ...TWO_EVENTS, ...buildCompetitor({ id: 'marcy-voss', active: false }) });

    expect(getRow(/^Event 1/)).toBeOnTheScreen();
  });

  test('a season without results offers the previous one', async () => {
    await renderProfile({ ...buildSeason(), ...LAST_SEASON });

    await press('See 2025');

    expect(getRow(/^Finals/)).toBeOnTheScreen();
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

  test('"Try again" loads the history after an error', async () => {
    const app = await renderProfile(TWO_EVENTS, { serverState: 'failing' });
    app.database.setServerState('answering');

    await press('Try again');

    expect(getRow(/^Event 1/)).toBeOnTheScreen();
  });

  test('an offline start shows the saved history', async () => {
    const app = await renderProfile(TWO_EVENTS);
    await advanceTime(1000);
    app.unmount();

    await renderProfile({}, { isOnline: false });

    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
    expect(getRow(/^Event 1/)).toBeOnTheScreen();
  });
});
