export function addDerivedDocuments(documents) {
  return documents;
}
