/**
 * The stored queue is `{ version, operations }` under one key per account. A phone can hold hooks
 * across an app update, so a new version must add a migration from every earlier one here.
 */
const STORED_VERSION = 1;

function getStorageKey(uid) {
  return `uploadQueue:${uid}`;
}

function createStorageError(code, message, cause) {
  return Object.assign(new Error(message, { cause }), { code });
}

function parseOperations(text) {
  const { version, operations } = JSON.parse(text);
  if (version !== STORED_VERSION || !Array.isArray(operations)) {
    throw new Error(
      `Expected version=${STORED_VERSION} and an operations array, got version=${version}.`,
    );
  }
  return operations;
}

/** Rejects with code 'upload-queue/unreadable'. The caller must not write after that. */
export async function readOperations(storage, uid) {
  try {
    const text = await storage.getItem(getStorageKey(uid));
    return text === null ? [] : parseOperations(text);
  } catch (error) {
    throw createStorageError(
      'upload-queue/unreadable',
      'Cannot read the stored upload queue.',
      error,
    );
  }
}

/** Rejects with code 'upload-queue/not-stored'. */
export async function writeOperations(storage, uid, operations) {
  try {
    await storage.setItem(
      getStorageKey(uid),
      JSON.stringify({ version: STORED_VERSION, operations }),
    );
  } catch (error) {
    const message = `Cannot store the upload queue of operationCount=${operations.length}.`;
    throw createStorageError('upload-queue/not-stored', message, error);
  }
}
