import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { TEST_LOGINS } from '../../dev/testLogins';
import indexConfig from '../../firestore.indexes.json';
import { buildAdmissionPrice, buildScoredClass, buildSponsor } from '../../tests/support/documents';
import { renderApp } from '../../tests/support/screens/renderApp';
import { getRequiredIndex } from '../../tests/support/screens/requireIndex';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
}));

const PATHS = [
  '/',
  '/standings',
  '/schedule',
  '/results',
  '/more',
  '/events/event',
  '/events/event/results',
  '/competitors',
  '/competitors/driver-1',
  '/points/season',
  '/following',
  '/sponsors',
  '/sponsors/sponsor',
  '/appearance',
  '/privacy',
  '/about',
  '/staff',
  '/staff/team',
  '/staff/seasons',
  '/staff/seasons/season',
  '/staff/classes',
  '/staff/classes/pro-stock',
  '/staff/events',
  '/staff/events/event',
  '/staff/competitors',
  '/staff/competitors/driver-1',
  '/staff/vehicles',
  '/staff/vehicles/vehicle-1',
  '/staff/sponsors',
  '/staff/sponsors/sponsor',
  '/staff/entries/event',
  '/staff/entries/event/pro-stock',
  '/staff/scoring',
  '/staff/scoring/event',
  '/staff/scoring/event/pro-stock',
];

function renderPath(path, status = 'final') {
  const documents = {
    ...buildScoredClass({ status, entries: [300, []] }),
    ...buildAdmissionPrice({ id: 'adult', eventId: 'event' }),
    ...buildSponsor({ website: 'https://sponsor.example' }),
  };
  return renderApp(path, { documents, login: TEST_LOGINS.scorekeeper });
}

function findHostElements(predicate) {
  return screen.UNSAFE_root.findAll(
    (element) => typeof element.type === 'string' && predicate(element),
  );
}

/** A text input has its role from the platform. */
function isUnnamedControl({ type, props }) {
  const label = props.accessibilityLabel ?? props['aria-label'];
  if (type === 'TextInput') return !label;
  return Boolean(props.onClick) && !(label && (props.role ?? props.accessibilityRole));
}

function isInsideTopInset(element) {
  if (StyleSheet.flatten(element.props.style)?.paddingTop === INSETS.top) return true;
  return Boolean(element.parent) && isInsideTopInset(element.parent);
}

describe.each(PATHS)('a deep link to %s', (path) => {
  test('opens that screen, with its title below the status bar', async () => {
    const app = await renderPath(path);

    const [title] = screen.getAllByRole('heading');

    expect(app.getPathname()).toBe(path);
    expect(isInsideTopInset(title)).toBe(true);
  });

  test('gives every control a role and a label', async () => {
    await renderPath(path, path === '/' || path.includes('scoring') ? 'pulling' : 'final');

    expect(findHostElements(isUnnamedControl).map(({ props }) => Object.keys(props))).toEqual([]);
  });
});

test('the tab bar clears the home bar', async () => {
  await renderPath('/more');

  const [tabBar] = findHostElements(({ props }) => props.role === 'tablist');

  expect(tabBar).toHaveStyle({ paddingBottom: INSETS.bottom });
});

// The in-memory database fails any screen test whose query lacks its index. This is the converse.
test('firestore.indexes.json holds exactly the composite indexes that the app uses', async () => {
  const app = await renderPath('/');

  const requiredIndexes = app.database.getSubscribedSources().map(getRequiredIndex).filter(Boolean);

  expect(requiredIndexes).toEqual(indexConfig.indexes);
});
