import { realpathSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getEmulatorPorts } from '../../dev/emulatorConfig.js';

const MAX_PORT_OFFSET = 20000;

function readPortOffset() {
  const text = process.env.DRAWBAR_PORT_OFFSET ?? '0';
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT_OFFSET) {
    throw new Error(
      `DRAWBAR_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}: "${text}"`,
    );
  }
  return Number(text);
}

export const LOOPBACK_HOST = '127.0.0.1';
export const PORT_OFFSET = readPortOffset();
export const PORTS = getEmulatorPorts(PORT_OFFSET);

/** Holds the suite's config, logs and sockets. */
export const SUITE_DIRECTORY = path.join(realpathSync(os.tmpdir()), `drawbar-${PORT_OFFSET}`);

/** The origin of one emulator, by its key in `PORTS`. */
export function getEmulatorOrigin(name) {
  return `http://${LOOPBACK_HOST}:${PORTS[name]}`;
}
