import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { LOOPBACK_HOST, PORTS, getEmulatorOrigin } from '../../../scripts/emulators/settings.js';
import { EXPO_ENVIRONMENT } from '../../../scripts/expoEnvironment.js';
import { runCommand } from '../../../scripts/runCommand.js';

const OUTPUT_DIRECTORY = path.resolve('build/web');

export const PREVIEW_ORIGIN = new URL(process.env.PREVIEW_URL ?? getEmulatorOrigin('preview'))
  .origin;

/** A static file: a page on it has the app's origin and storage, and does not run the app. */
export const STATIC_PATH = '/logos/coulee-seed-co.svg';

/**
 * Exports the dev entry for the web and serves it at `PREVIEW_ORIGIN`, unless PREVIEW_URL names a
 * server that is already running. Resolves with `{ stop }`.
 */
export async function ensurePreview() {
  if (process.env.PREVIEW_URL) return { stop: () => {} };

  const exitCode = await runCommand(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: 'dev', env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' } },
  );
  if (exitCode !== 0) throw new Error(`The web export failed with exit code ${exitCode}`);

  const config = {
    public: OUTPUT_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => serveHandler(request, response, config));
  await once(server.listen(PORTS.preview, LOOPBACK_HOST), 'listening');
  return {
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
