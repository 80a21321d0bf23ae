import { LOOPBACK_HOST, PORTS } from '../../../scripts/emulators/settings.js';
import { launchChromium } from './chromium.js';
import { PREVIEW_ORIGIN } from './preview.js';
import { startProxy } from './proxy.js';

const PAGE_SCRIPTS = ['environment', 'documentCounter'];
const ACTION_TIMEOUT_MS = 30000;
const NAVIGATION_TIMEOUT_MS = 120000;
// The app's error boundary catches a crash while rendering, so it reaches only the console.
const LOGGED_CRASH = /^(TypeError|ReferenceError): (?!Failed to fetch)/;

let browserPromise;
const sessionsByPage = new Map();

async function createContext({ now, ports, ...options }) {
  browserPromise ??= launchChromium();
  const browser = await browserPromise;
  const context = await browser.newContext({
    baseURL: PREVIEW_ORIGIN,
    locale: 'en-US',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

  const emulator = JSON.stringify({ host: LOOPBACK_HOST, ports });
  await context.addInitScript(`globalThis.DRAWBAR_EMULATOR = ${emulator};`);
  for (const name of PAGE_SCRIPTS) {
    await context.addInitScript({ path: `tests/support/browser/pageScripts/${name}.js` });
  }
  // A Metro server would otherwise reload the page whenever a source file is saved.
  if (process.env.PREVIEW_URL) await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  if (now !== undefined) await context.clock.setSystemTime(now);
  return context;
}

/**
 * A blank page in a fresh browser context, set up to run the app against the emulators.
 * `now` (epoch milliseconds) is where the page's clock starts. The page gets a proxy of its own
 * unless `proxy` is one to share, or null to connect directly. Other options go to Playwright.
 */
export async function createPage({ proxy: givenProxy, ...options } = {}) {
  const proxy = givenProxy === undefined ? await startProxy() : givenProxy;
  const context = await createContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    ports: proxy?.ports ?? PORTS,
    ...options,
  });
  const page = await context.newPage();
  const session = { proxy, pageErrors: [], requestedHosts: new Set() };
  page.on('pageerror', (error) => session.pageErrors.push(error));
  page.on('console', (message) => {
    if (LOGGED_CRASH.test(message.text())) session.pageErrors.push(new Error(message.text()));
  });
  page.on('request', (request) => session.requestedHosts.add(new URL(request.url()).host));
  sessionsByPage.set(page, session);
  return page;
}

/** Opens the app at `path`. The other options are those of `createPage`. */
export async function openApp({ path = '/', ...options } = {}) {
  const page = await createPage(options);
  await page.goto(path);
  return page;
}

export function getProxy(page) {
  return sessionsByPage.get(page).proxy;
}

/** Every `host:port` that the page has tried to reach. */
export function getRequestedHosts(page) {
  return [...sessionsByPage.get(page).requestedHosts].filter(Boolean);
}

/** Closes every page and its proxy, then throws if one of the pages had an uncaught error. */
export async function closePages() {
  const sessions = [...sessionsByPage];
  sessionsByPage.clear();
  const pageErrors = sessions.flatMap(([, session]) => session.pageErrors);
  for (const [page, { proxy }] of sessions) {
    await page.context().close();
    proxy?.close();
  }
  if (pageErrors.length > 0) {
    const details = pageErrors.map((error) => error.stack || error.message);
    throw new Error(`Uncaught error in the page:\n${details.join('\n')}`);
  }
}

export async function closeBrowser() {
  const browser = await browserPromise;
  browserPromise = undefined;
  await browser?.close();
}
