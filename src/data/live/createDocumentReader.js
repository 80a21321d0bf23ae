import {
  Timestamp,
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { isDocumentSource } from './source';

// No listener may cover this path: getDocFromServer answers from an active listener's cache.
const PROBE_PATH = 'standings/connection-probe';

function createReference(firestore, source) {
  if (isDocumentSource(source)) return doc(firestore, source.path);
  const filters = Object.entries(source.filters ?? {});
  const constraints = filters.map(([field, value]) =>
    where(field, Array.isArray(value) ? 'in' : '==', value),
  );
  if (source.orderBy) constraints.push(orderBy(...source.orderBy));
  if (source.limit) constraints.push(limit(source.limit));
  return query(collection(firestore, source.path), ...constraints);
}

/** Converts a document to JSON values, so that it survives the saved copy unchanged. */
function convertDocument(snapshot) {
  const document = { id: snapshot.id };
  for (const [field, value] of Object.entries(snapshot.data())) {
    document[field] = value instanceof Timestamp ? value.toMillis() : value;
  }
  return document;
}

function convertSnapshot(source, snapshot) {
  if (!isDocumentSource(source)) return snapshot.docs.map(convertDocument);
  return snapshot.exists() ? convertDocument(snapshot) : null;
}

/** The `documentReader` service: every Firestore listener of the app goes through it. */
export function createDocumentReader(firestore) {
  return {
    /** A cache snapshot may be empty or partial, so its contents are never passed on. */
    subscribe(source, { onServerData, onCacheSnapshot, onError }) {
      return onSnapshot(
        createReference(firestore, source),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) onCacheSnapshot();
          else onServerData(convertSnapshot(source, snapshot));
        },
        onError,
      );
    },

    probeServer() {
      return getDocFromServer(doc(firestore, PROBE_PATH));
    },

    /** Reopens the listeners' stream at once. The SDK's own backoff takes up to 40 s. */
    async restartNetwork() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
