import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_HOST, PORTS } from '../../../scripts/emulators/settings.js';

const PROXIED_EMULATORS = ['auth', 'firestore', 'functions'];
const HEALTHY_STATE = { isCut: false, isStalled: false, delayMs: 0, dropPattern: null };
const COMMIT_REQUEST = /^POST \S+documents:commit/;

/**
 * A TCP proxy in front of the emulators, with one port for each in `ports`. Its methods apply to
 * open connections and to new ones, until `restore`.
 */
export async function startProxy() {
  let state = HEALTHY_STATE;
  const connections = new Set();
  const stalledActions = [];

  function forwardAction(action) {
    if (state.isStalled) stalledActions.push(action);
    else if (state.delayMs > 0) setTimeout(action, state.delayMs);
    else action();
  }

  function acceptConnection(client, upstreamPort) {
    if (state.isCut) {
      client.destroy();
      return;
    }
    const upstream = net.connect({ host: LOOPBACK_HOST, port: upstreamPort, noDelay: true });
    const connection = { isDroppingResponses: false, destroy };
    connections.add(connection);

    function destroy() {
      connections.delete(connection);
      client.destroy();
      upstream.destroy();
    }

    client.on('data', (chunk) => {
      if (state.dropPattern?.test(chunk.toString('latin1'))) connection.isDroppingResponses = true;
      forwardAction(() => upstream.write(chunk));
    });
    upstream.on('data', (chunk) => {
      if (!connection.isDroppingResponses) forwardAction(() => client.write(chunk));
    });
    upstream.on('end', () => forwardAction(() => client.end()));
    upstream.on('error', destroy);
    client.on('error', destroy);
    client.on('close', destroy);
  }

  const servers = [];
  const ports = {};
  for (const name of PROXIED_EMULATORS) {
    const server = net.createServer({ noDelay: true }, (client) =>
      acceptConnection(client, PORTS[name]),
    );
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    servers.push(server);
    ports[name] = server.address().port;
  }

  /** Closes every connection and refuses new ones. */
  function cut() {
    state = { ...state, isCut: true };
    connections.forEach((connection) => connection.destroy());
  }

  return {
    ports,
    cut,

    /** Keeps connections open but holds back all data: a silent connection. */
    stall() {
      state = { ...state, isStalled: true };
    },

    /** Adds latency in each direction. */
    delay(delayMs) {
      state = { ...state, delayMs };
    },

    /** Delivers each request whose first line matches, but never its response. */
    dropResponses(dropPattern = COMMIT_REQUEST) {
      state = { ...state, dropPattern };
    },

    /** Delivers stalled data late, and closes the connections that lost a response. */
    restore() {
      state = HEALTHY_STATE;
      stalledActions.splice(0).forEach((action) => action());
      connections.forEach((connection) => connection.isDroppingResponses && connection.destroy());
    },

    close() {
      cut();
      servers.forEach((server) => server.close());
    },
  };
}
