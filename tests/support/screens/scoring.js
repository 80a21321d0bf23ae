import { fireEvent, screen } from 'expo-router/testing-library';

import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { FIXED_NOW, buildScoredClass } from '../documents';
import { pressLastControl } from './controls';
import { renderApp } from './renderApp';

export const CONSOLE_PATH = '/staff/scoring/event/pro-stock';
export const FIRST_HOOK_ID = 'event-pro-stock-1_1';

/**
 * Renders a scoring route as the scorekeeper. `entries`, `status`, `season` and `event` go to
 * buildScoredClass, and `documents` are added. The test file mocks uploadOperation.
 */
export function renderScoring({
  path = CONSOLE_PATH,
  entries = [[], [], []],
  status,
  season,
  event,
  documents,
  ...options
} = {}) {
  return renderApp(path, {
    login: TEST_LOGINS.scorekeeper,
    now: FIXED_NOW,
    documents: { ...buildScoredClass({ entries, status, season, event }), ...documents },
    ...options,
  });
}

export function typeDistance(text) {
  for (const key of text)
    fireEvent.press(screen.getByLabelText(key === '.' ? 'Decimal point' : key));
}

export async function saveDistance(text) {
  typeDistance(text);
  await pressLastControl('Save hook');
}

export function expectActiveDriver(driverName) {
  expect(screen.getByRole('heading', { name: new RegExp(`^${driverName},`) })).toBeOnTheScreen();
}

export function expectTypedDistance(text) {
  expect(screen.getByLabelText(`Distance: ${text}`)).toBeOnTheScreen();
}

/** The operations that the queue has tried to send, in order. */
export function listUploads() {
  return uploadOperation.mock.calls.map(([, operation]) => operation);
}

/** Those of listUploads that write a hook, each as `{ hookId, baseRevision, shouldTakeOver, ...values }`. */
export function listUploadedHooks() {
  return listUploads()
    .filter(({ type }) => type === 'saveHook')
    .map(({ baseRevision, shouldTakeOver, payload }) => ({
      hookId: payload.hookId,
      baseRevision,
      shouldTakeOver,
      ...payload.values,
    }));
}
