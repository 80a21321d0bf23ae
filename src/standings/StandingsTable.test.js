import { screen } from 'expo-router/testing-library';

import { FIXED_NOW, buildSeason } from '../../tests/support/documents';
import { getButton, pressControl } from '../../tests/support/screens/controls';
import { renderApp } from '../../tests/support/screens/renderApp';
import {
  OPENER,
  PRO_STOCK,
  renderSeason,
  renderStandings,
} from '../../tests/support/screens/standings';
import { brandt, buildScoredSeason, kuehl, voss } from '../../tests/support/seasonDocuments';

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
