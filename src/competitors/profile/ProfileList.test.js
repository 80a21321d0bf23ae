import { screen } from 'expo-router/testing-library';

import { getButton, pressControl } from '../../../tests/support/screens/controls';
import {
  PULL_OFF,
  TWO_EVENTS,
  WIN,
  expectLabels,
  renderProfile,
  renderSeason,
} from '../../../tests/support/screens/profile';
import { buildScoredSeason, kuehl, voss } from '../../../tests/support/seasonDocuments';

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

    await pressControl(/^Event 2/);

    expectLabels(
      'Pull-off: 280.00 ft',
      '2nd place: 17',
      'Show-up points: 2',
      'Season total after this pull: 41',
    );
  });

  test('a second press collapses the row', async () => {
    await renderProfile(TWO_EVENTS);

    await pressControl(/^Event 2/);
    await pressControl(/^Event 2/);

    expect(screen.queryByText('Show-up points')).toBeNull();
  });

  test('an expanded row opens the results of its event', async () => {
    const app = await renderProfile(TWO_EVENTS);

    await pressControl(/^Event 2/);
    await pressControl('See event results');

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

    expect(getButton(expectedName)).toBeOnTheScreen();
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

    expect(getButton(/^Event 2.*2nd place.*19 points, Provisional$/)).toBeOnTheScreen();
  });

  test('the lesser of a driver\'s two pulls is marked "Not counted"', async () => {
    await renderProfile(buildSeasonWith('pulling', { ...voss(290), vehicle: 'Plan B' }));

    expect(getButton(/^Event 2.*Red Menace.*22 points, Provisional$/)).toBeOnTheScreen();
    expect(getButton(/^Event 2.*Plan B.*19 points, Not counted$/)).toBeOnTheScreen();
  });

  test('finalizing it counts the row', async () => {
    const app = await renderProfile(buildSeasonWith('pulling', kuehl(310)));

    await app.writeDocuments(buildSeasonWith('final', kuehl(310)));

    expect(getButton(/^Event 2.*19 points$/)).toBeOnTheScreen();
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

    expect(getButton(/^Event 2.*19 points, Dropped$/)).toBeOnTheScreen();
  });

  test('distances have three decimals where the season says so', async () => {
    await renderSeason([WIN], { distanceDecimalCount: 3 });

    expect(getButton(/^Event 1.*312.450 ft/)).toBeOnTheScreen();
  });

  test('rain-out points have their own line', async () => {
    await renderSeason([{ status: 'cancelled', entries: [voss()] }], { rainOutPoints: 5 });

    await pressControl(/Rained out, 5 points$/);

    expectLabels('Rain-out points: 5');
  });

  test("by vehicle, the owner's history has the results of other drivers", async () => {
    await renderProfile(byVehicle);

    expect(
      getButton(/Red Menace, driven by Tess Amundsen.*300.00 ft, 22 points$/),
    ).toBeOnTheScreen();
  });

  test("by vehicle, another driver's profile leads to the owner", async () => {
    const app = await renderProfile(byVehicle, { competitorId: 'tess-amundsen' });

    await pressControl(/^Pro Stock · Red Menace, 1st, 44 points/);

    expect(app.getPathname()).toBe('/competitors/marcy-voss');
  });

  test("by driver, the owner's history leaves out other drivers", async () => {
    await renderSeason([WIN, { entries: [guest] }]);

    expect(screen.queryByText('Event 2')).toBeNull();
  });
});
