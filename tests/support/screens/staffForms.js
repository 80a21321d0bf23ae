import { fireEvent, screen } from 'expo-router/testing-library';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { FIXED_NOW } from '../documents';
import { advanceTime, renderApp } from './renderApp';

/** Renders a staff route, signed in as the owner of the fixtures unless `options` has a `login`. */
export function renderStaffRoute(path, documents, options) {
  return renderApp(path, { documents, login: TEST_LOGINS.scorekeeper, now: FIXED_NOW, ...options });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function fillInputs(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime();
}

/** The draft that a mocked write module received last. */
export function getLastDraft(saveMock) {
  return saveMock.mock.lastCall[1];
}

/** The error of a callable that refuses with `reason`. */
export function createRefusal(reason) {
  return { code: 'functions/failed-precondition', details: { reason } };
}
