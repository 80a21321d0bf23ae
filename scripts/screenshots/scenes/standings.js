import { buildClass, buildScoredClass, buildSeason } from '../../../tests/support/documents.js';
import { buildStateScenes } from '../buildStateScenes.js';
import {
  ALL_OPTIONS_DOCUMENTS,
  MANY_CLASSES_DOCUMENTS,
  buildVariedSeason,
} from '../standingsSceneData.js';

const path = '/standings';

export const scenes = [
  { name: 'standings', path },
  { name: 'standings-pulling', path: `${path}?classId=2026-pro-stock` },
  { name: 'standings-champion', path: `${path}?seasonId=2025` },
  {
    name: 'standings-class-sheet',
    path,
    documents: MANY_CLASSES_DOCUMENTS,
    steps: (page) => page.getByRole('button', { name: 'Choose a class' }).click(),
  },
  {
    name: 'standings-season-sheet',
    path,
    steps: (page) => page.getByRole('button', { name: 'Season 2026' }).click(),
  },
  ...buildStateScenes('standings', path, { deniedCollections: ['standings'] }),
  { name: 'standings-rules', path: '/points/2026' },
  { name: 'standings-rules-not-found', path: '/points/unknown' },
  { name: 'standings-rules-options', path: '/points/season', documents: ALL_OPTIONS_DOCUMENTS },
  { name: 'standings-by-vehicle', path, documents: ALL_OPTIONS_DOCUMENTS },
  { name: 'standings-long-names', path, documents: buildVariedSeason() },
  {
    name: 'standings-ties',
    path,
    documents: buildScoredClass({
      status: 'final',
      season: { pointsTable: [20, 17, 15] },
      entries: [310, 310, 290, 280, 270, 'DQ'],
    }),
  },
  { name: 'standings-no-points', path, documents: { ...buildSeason(), ...buildClass() } },
  { name: 'standings-first-class-pulling', path, documents: buildScoredClass({ entries: [300] }) },
  { name: 'standings-no-season', path, documents: {} },
];
