import { renderHook } from '@testing-library/react-native';

import { AppProviders } from '@src/AppProviders';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { buildScoredClass, buildStaffUser, listDocuments } from '../../../tests/support/documents';
import { createMemoryAuthClient } from '../../../tests/support/screens/createMemoryAuthClient';
import { createMemoryDatabase } from '../../../tests/support/screens/createMemoryDatabase';
import { advanceTime } from '../../../tests/support/screens/renderApp';
import { buildSaveHook, buildStartClass, buildUpdateEntries } from './operations';
import { uploadOperation } from './uploadOperation';
import { useScoringEvent } from './useScoringEvent';
import { useUploadQueue } from './useUploadQueue';

jest.mock('./uploadOperation');

const DOCUMENTS = {
  ...buildScoredClass({ status: 'pending', entries: [[], []] }),
  ...buildStaffUser(),
};
const [ENTRY] = listDocuments(DOCUMENTS, 'entries');
const DRAFTS = [
  buildStartClass(ENTRY),
  buildUpdateEntries({ ...ENTRY, changes: [{ entryId: ENTRY.id, hookOrder: 3 }] }),
  buildSaveHook({ entry: ENTRY, attempt: 1, values: { distanceMilliFt: 312450 }, baseRevision: 0 }),
];
const SCORED_EVENT = {
  status: 'ready',
  event: { status: 'live' },
  eventClasses: [{ status: 'pulling' }],
  entries: [{ driverName: 'Driver 2' }, { driverName: 'Driver 1' }],
  hooks: [{ distanceMilliFt: 312450, revision: 1 }],
};

/** Starts the app's providers. Their listeners never deliver what the queue uploads. */
async function renderScoring(serverState) {
  const services = {
    firebase: {},
    authClient: createMemoryAuthClient({ user: TEST_LOGINS.scorekeeper }),
    documentReader: createMemoryDatabase(DOCUMENTS, serverState),
    crashReporter: { notify: jest.fn() },
  };
  const view = renderHook(() => ({ scoring: useScoringEvent('event'), queue: useUploadQueue() }), {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return view;
}

async function scoreEvent() {
  const view = await renderScoring('answering');
  view.result.current.queue.enqueue(DRAFTS);
  await advanceTime(1000);
  return view;
}

beforeEach(() => jest.useFakeTimers());

test('uploaded operations stay applied until the listeners deliver them', async () => {
  uploadOperation.mockResolvedValue({ status: 'uploaded' });

  const { result } = await scoreEvent();

  expect(result.current.queue.queuedCount).toBe(0);
  expect(result.current.scoring).toMatchObject(SCORED_EVENT);
});

test('uploaded operations that the saved copy lacks stay applied after an offline restart', async () => {
  uploadOperation.mockResolvedValue({ status: 'uploaded' });
  (await scoreEvent()).unmount();

  const { result } = await renderScoring('silent');

  expect(result.current.scoring).toMatchObject(SCORED_EVENT);
});

test('an offline restart has the pending operations, the season and the roster', async () => {
  uploadOperation.mockRejectedValue({ code: 'unavailable' });
  (await scoreEvent()).unmount();

  const { result } = await renderScoring('silent');

  expect(result.current.scoring).toMatchObject({
    hooks: [{ upload: { status: 'pending' } }],
    season: { year: 2026 },
    classes: [{ name: 'Pro Stock' }],
    competitors: [{ lastName: '1' }, { lastName: '2' }],
    vehicles: [{ name: 'Vehicle 1' }, { name: 'Vehicle 2' }],
  });
});
