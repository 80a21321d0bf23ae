import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

// The headless shell comes first because it starts a page with far less CPU than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findExecutable() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** A headless Chromium that can reach loopback only. */
export function launchChromium() {
  return chromium.launch({
    executablePath: findExecutable(),
    args: [
      // Unlike request interception, a resolver rule adds no latency to the allowed requests.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
      '--disable-background-networking',
      '--disable-gpu',
      '--disable-quic',
    ],
  });
}
