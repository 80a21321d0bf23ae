import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@src/AppProviders';

import { DateTimeInputStub } from '../../../dev/stubs/DateTimeInputStub';
import { buildStaffUser } from '../documents';
import { VenueMapStandIn } from './VenueMapStandIn';
import { createMemoryAuthClient } from './createMemoryAuthClient';
import { createMemoryDatabase } from './createMemoryDatabase';
import { setIsConnected } from './netInfoMock';

// Each level of dependent queries takes one turn of the event loop.
const SETTLE_TURN_COUNT = 10;

/** Advances the fake clock, and renders all that follows from it. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let turn = 0; turn < SETTLE_TURN_COUNT; turn += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/**
 * Renders the app's real routes at `path` over in-memory `documents`, under fake timers.
 * AsyncStorage keeps its contents within a test, so a second call after `unmount` is a restart.
 */
export async function renderApp(
  path,
  {
    documents = {},
    login,
    now,
    isOnline = true,
    serverState = 'answering',
    services: overrides,
  } = {},
) {
  jest.useFakeTimers(now ? { now: new Date(now) } : {});
  setIsConnected(isOnline);
  const database = createMemoryDatabase(
    { ...(login?.role && buildStaffUser(login)), ...documents },
    isOnline ? serverState : 'silent',
  );
  const services = {
    firebase: {},
    authClient: createMemoryAuthClient({ user: login }),
    documentReader: database,
    crashReporter: { notify: jest.fn() },
    DateTimeInput: DateTimeInputStub,
    VenueMap: VenueMapStandIn,
    ...overrides,
  };

  const view = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();

  return {
    ...view,
    services,
    database,

    async writeDocuments(changes) {
      await act(async () => database.writeDocuments(changes));
      await advanceTime();
    },

    async setIsOnline(isConnected) {
      database.setServerState(isConnected ? 'answering' : 'silent');
      await act(async () => setIsConnected(isConnected));
      await advanceTime();
    },
  };
}
