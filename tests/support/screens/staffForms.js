import { TEST_LOGINS } from '../../../dev/testLogins';
import { FIXED_NOW, buildCompetitor, buildVehicle } from '../documents';
import { renderApp } from './renderApp';

export const ROSTER = {
  ...buildCompetitor(),
  ...buildCompetitor({ id: 'munoz', firstName: 'Rosa', lastName: 'Muñoz', hometown: '' }),
  ...buildVehicle(),
};

/** Renders a staff route, signed in as the owner of the fixtures unless `options` has a `login`. */
export function renderStaffRoute(path, documents, options) {
  return renderApp(path, { documents, login: TEST_LOGINS.scorekeeper, now: FIXED_NOW, ...options });
}

/** The draft that a mocked write module received last. */
export function getLastDraft(saveMock) {
  return saveMock.mock.lastCall[1];
}

/** The error of a callable that refuses with `reason`. */
export function createRefusal(reason) {
  return { code: 'functions/failed-precondition', details: { reason } };
}
