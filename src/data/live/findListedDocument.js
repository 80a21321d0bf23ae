/** A document from any list of `collectionPath` that is in memory, or undefined. It costs no read. */
export function findListedDocument(queryClient, collectionPath, id) {
  return queryClient
    .getQueriesData({ queryKey: ['documents'] })
    .filter(([[, sourceKey]]) => JSON.parse(sourceKey).path === collectionPath)
    .flatMap(([, state]) => state?.data ?? [])
    .find((document) => document.id === id);
}
