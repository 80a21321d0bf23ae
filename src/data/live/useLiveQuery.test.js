import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildSponsor } from '../../../tests/support/documents';
import { pressControl } from '../../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../../tests/support/screens/renderApp';

const documents = buildSponsor({ name: 'Coulee Seed' });

async function saveAndQuit(path, savedDocuments) {
  const app = await renderApp(path, { documents: savedDocuments });
  await advanceTime(1000);
  app.unmount();
}

async function navigateTo(path) {
  await act(async () => router.navigate(path));
  await advanceTime();
}

function countSponsorListeners(app) {
  return app.database.getSubscribedSources().filter(({ path }) => path === 'sponsors').length;
}

describe('without saved data', () => {
  test('shows a skeleton while the server is slow', async () => {
    await renderApp('/sponsors', { serverState: 'silent' });
    await advanceTime(5000);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('says "No connection" once the server stays silent', async () => {
    await renderApp('/sponsors', { serverState: 'silent' });
    await advanceTime(8000);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('says "No connection" at once when the phone is offline', async () => {
    await renderApp('/sponsors', { isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('loads when the phone comes back online', async () => {
    const app = await renderApp('/sponsors', { documents, isOnline: false });

    await app.setIsOnline(true);

    expect(screen.getByText('Coulee Seed')).toBeOnTheScreen();
  });

  test('"Try again" resubscribes after an error', async () => {
    const app = await renderApp('/sponsors', { documents, serverState: 'failing' });
    app.database.setServerState('answering');

    await pressControl('Try again');

    expect(screen.getByText('Coulee Seed')).toBeOnTheScreen();
  });
});

describe('with saved data', () => {
  test('an offline cold start shows it under "Showing saved data"', async () => {
    await saveAndQuit('/sponsors', documents);

    await renderApp('/sponsors', { isOnline: false });

    expect(screen.getByText('Coulee Seed')).toBeOnTheScreen();
    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
  });

  test('the server replaces it', async () => {
    await saveAndQuit('/sponsors', documents);

    await renderApp('/sponsors', { documents: buildSponsor({ name: 'Ridgeline Diesel' }) });

    expect(screen.getByText('Ridgeline Diesel')).toBeOnTheScreen();
    expect(screen.queryByText('Coulee Seed')).toBeNull();
  });

  test('a saved empty database never shows as "Season not set up yet" offline', async () => {
    await saveAndQuit('/standings', {});

    await renderApp('/standings', { isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('a corrupt copy counts as no saved data', async () => {
    await saveAndQuit('/sponsors', documents);
    const storageKeys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiSet(storageKeys.map((storageKey) => [storageKey, '{"data":[']));

    await renderApp('/sponsors', { isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('listeners', () => {
  test('two screens share one listener', async () => {
    const app = await renderApp('/sponsors', { documents });

    await navigateTo('/sponsors/sponsor');

    expect(countSponsorListeners(app)).toBe(1);
  });

  test('a listener closes a minute after its last screen', async () => {
    const app = await renderApp('/sponsors', { documents });

    await pressControl('Back');
    await advanceTime(60000);

    expect(countSponsorListeners(app)).toBe(0);
  });

  test('returning to the foreground fetches what changed meanwhile', async () => {
    AppState.addEventListener.mockClear();
    const app = await renderApp('/sponsors', { documents });
    app.database.setServerState('silent');
    await app.writeDocuments(buildSponsor({ name: 'Ridgeline Diesel' }));
    app.database.setServerState('answering');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    await advanceTime();

    expect(screen.getByText('Ridgeline Diesel')).toBeOnTheScreen();
  });
});
