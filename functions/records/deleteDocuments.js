/** Deletes the documents of the collection at `path` that match `filters`. */
export async function deleteDocuments(transaction, path, filters = {}) {
  const documents = await transaction.getDocuments(path, filters, []);
  documents.forEach(({ id }) => transaction.delete(`${path}/${id}`));
}
