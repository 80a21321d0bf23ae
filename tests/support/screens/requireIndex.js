import indexConfig from '../../../firestore.indexes.json';

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** The composite index that `source` needs, or null. Equality filters alone need none. */
export function getRequiredIndex({ path, filters = {}, orderBy }) {
  if (!orderBy || Object.keys(filters).length === 0) return null;
  const [orderField, direction] = orderBy;
  return {
    collectionGroup: path.split('/').at(-1),
    queryScope: 'COLLECTION',
    fields: [
      ...Object.keys(filters).map((fieldPath) => ({ fieldPath, order: ORDERS.asc })),
      { fieldPath: orderField, order: ORDERS[direction] },
    ],
  };
}

/** Fails a query without its index, as production does and the emulator does not. */
export function requireIndex(source) {
  const requiredIndex = getRequiredIndex(source);
  if (requiredIndex) expect(indexConfig.indexes).toContainEqual(requiredIndex);
}
