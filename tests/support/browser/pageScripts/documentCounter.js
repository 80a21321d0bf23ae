// Runs in the page before the app does. Records the path of each document that arrives on
// Firestore's listen stream, which carries listeners and getDoc calls but not transactions.
(() => {
  const DOCUMENT_CHANGE =
    /"documentChange":\s*{\s*"document":\s*{\s*"name":\s*"[^"]*?\/documents\/([^"]+)"/g;
  const MAX_MATCH_LENGTH = 1000;
  const originalFetch = globalThis.fetch.bind(globalThis);
  globalThis.receivedDocumentPaths = [];

  function createRecordingStream() {
    const decoder = new TextDecoder();
    let unmatchedText = '';
    return new TransformStream({
      transform(chunk, controller) {
        const text = unmatchedText + decoder.decode(chunk, { stream: true });
        let endIndex = 0;
        for (const match of text.matchAll(DOCUMENT_CHANGE)) {
          // A substring would keep the whole chunk in memory and distort heap measurements.
          globalThis.receivedDocumentPaths.push(structuredClone(match[1]));
          endIndex = match.index + match[0].length;
        }
        unmatchedText = text.slice(endIndex).slice(-MAX_MATCH_LENGTH);
        controller.enqueue(chunk);
      },
    });
  }

  globalThis.fetch = async (...args) => {
    const response = await originalFetch(...args);
    if (!response.url.includes('Firestore/Listen') || !response.body) return response;
    return new Response(response.body.pipeThrough(createRecordingStream()), response);
  };
})();
