import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { TEST_LOGINS } from '../../dev/testLogins';
import manifest from '../../package.json';
import { pressControl } from '../../tests/support/screens/controls';
import { renderApp } from '../../tests/support/screens/renderApp';
import notices from './notices.json';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '4.5.6' } },
}));

describe('More', () => {
  test.each([
    [/^Competitors/, '/competitors'],
    [/^Following/, '/following'],
    [/^Sponsors/, '/sponsors'],
    [/^Appearance/, '/appearance'],
    [/^Privacy/, '/privacy'],
    [/^About/, '/about'],
    [/^Staff sign-in/, '/sign-in'],
  ])('%s opens %s', async (name, expectedPath) => {
    const app = await renderApp('/more');

    await pressControl(name);

    expect(app.getPathname()).toBe(expectedPath);
  });

  test('signed-in staff go straight to Staff home', async () => {
    const app = await renderApp('/more', { login: TEST_LOGINS.staff });

    await pressControl(/^Staff home/);

    expect(app.getPathname()).toBe('/staff');
  });
});

describe('Appearance', () => {
  test('"Dark" switches the palette', async () => {
    await renderApp('/appearance');

    await pressControl(/^Dark/, 'radio');

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#e5e7eb' });
  });

  test('the choice survives a restart', async () => {
    const app = await renderApp('/appearance');
    await pressControl(/^Dark/, 'radio');
    app.unmount();

    await renderApp('/appearance');

    expect(screen.getByRole('radio', { name: /^Dark/ })).toBeChecked();
  });

  test('a choice that cannot be stored is reported', async () => {
    await renderApp('/appearance');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await pressControl(/^Dark/, 'radio');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });
});

describe('About', () => {
  test('shows the version of the build', async () => {
    await renderApp('/about');

    expect(screen.getByText('Version 4.5.6')).toBeOnTheScreen();
  });

  test('has a notice for each runtime dependency (run `npm run notices` after a change)', () => {
    expect(notices.map((notice) => notice.id)).toEqual(Object.keys(manifest.dependencies));
  });
});
