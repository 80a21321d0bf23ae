import { skipToken, useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useListenerPool } from '../DataProvider';
import { useConnection } from '../connection/useConnection';
import { INITIAL_STATE, getQueryKey } from './createSourceListener';

/**
 * @typedef {object} LiveQuery
 * @property {*} data A list, a document, null for a missing document, or undefined before any data.
 * @property {'loading' | 'ready' | 'offline' | 'error'} status 'ready' whenever there is data.
 * @property {boolean} isCurrent The server has confirmed the data, and the listener is connected.
 * @property {boolean} isStale There is data, and the server has been unreachable for a moment.
 * @property {number | null} receivedAt Epoch milliseconds of the last server snapshot.
 * @property {() => void} retry
 */

const STATUS_PRECEDENCE = ['error', 'offline', 'loading', 'ready'];

function getStatus(state, isOnline) {
  if (state.data !== undefined) return 'ready';
  if (state.errorCode) return 'error';
  return state.isUnreachable || (!isOnline && state.isRestored) ? 'offline' : 'loading';
}

function selectStates(results) {
  return results.map((result) => result.data ?? INITIAL_STATE);
}

/** Merges the status of several queries, for a screen that needs all of them. */
export function combineQueries(...queries) {
  const statuses = queries.map((query) => query.status);
  return {
    status: STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'ready',
    isCurrent: queries.every((query) => query.isCurrent),
    isStale: queries.some((query) => query.isStale),
    receivedAt: Math.max(0, ...queries.map((query) => query.receivedAt ?? 0)) || null,
    retry: queries[0]?.retry,
  };
}

/**
 * Subscribes to several sources. `data` has one item per source.
 * `isPinned` exempts their saved copies from eviction.
 *
 * @returns {LiveQuery}
 */
export function useLiveQueries(sources, { isPinned = false } = {}) {
  const listenerPool = useListenerPool();
  const { isOnline } = useConnection();
  const states = useQueries({
    queries: sources.map((source) => ({ queryKey: getQueryKey(source), queryFn: skipToken })),
    combine: selectStates,
  });

  // Callers build their sources on each render, so the effect depends on their value.
  const serializedSources = JSON.stringify(sources);
  useEffect(() => {
    const releases = JSON.parse(serializedSources).map((source) =>
      listenerPool.retain(source, { isPinned }),
    );
    return () => releases.forEach((release) => release());
  }, [listenerPool, serializedSources, isPinned]);

  return useMemo(() => {
    const queries = states.map((state) => ({
      status: getStatus(state, isOnline),
      isCurrent: state.isCurrent && isOnline,
      isStale: state.data !== undefined && (state.isUnreachable || !isOnline),
      receivedAt: state.receivedAt,
    }));
    return {
      ...combineQueries(...queries),
      data: states.map((state) => state.data),
      retry: listenerPool.reconnect,
    };
  }, [states, isOnline, listenerPool]);
}

/**
 * Subscribes to one source. A falsy source subscribes to nothing and is 'ready' with undefined data,
 * so that a query can depend on another one's result. `compare` sorts a list, and must be stable
 * between renders.
 *
 * @returns {LiveQuery}
 */
export function useLiveQuery(source, { isPinned, compare } = {}) {
  const query = useLiveQueries(source ? [source] : [], { isPinned });
  const [unsortedData] = query.data;
  const data = useMemo(
    () => (unsortedData && compare ? [...unsortedData].sort(compare) : unsortedData),
    [unsortedData, compare],
  );
  return useMemo(() => ({ ...query, data }), [query, data]);
}
