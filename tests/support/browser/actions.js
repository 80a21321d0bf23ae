import { getProxy } from './app.js';

/** Signs in through the form and ends on the staff home. */
export async function signIn(page, { email, password }) {
  if (new URL(page.url()).pathname !== '/sign-in') await page.goto('/sign-in');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname === '/staff');
}

/** Follows a link to `path` inside the running app. `page.goto` is a cold start instead. */
export async function navigate(page, path) {
  await page.evaluate((url) => {
    globalThis.history.pushState(null, '', url);
    globalThis.dispatchEvent(new globalThis.PopStateEvent('popstate'));
  }, path);
}

/**
 * Airplane mode: NetInfo reports it and the emulators are unreachable. The app's own files still
 * load, as on a phone, so `page.reload()` is an offline cold start.
 */
export async function setOffline(page, isOffline) {
  if (isOffline) getProxy(page).cut();
  else getProxy(page).restore();
  await page.evaluate(
    (flag) => {
      sessionStorage.setItem('isOffline', flag);
      navigator.connection.dispatchEvent(new Event('change'));
    },
    isOffline ? 'true' : '',
  );
}

/** The URLs given to Linking.openURL since the page loaded. */
export function getOpenedUrls(page) {
  return page.evaluate('openedUrls');
}

/** One path for each document that Firestore has delivered since the page loaded. */
export function getReceivedDocumentPaths(page) {
  return page.evaluate('receivedDocumentPaths');
}
