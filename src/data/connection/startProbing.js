// Interval, timeout and the stale delay add up to less than 30 s. Each probe is one billed read.
const PROBE_INTERVAL_MS = 22000;
const PROBE_TIMEOUT_MS = 5000;
const FIRST_RETRY_DELAY_MS = 1000;

function isServerAnswering(documentReader) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), PROBE_TIMEOUT_MS);
    documentReader
      .probeServer()
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Detects a connection that is open but silent, which Firestore's listeners never report. A failed
 * probe restarts the network, which marks every listener stale until the server answers. The retry
 * delay doubles, so that a slow connection gets time to load between restarts.
 * Returns a function that stops probing.
 */
export function startProbing(documentReader) {
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let timer = setTimeout(runProbe, PROBE_INTERVAL_MS);

  async function runProbe() {
    const isAnswering = await isServerAnswering(documentReader);
    if (isStopped) return;
    if (isAnswering) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      timer = setTimeout(runProbe, PROBE_INTERVAL_MS);
    } else {
      timer = setTimeout(runProbe, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, PROBE_INTERVAL_MS / 2);
      await documentReader.restartNetwork();
    }
  }

  return function stopProbing() {
    isStopped = true;
    clearTimeout(timer);
  };
}
