import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { buildCompetitor, buildVehicle } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { renderApp } from '../../tests/support/screens/renderApp';
import { buildSectionItems } from './rosterItems';

const documents = {
  ...buildCompetitor({ id: 'luis', firstName: 'Luis', lastName: 'Muñoz', hometown: 'Arcadia, WI' }),
  ...buildCompetitor({ id: 'ike', firstName: 'Ike', lastName: 'de Boer' }),
  ...buildCompetitor({ id: 'ana', firstName: 'Ana', lastName: 'Ávila' }),
  ...buildCompetitor({ id: 'sam', firstName: 'Sam', lastName: 'Dunn' }),
  ...buildCompetitor({ id: 'russ', firstName: 'Russ', lastName: 'Eberhardt', active: false }),
  ...buildVehicle({ competitorId: 'ike', name: 'Dutch Courage' }),
};

function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /^(Unf|F)ollow / })
    .map((button) => button.props.accessibilityLabel.replace(/^\w+ /, ''));
}

function searchRoster(queryText) {
  fireEvent.changeText(screen.getByLabelText('Search driver, hometown or vehicle'), queryText);
}

describe('the roster', () => {
  test('lists active drivers A–Z by last name', async () => {
    await renderApp('/competitors', { documents });

    expect(getListedNames()).toEqual(['Ana Ávila', 'Ike de Boer', 'Sam Dunn', 'Luis Muñoz']);
  });

  test('indexes initials without regard to case or accents', async () => {
    await renderApp('/competitors', { documents });

    const letters = screen.getAllByRole('button', { name: /^Jump to/ });

    expect(letters.map((letter) => letter.props.accessibilityLabel)).toEqual([
      'Jump to A',
      'Jump to D',
      'Jump to M',
    ]);
  });

  test('repeats followed drivers at the top', () => {
    const drivers = [
      { id: 'ike', lastName: 'de Boer' },
      { id: 'luis', lastName: 'Muñoz' },
    ];

    const items = buildSectionItems(drivers, new Set(['luis']));

    expect(items.map((item) => item.title ?? item.driver.id)).toEqual([
      'Following',
      'luis',
      'D',
      'ike',
      'M',
      'luis',
    ]);
  });

  test.each([
    ['name', 'munoz', 'Luis Muñoz'],
    ['hometown', 'arcadia', 'Luis Muñoz'],
    ['vehicle', 'dutch', 'Ike de Boer'],
  ])('finds a driver by %s', async (_, queryText, expectedName) => {
    await renderApp('/competitors', { documents });

    searchRoster(queryText);

    expect(getListedNames()).toEqual([expectedName]);
  });

  test('says when nothing matches', async () => {
    await renderApp('/competitors', { documents });

    searchRoster('zucchini');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('says when there are no competitors', async () => {
    await renderApp('/competitors');

    expect(screen.getByText('No competitors yet')).toBeOnTheScreen();
  });

  test('a row opens the profile', async () => {
    const app = await renderApp('/competitors', { documents });

    await pressControl(/^Sam Dunn/);

    expect(app.getPathname()).toBe('/competitors/sam');
  });
});

describe('Following', () => {
  test('opens favorites stored in format 1, inactive drivers included', async () => {
    await AsyncStorage.setItem('favorites:v1', '["russ","ike"]');

    await renderApp('/following', { documents });

    expect(getListedNames()).toEqual(['Ike de Boer', 'Russ Eberhardt']);
  });

  test('a followed driver survives a restart', async () => {
    const app = await renderApp('/competitors', { documents });
    await pressControl('Follow Sam Dunn');
    app.unmount();

    await renderApp('/following', { documents });

    expect(getListedNames()).toEqual(['Sam Dunn']);
  });

  test('the list leads to the roster', async () => {
    await AsyncStorage.setItem('favorites:v1', '["ike"]');
    const app = await renderApp('/following', { documents });

    await pressControl('Find more drivers');

    expect(app.getPathname()).toBe('/competitors');
  });

  test('unfollowing the last driver shows the empty state', async () => {
    await AsyncStorage.setItem('favorites:v1', '["ike"]');
    await renderApp('/following', { documents });

    await pressControl('Unfollow Ike de Boer');

    expect(screen.getByText('Not following anyone yet')).toBeOnTheScreen();
  });
});
