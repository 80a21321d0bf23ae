/** The id of a hook document. It allows one hook per entry and attempt. */
export function getHookId(entryId, attempt) {
  return `${entryId}_${attempt}`;
}
