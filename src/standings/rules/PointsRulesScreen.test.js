import { screen } from 'expo-router/testing-library';

import { buildSeason } from '../../../tests/support/documents';
import { renderApp } from '../../../tests/support/screens/renderApp';

test("it lists the season's own table", async () => {
  await renderApp('/points/season', { documents: buildSeason({ pointsTable: [50, 40] }) });

  expect(screen.getByLabelText('2nd place, 40 points')).toBeOnTheScreen();
});

test.each([
  [{ showUpPoints: 15 }, '15 points for showing up'],
  [{ showUpPoints: 0 }, 'Every point comes from where you finish.'],
  [{ pointsBasis: 'vehicle' }, 'Points go to the vehicle'],
  [{ countedEventLimit: 6 }, 'Best 6 events count'],
  [{ rainOutPoints: 5 }, '5 points for a rain-out'],
  [{ distanceDecimalCount: 3 }, /thousandth of a foot/],
])('it explains %j', async (options, expectedText) => {
  await renderApp('/points/season', { documents: buildSeason(options) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an unknown season is not found', async () => {
  await renderApp('/points/unknown', { documents: buildSeason() });

  expect(screen.getByText('Season not found')).toBeOnTheScreen();
});
