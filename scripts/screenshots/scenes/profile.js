import { buildCompetitor, buildSeason } from '../../../tests/support/documents.js';
import { buildStateScenes } from '../buildStateScenes.js';
import { ALL_OPTIONS_DOCUMENTS, buildVariedSeason } from '../standingsSceneData.js';

const path = '/competitors/marcy-voss';

/** Steps that expand the first row matching each of `names`, and leave the last one in view. */
function createExpandSteps(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

export const scenes = [
  { name: 'profile', path },
  { name: 'profile-breakdown', path, steps: createExpandSteps(/^Legion Park Pull/) },
  {
    name: 'profile-provisional',
    path: '/competitors/dale-kuehl',
    steps: createExpandSteps(/Provisional/),
  },
  {
    name: 'profile-following',
    path: '/competitors/june-okafor',
    steps: (page) => page.getByRole('button', { name: 'Follow June Okafor' }).click(),
  },
  { name: 'profile-inactive', path: '/competitors/russ-eberhardt?seasonId=2025' },
  { name: 'profile-no-results-this-season', path: '/competitors/russ-eberhardt' },
  { name: 'profile-not-found', path: '/competitors/unknown' },
  ...buildStateScenes('profile', path, { deniedCollections: ['results'] }),
  {
    name: 'profile-not-counted',
    path,
    documents: buildVariedSeason(),
    steps: createExpandSteps(/Not counted/),
  },
  {
    name: 'profile-by-vehicle',
    path,
    documents: ALL_OPTIONS_DOCUMENTS,
    steps: createExpandSteps(/Dropped/, /Rained out/),
  },
  {
    name: 'profile-guest-driver',
    path: '/competitors/tess-amundsen',
    documents: ALL_OPTIONS_DOCUMENTS,
  },
  {
    name: 'profile-long-names',
    path: '/competitors/maximiliana-featherstonehaugh-vanderberg',
    documents: ALL_OPTIONS_DOCUMENTS,
    steps: createExpandSteps(/^Green Flag Opener/),
  },
  {
    name: 'profile-no-results',
    path: '/competitors/competitor',
    documents: { ...buildSeason(), ...buildCompetitor() },
  },
];
