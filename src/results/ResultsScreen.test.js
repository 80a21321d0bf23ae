import { fireEvent, screen } from 'expo-router/testing-library';

import { buildEvent, buildScoredClass, buildSeason } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../tests/support/screens/renderApp';

const DOCUMENTS = {
  ...buildScoredClass({
    status: 'final',
    entries: [{ driver: 'Rosa Muñoz', pulls: [300] }, 250],
    event: { name: 'Harvest Pull', date: '2026-09-05' },
  }),
  ...buildEvent({
    id: 'spring',
    name: 'Spring Pull',
    date: '2026-05-02',
    status: 'final',
    venueName: 'Legion Park',
  }),
  ...buildEvent({
    id: 'summer',
    name: 'Summer Pull',
    date: '2026-07-04',
    status: 'final',
    city: 'Viroqua',
  }),
  ...buildEvent({ id: 'flooded', name: 'Flooded Pull', status: 'cancelled' }),
  ...buildEvent({ id: 'winter', name: 'Winter Pull', date: '2026-12-05' }),
};

const listEventNames = () => screen.queryAllByText(/ Pull$/).map((text) => text.props.children);

async function searchFor(queryText) {
  fireEvent.changeText(screen.getByLabelText('Search event, venue or city'), queryText);
  await advanceTime();
}

test('lists the final events, newest first', async () => {
  await renderApp('/results', { documents: DOCUMENTS });

  expect(listEventNames()).toEqual(['Harvest Pull', 'Summer Pull', 'Spring Pull']);
});

test('the latest event names its class winners', async () => {
  await renderApp('/results', { documents: DOCUMENTS });

  expect(screen.getByRole('button', { name: /Pro Stock won by Rosa Muñoz$/ })).toBeOnTheScreen();
});

test('an event opens Event results', async () => {
  const app = await renderApp('/results', { documents: DOCUMENTS });

  await pressControl(/^Spring Pull/);

  expect(app.getPathname()).toBe('/events/spring/results');
});

test.each([
  ['above the archive', DOCUMENTS],
  ['before any event is final', buildSeason()],
])('a live event links to its results so far %s', async (_, documents) => {
  const liveEvent = buildEvent({ id: 'tonight', name: 'Night Pull', status: 'live' });
  const app = await renderApp('/results', { documents: { ...documents, ...liveEvent } });

  await pressControl('Night Pull, results so far');

  expect(app.getPathname()).toBe('/events/tonight/results');
});

test('lists the season that the route names', async () => {
  const documents = {
    ...DOCUMENTS,
    ...buildSeason({ id: '2025', year: 2025, isCurrent: false }),
    ...buildEvent({
      id: 'old',
      seasonId: '2025',
      name: 'Old Pull',
      date: '2025-07-19',
      status: 'final',
    }),
  };

  await renderApp('/results?seasonId=2025', { documents });

  expect(listEventNames()).toEqual(['Old Pull']);
});

test.each([
  ['name', 'harvest', 'Harvest Pull'],
  ['venue', 'legion', 'Spring Pull'],
  ['city', 'viroqua', 'Summer Pull'],
  ['city and state', 'Viroqua, IA', 'Summer Pull'],
  ['a name with a typo', 'harvist', 'Harvest Pull'],
])('searches by %s', async (_, queryText, expectedName) => {
  await renderApp('/results', { documents: DOCUMENTS });

  await searchFor(queryText);

  expect(listEventNames()).toEqual([expectedName]);
});

test('a search that finds nothing shows "No matches"', async () => {
  await renderApp('/results', { documents: DOCUMENTS });

  await searchFor('Daytona');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a season without a final event says so', async () => {
  await renderApp('/results', { documents: { ...buildSeason(), ...buildEvent() } });

  expect(screen.getByText('No results yet this season')).toBeOnTheScreen();
});
