import { screen } from 'expo-router/testing-library';

import { FIXED_NOW, buildScoredClass } from '../documents';
import { renderApp } from './renderApp';

export const ENTRIES = [
  { driver: 'Wade Brandt', vehicle: 'Night Shift', pulls: [287.1] },
  { driver: 'Dale Kuehl', vehicle: 'Green Streak', pulls: [318.62] },
  { driver: 'Marcy Voss', vehicle: 'Red Menace' },
  { driver: 'Ike de Boer', vehicle: 'Dutch Courage' },
  { driver: 'Luis Muñoz', vehicle: 'Second Mortgage' },
];

export const buildDocuments = (fields) => buildScoredClass({ entries: ENTRIES, ...fields });

export function renderLive(documents = buildDocuments(), { path = '/', ...options } = {}) {
  return renderApp(path, { documents, now: FIXED_NOW, ...options });
}

export const getHeroLabel = () => screen.getByRole('summary').props['aria-label'];
export const getRowLabels = () =>
  screen.getAllByRole('button').map((row) => row.props.accessibilityLabel);
export const getRowTitles = () => getRowLabels().map((label) => label.split(',')[0]);
