import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';

test('the tab bar opens a tab', async () => {
  const app = await renderApp('/');

  fireEvent.press(screen.getByRole('tab', { name: 'Schedule' }));
  await advanceTime();

  expect(app.getPathname()).toBe('/schedule');
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp('/no/such/page');

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test('the not-found screen leads to Live', async () => {
  const app = await renderApp('/no/such/page');

  fireEvent.press(screen.getByRole('button', { name: 'Go to Live' }));
  await advanceTime();

  expect(app.getPathname()).toBe('/');
});

test('an empty database shows "Season not set up yet"', async () => {
  await renderApp('/standings');

  expect(screen.getByText('Season not set up yet')).toBeOnTheScreen();
});
