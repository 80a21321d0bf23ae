import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { StatusBar } from 'react-native';

import { pressControl } from '../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';

test('the tab bar opens a tab', async () => {
  const app = await renderApp('/');

  await pressControl('Schedule', 'tab');

  expect(app.getPathname()).toBe('/schedule');
});

test('Back returns to the previous tab', async () => {
  const app = await renderApp('/standings');
  await pressControl('Schedule', 'tab');

  act(() => router.back());
  await advanceTime();

  expect(app.getPathname()).toBe('/standings');
});

test('an unknown link shows the not-found screen', async () => {
  await renderApp('/no/such/page');

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test('the not-found screen leads to Live', async () => {
  const app = await renderApp('/no/such/page');

  await pressControl('Go to Live');

  expect(app.getPathname()).toBe('/');
});

test('an empty database shows "Season not set up yet"', async () => {
  await renderApp('/standings');

  expect(screen.getByText('Season not set up yet')).toBeOnTheScreen();
});

test('Back from a deep link leads into the app', async () => {
  const app = await renderApp('/sponsors');

  await pressControl('Back');

  expect(app.getPathname()).toBe('/');
});

test.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
])('the %s theme sets the status bar to %s', async (appearance, expectedStyle) => {
  await AsyncStorage.setItem('appearance:v1', JSON.stringify(appearance));

  await renderApp('/more');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});

describe('a screen that throws', () => {
  // A sponsor of an unknown tier cannot be drawn.
  const documents = { 'sponsors/broken': { name: 'Broken', tier: 'unknown', sort: 0 } };

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => console.error.mockRestore());

  test('shows the error boundary', async () => {
    await renderApp('/sponsors', { documents });

    expect(screen.getByText('Something broke')).toBeOnTheScreen();
  });

  test('is reported', async () => {
    const app = await renderApp('/sponsors', { documents });

    expect(app.services.crashReporter.notify).toHaveBeenCalledWith(expect.any(TypeError));
  });
});
