import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST, PORTS } from './settings.js';

/**
 * firebase.json with this suite's ports, for use from `suiteDirectory`. The CLI reads ports only
 * from its config file. `clientHost` is the address that the three emulators of the app listen on.
 */
export function createSuiteConfig(suiteDirectory, clientHost) {
  const { firestore, functions } = JSON.parse(readFileSync('firebase.json', 'utf8'));
  return {
    firestore: { rules: path.resolve(firestore.rules) },
    functions: { ...functions, source: path.relative(suiteDirectory, functions.source) },
    emulators: {
      auth: { host: clientHost, port: PORTS.auth },
      firestore: { host: clientHost, port: PORTS.firestore, websocketPort: PORTS.websocket },
      functions: { host: clientHost, port: PORTS.functions },
      hub: { host: LOOPBACK_HOST, port: PORTS.hub },
      logging: { host: LOOPBACK_HOST, port: PORTS.logging },
      eventarc: { host: LOOPBACK_HOST, port: PORTS.eventarc },
      tasks: { host: LOOPBACK_HOST, port: PORTS.tasks },
      ui: { enabled: false },
      // The rules tests use a project of their own, where no trigger fires.
      singleProjectMode: false,
    },
  };
}

export function createSuiteEnvironment(suiteDirectory) {
  return {
    ...process.env,
    // The hub writes a locator file, named after the project id, into the temporary directory.
    TMPDIR: suiteDirectory,
    JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC',
    // Each concurrent invocation is a Node process, and the default allows 50.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  };
}
