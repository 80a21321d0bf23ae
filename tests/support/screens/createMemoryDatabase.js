import { isDocumentSource } from '@src/data/live/source';

import { requireIndex } from './requireIndex';

function splitPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}

function readSource(documents, source) {
  const readDocument = (path) => ({ id: splitPath(path).id, ...documents[path] });
  if (isDocumentSource(source)) return documents[source.path] ? readDocument(source.path) : null;

  const filters = Object.entries(source.filters ?? {});
  const [orderField, direction] = source.orderBy ?? ['id', 'asc'];
  const sign = direction === 'desc' ? -1 : 1;
  return Object.keys(documents)
    .filter((path) => documents[path] && splitPath(path).collectionPath === source.path)
    .map(readDocument)
    .filter((document) =>
      filters.every(([field, value]) => [value].flat().includes(document[field])),
    )
    .sort((a, b) => (a[orderField] > b[orderField] ? sign : -sign))
    .slice(0, source.limit);
}

/**
 * A `documentReader` over a `{ [path]: data }` map, for screen tests, which have no network.
 * `serverState` is 'answering', 'silent' (accepts listeners and never answers) or 'failing'.
 */
export function createMemoryDatabase(initialDocuments, initialServerState) {
  const documents = { ...initialDocuments };
  const subscriptions = new Set();
  let serverState = initialServerState;

  function sendSnapshot({ source, handlers }) {
    if (serverState === 'answering') handlers.onServerData(readSource(documents, source));
    if (serverState === 'failing') handlers.onError({ code: 'internal' });
  }

  return {
    subscribe(source, handlers) {
      requireIndex(source);
      const subscription = { source, handlers };
      subscriptions.add(subscription);
      queueMicrotask(() => subscriptions.has(subscription) && sendSnapshot(subscription));
      return () => subscriptions.delete(subscription);
    },

    probeServer() {
      return serverState === 'answering' ? Promise.resolve() : new Promise(() => {});
    },

    async restartNetwork() {
      subscriptions.forEach(({ handlers }) => handlers.onCacheSnapshot());
      subscriptions.forEach(sendSnapshot);
    },

    /** Replaces documents by path, and deletes those set to null. */
    writeDocuments(changes) {
      Object.assign(documents, changes);
      subscriptions.forEach(sendSnapshot);
    },

    setServerState(nextServerState) {
      serverState = nextServerState;
    },

    getSubscribedSources() {
      return [...subscriptions].map(({ source }) => source);
    },
  };
}
