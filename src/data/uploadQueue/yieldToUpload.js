/**
 * Resolves in the next turn of the event loop. Firestore sends a transaction from a zero-delay timer,
 * so a render that starts any earlier holds the request back for as long as it runs.
 */
export function yieldToUpload() {
  return new Promise((resolve) => setTimeout(resolve));
}
