import { getButton, navigate, openApp, signIn } from '../../support/browser/index.js';

/** Signs `login` in on a new page and opens `path`. Other options go to `openApp`. */
export async function openScoring(login, path, options) {
  const page = await openApp({ path: '/sign-in', ...options });
  await signIn(page, login);
  await navigate(page, path);
  return page;
}

/** Taps the console's keys for `text`, such as "312.45". */
export async function typeDistance(page, text) {
  for (const key of text) await getButton(page, key === '.' ? 'Decimal point' : key).click();
}

/** Waits until the keypad scores `driverName`. */
export async function waitForDriver(page, driverName) {
  await page.getByRole('heading', { name: new RegExp(`^${driverName},`) }).waitFor();
}

/** Saves `result`, a distance as typed or "Full pull", once the console calls `driverName`. */
export async function saveHook(page, driverName, result) {
  await waitForDriver(page, driverName);
  if (result === 'Full pull') await page.getByRole('switch', { name: 'Full pull' }).click();
  else await typeDistance(page, result);
  await getButton(page, 'Save hook').click();
}

/** Waits for the console's row of `driverName` to show `status`, such as "Pending upload". */
export async function waitForUploadStatus(page, driverName, status) {
  await getButton(page, new RegExp(`^${driverName},.*, ${status}`)).waitFor();
}

/** Chooses the action that starts with `title` in the console's menu. */
export async function chooseClassAction(page, title) {
  await getButton(page, 'Class actions').click();
  await getButton(page, new RegExp(`^${title},`)).click();
}

/** Answers the open confirmation dialog. */
export async function answerDialog(page, title) {
  await getButton(page.getByRole('alertdialog'), title).click();
}

/** Finalizes the class from its console, through the preview. */
export async function finalizeClass(page) {
  await chooseClassAction(page, 'Finalize class');
  await getButton(page, 'Finalize and post results').click();
  await page.getByText(/ is final$/).waitFor();
}
