import { z } from 'zod';

const KEY_PREFIX = 'savedCopy:';
// A new version drops the records of the previous one, which the server can always resend.
const VERSION_PREFIX = `${KEY_PREFIX}v1:`;
const INDEX_KEY = `${VERSION_PREFIX}index`;

// Android's AsyncStorage holds 6 MB, and the upload queue must always find room in it.
const MAX_TOTAL_BYTES = 2_500_000;
const MAX_RECORD_BYTES = 950_000;
const PIN_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

const documentSchema = z.looseObject({ id: z.string() });
const recordSchema = z.object({
  receivedAt: z.number(),
  data: z.union([z.array(documentSchema), documentSchema, z.null()]),
});
const indexSchema = z.record(
  z.string(),
  z.object({ byteCount: z.number(), savedAt: z.number(), pinnedUntil: z.number() }),
);

/** Returns null for a missing, unreadable or malformed value. */
async function readValue(storage, storageKey, schema) {
  try {
    return schema.parse(JSON.parse(await storage.getItem(storageKey)));
  } catch {
    return null;
  }
}

/** Reads the index and removes the records that it does not account for. */
async function openIndex(storage) {
  const index = (await readValue(storage, INDEX_KEY, indexSchema)) ?? {};
  const unlistedKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && key !== INDEX_KEY && !(key in index),
  );
  if (unlistedKeys.length > 0) await storage.multiRemove(unlistedKeys);
  return index;
}

/** The keys that exceed the budget, when pinned records are kept first and then the newest. */
function findEvictedKeys(index, nowMs) {
  const isPinned = (key) => Number(index[key].pinnedUntil > nowMs);
  const keysByPriority = Object.keys(index).sort(
    (a, b) => isPinned(b) - isPinned(a) || index[b].savedAt - index[a].savedAt,
  );
  let totalBytes = 0;
  return keysByPriority.filter((key) => {
    if (index[key].byteCount > MAX_RECORD_BYTES) return true;
    totalBytes += index[key].byteCount;
    return totalBytes > MAX_TOTAL_BYTES;
  });
}

/** The last server snapshot of each source, kept in `storage` within a fixed budget. */
export function createSavedCopy(storage) {
  let index;
  let lastWrite = Promise.resolve();

  async function writeRecord(storageKey, record, isPinned) {
    index ??= await openIndex(storage);
    const nowMs = Date.now();
    const text = JSON.stringify(record);
    index[storageKey] = {
      byteCount: new TextEncoder().encode(text).length,
      savedAt: nowMs,
      pinnedUntil: isPinned ? nowMs + PIN_DURATION_MS : (index[storageKey]?.pinnedUntil ?? 0),
    };

    const evictedKeys = findEvictedKeys(index, nowMs);
    evictedKeys.forEach((key) => delete index[key]);
    if (evictedKeys.length > 0) await storage.multiRemove(evictedKeys);
    await storage.setItem(INDEX_KEY, JSON.stringify(index));
    if (storageKey in index) await storage.setItem(storageKey, text);
  }

  return {
    /** Resolves to `{ data, receivedAt }`, or to null without a usable record. */
    load(sourceKey) {
      return readValue(storage, VERSION_PREFIX + sourceKey, recordSchema);
    },

    /** Writes run one at a time, because each one updates the index. */
    save(sourceKey, record, { isPinned }) {
      const write = () => writeRecord(VERSION_PREFIX + sourceKey, record, isPinned);
      lastWrite = lastWrite.then(write, write);
      return lastWrite;
    },
  };
}
