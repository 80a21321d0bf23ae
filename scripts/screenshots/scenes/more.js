import { getButton, navigate } from '../../../tests/support/browser/index.js';
import { buildStateScenes } from '../buildStateScenes.js';

async function followDrivers(page) {
  await page.getByRole('button', { name: 'Follow Tess Amundsen' }).click();
  await page.getByRole('button', { name: 'Follow Wade Brandt' }).last().click();
}

function createSearchSteps(queryText) {
  return (page) => page.getByLabel('Search driver, hometown or vehicle').fill(queryText);
}

export const scenes = [
  { name: 'more', path: '/more' },
  { name: 'appearance', path: '/appearance' },
  { name: 'privacy', path: '/privacy' },
  { name: 'about', path: '/about' },
  {
    name: 'about-license',
    path: '/about',
    steps: (page) => getButton(page, /^@bugsnag/).click(),
  },
  { name: 'page-not-found', path: '/no/such/page' },

  { name: 'roster', path: '/competitors', steps: followDrivers },
  { name: 'roster-search', path: '/competitors', steps: createSearchSteps('munoz') },
  { name: 'roster-no-matches', path: '/competitors', steps: createSearchSteps('zucchini') },
  { name: 'roster-empty', path: '/competitors', documents: {} },
  ...buildStateScenes('roster', '/competitors'),

  {
    name: 'following',
    path: '/competitors',
    async steps(page) {
      await followDrivers(page);
      await navigate(page, '/following');
    },
  },
  { name: 'following-empty', path: '/following' },
  ...buildStateScenes('following', '/following'),

  { name: 'sponsors', path: '/sponsors' },
  { name: 'sponsors-empty', path: '/sponsors', documents: {} },
  ...buildStateScenes('sponsors', '/sponsors'),

  { name: 'sponsor', path: '/sponsors/three-rivers-implement' },
  { name: 'sponsor-monogram', path: '/sponsors/halvorson-tire' },
  { name: 'sponsor-not-found', path: '/sponsors/unknown' },
  ...buildStateScenes('sponsor', '/sponsors/three-rivers-implement'),
];
