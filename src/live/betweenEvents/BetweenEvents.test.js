import { screen } from 'expo-router/testing-library';

import { buildEvent, buildScoredClass, buildSeason } from '../../../tests/support/documents';
import { pressControl } from '../../../tests/support/screens/controls';
import { advanceTime, renderApp } from '../../../tests/support/screens/renderApp';

// The default event starts on July 18, 2026, at 7:00 PM CDT.
const START_MS = Date.UTC(2026, 6, 19, 0, 0);
const NEXT_YEAR_MS = Date.UTC(2027, 0, 15);
const HOUR_MS = 3600000;

const NEXT_EVENT = { ...buildSeason(), ...buildEvent() };

function buildFinalEvent(event, driver = 'June Okafor') {
  return buildScoredClass({
    status: 'final',
    event: { id: 'opener', name: 'Green Flag Opener', date: '2026-06-06', ...event },
    entries: [280, { driver, pulls: [324.08] }],
  });
}

function renderLive(documents, now = START_MS - 50 * HOUR_MS) {
  return renderApp('/', { documents, now });
}

const getCountdownLabel = () => screen.getByRole('timer').props['aria-label'];

describe('the next event', () => {
  test('the countdown runs to the start time in the event’s zone', async () => {
    await renderLive({ ...buildSeason(), ...buildEvent({ timezone: 'America/Denver' }) });

    expect(getCountdownLabel()).toBe('Starts in 2 days, 3 hours, 0 minutes');
  });

  test('the countdown ticks', async () => {
    await renderLive(NEXT_EVENT, START_MS - 45000);

    await advanceTime(2000);

    expect(screen.getByText('43')).toBeOnTheScreen();
  });

  test('an event past its start time is starting soon', async () => {
    await renderLive(NEXT_EVENT, START_MS + HOUR_MS);

    expect(screen.getByText('Starting soon')).toBeOnTheScreen();
  });

  test('a silent connection is reported while the event is starting soon', async () => {
    const app = await renderLive(NEXT_EVENT, START_MS + HOUR_MS);
    app.database.setServerState('silent');

    await advanceTime(30000);

    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
  });

  test('an event that never started is not next on the day after', async () => {
    await renderLive(NEXT_EVENT, START_MS + 6 * HOUR_MS);

    expect(screen.getByText('No pulls coming up')).toBeOnTheScreen();
  });

  test('"View event" opens it', async () => {
    const app = await renderLive(NEXT_EVENT);

    await pressControl('View event');

    expect(app.getPathname()).toBe('/events/event');
  });

  test('its notice is shown', async () => {
    await renderLive({ ...buildSeason(), ...buildEvent({ notice: 'Gates open late' }) });

    expect(screen.getByText('Gates open late')).toBeOnTheScreen();
  });

  test('it replaces the countdown when it goes live', async () => {
    const app = await renderLive(NEXT_EVENT);

    await app.writeDocuments(buildScoredClass({ entries: [312.45, []] }));

    expect(screen.getByRole('button', { name: /^Driver 1.*312\.45 ft/ })).toBeOnTheScreen();
  });
});

describe('the latest winners', () => {
  test('each class shows its winner', async () => {
    await renderLive({ ...NEXT_EVENT, ...buildFinalEvent() });

    expect(screen.getByLabelText('June Okafor, Pro Stock, 1st place, 324.08 ft')).toBeOnTheScreen();
  });

  test('of two sessions on one day, they are those of the later one', async () => {
    await renderLive({
      ...buildFinalEvent({ id: 'afternoon', startTime: '13:00' }),
      ...buildFinalEvent({ id: 'evening', startTime: '19:00' }, 'Nora Pike'),
    });

    expect(screen.getByText('Nora Pike')).toBeOnTheScreen();
  });

  test('"Results" opens the results of their event', async () => {
    const app = await renderLive(buildFinalEvent());

    await pressControl('Results of Green Flag Opener');

    expect(app.getPathname()).toBe('/events/opener/results');
  });
});

describe('without a next event', () => {
  test('a season that can still gain events is not called over', async () => {
    await renderLive(buildFinalEvent());

    expect(screen.getByText('No more pulls scheduled')).toBeOnTheScreen();
  });

  test('a season is over once its year has ended', async () => {
    await renderLive(buildFinalEvent(), NEXT_YEAR_MS);

    expect(screen.getByText('The season is over')).toBeOnTheScreen();
  });

  test('"See final standings" opens the standings', async () => {
    const app = await renderLive(buildFinalEvent(), NEXT_YEAR_MS);

    await pressControl('See final standings');

    expect(app.getPathname()).toBe('/standings');
  });

  test('a new season without events is not over', async () => {
    await renderLive({
      ...buildFinalEvent(),
      ...buildSeason({ isCurrent: false }),
      ...buildSeason({ id: 'next', year: 2027 }),
    });

    expect(screen.getByText('No pulls coming up')).toBeOnTheScreen();
  });

  test('an empty database shows "Season not set up yet"', async () => {
    await renderLive({});

    expect(screen.getByText('Season not set up yet')).toBeOnTheScreen();
  });
});

test('offline, the countdown is marked as saved data', async () => {
  const app = await renderLive(NEXT_EVENT);

  await app.setIsOnline(false);

  expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
});
