import { TEST_LOGINS } from '../../../dev/testLogins.js';

const login = TEST_LOGINS.scorekeeper;
const EVENT_PATH = '/staff/entries/2026-prairie-thunder-nationals';
const CLASS_PATH = `${EVENT_PATH}/2026-mod-4x4`;

/** A scene of the class's entries after pressing the buttons named `buttonNames`. */
function buildClassScene(name, buttonNames, finishSteps) {
  async function runSteps(page) {
    for (const buttonName of buttonNames) {
      await page.getByRole('button', { name: buttonName }).last().click();
    }
    await finishSteps?.(page);
  }
  return { name: `entries-${name}`, path: CLASS_PATH, login, steps: runSteps };
}

const NEW_ENTRY = ['Add entries', /^New driver or substitute/];

export const scenes = [
  { name: 'entries-event', path: EVENT_PATH, login },
  { name: 'entries-event-not-found', path: '/staff/entries/unknown', login },
  {
    name: 'entries-class-empty',
    path: '/staff/entries/2026-three-rivers-finals/2026-pro-stock',
    login,
  },
  buildClassScene('class', []),
  buildClassScene('menu', [/hook 2/]),
  buildClassScene('move', [/hook 2/, 'Move to another hook']),
  buildClassScene('draw', ['Draw order']),
  buildClassScene('add', ['Add entries']),
  buildClassScene('roster', ['Add entries', /^From the roster/], (page) =>
    page.getByRole('checkbox').nth(1).click(),
  ),
  buildClassScene('copy', ['Add entries', /^Copy from/]),
  buildClassScene('driver', NEW_ENTRY),
  buildClassScene('vehicle', [...NEW_ENTRY, /^Tess Amundsen/, 'Choose truck']),
  buildClassScene('new-driver', [...NEW_ENTRY, 'New driver'], async (page) => {
    await page.getByLabel('First name').fill('Luis');
    await page.getByLabel('Last name').fill('Munoz');
  }),
];
