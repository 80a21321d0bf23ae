import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** A sheet or dialog comes after the screen under it, and may repeat one of its labels. */
export async function pressLastControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function fillInputs(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime();
}
