import { screen } from 'expo-router/testing-library';

import { FIXED_NOW } from '../documents';
import { buildScoredSeason, kuehl, voss } from '../seasonDocuments';
import { renderApp } from './renderApp';

export const WIN = { entries: [voss(312.45), kuehl(300)] };
export const PULL_OFF = { entries: [voss('FP', 280), kuehl('FP', 295)] };
export const TWO_EVENTS = buildScoredSeason({ events: [WIN, PULL_OFF] });

export function renderProfile(documents, { competitorId = 'marcy-voss', ...options } = {}) {
  return renderApp(`/competitors/${competitorId}`, { documents, now: FIXED_NOW, ...options });
}

export function renderSeason(events, season) {
  return renderProfile(buildScoredSeason({ events, season }));
}

export function expectLabels(...labels) {
  labels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
}
