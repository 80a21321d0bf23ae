import { FIXED_NOW } from '../documents';
import { brandt, buildScoredSeason, kuehl, voss } from '../seasonDocuments';
import { renderApp } from './renderApp';

export const OPENER = { entries: [voss(310), kuehl(300), brandt(290)] };
export const UPCOMING = { status: 'pending', entries: [] };
export const PRO_STOCK = buildScoredSeason({ events: [OPENER, UPCOMING] });

export function renderStandings(documents, options) {
  return renderApp('/standings', { documents, now: FIXED_NOW, ...options });
}

export function renderSeason(events, season) {
  return renderStandings(buildScoredSeason({ events, season }));
}
