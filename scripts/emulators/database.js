import { readFileSync } from 'node:fs';

import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { adminFirestore } from './admin.js';
import { getEmulatorOrigin } from './settings.js';
import { areTriggersDisabled, runWithoutTriggers } from './triggers.js';

export const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt', 'recordedAt'];
const BATCH_SIZE = 500;
const HTTP_CONFLICT = 409;
const LOCK_TIMEOUT_CODES = [HTTP_CONFLICT, GrpcStatus.ABORTED];
const MAX_WRITE_ATTEMPTS = 10;
const PROJECT_PATH = `/emulator/v1/projects/${PROJECT_ID}`;

// Each entry or hook that is written or deleted fires a trigger. Beyond this count, waiting for
// those takes longer than turning the triggers off and on.
const MAX_TRIGGER_COUNT = 80;
const TRIGGER_COLLECTIONS = ['entries', 'hooks'];

async function sendRequest(emulatorName, method, path, body) {
  const response = await fetch(getEmulatorOrigin(emulatorName) + path, {
    method,
    body: JSON.stringify(body),
    headers: { Authorization: 'Bearer owner' },
  });
  const text = await response.text();
  if (!response.ok) {
    const error = new Error(`${method} ${path} failed with HTTP ${response.status}: ${text}`);
    throw Object.assign(error, { code: response.status });
  }
}

/** A trigger's transaction, left over from earlier writes, can hold locks for a few seconds. */
async function retryOnLockTimeout(write) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await write();
    } catch (error) {
      if (!LOCK_TIMEOUT_CODES.includes(error.code) || attempt === MAX_WRITE_ATTEMPTS) throw error;
    }
  }
}

function mapTimestampFields(data, convert) {
  const fields = TIMESTAMP_FIELDS.filter((field) => data[field]);
  return { ...data, ...Object.fromEntries(fields.map((field) => [field, convert(data[field])])) };
}

function isBulkWrite(documents) {
  const collections = Object.keys(documents).map((path) => path.split('/')[0]);
  return (
    collections.filter((name) => TRIGGER_COLLECTIONS.includes(name)).length > MAX_TRIGGER_COUNT
  );
}

async function isBulkDelete() {
  const snapshots = await Promise.all(
    TRIGGER_COLLECTIONS.map((name) => adminFirestore.collection(name).count().get()),
  );
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0) > MAX_TRIGGER_COUNT;
}

/** Replaces the emulator's security rules with `content`, by default those of firestore.rules. */
export async function loadRules(content = readFileSync('firestore.rules', 'utf8')) {
  const rules = { files: [{ content }] };
  await sendRequest('firestore', 'PUT', `${PROJECT_PATH}:securityRules`, { rules });
}

async function deleteAllDocuments() {
  if (!areTriggersDisabled()) {
    await sendRequest('firestore', 'DELETE', `${PROJECT_PATH}/databases/(default)/documents`);
    return;
  }
  // A reset also drops the registrations of disabled triggers, which would otherwise accumulate and
  // receive an event for every write. It drops rules that were edited since start-up too.
  await sendRequest('firestore', 'POST', '/reset');
  await loadRules();
}

async function commitDocuments(documents) {
  const entries = Object.entries(documents);
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = adminFirestore.batch();
    for (const [path, data] of entries.slice(start, start + BATCH_SIZE)) {
      const reference = adminFirestore.doc(path);
      if (data === null) batch.delete(reference);
      else batch.set(reference, mapTimestampFields(data, Timestamp.fromMillis));
    }
    await retryOnLockTimeout(() => batch.commit());
  }
}

/** Writes a `{ [path]: data }` map past the rules; `null` deletes. A bulk write fires no trigger. */
export async function writeDocuments(documents) {
  const commit = () => commitDocuments(documents);
  await (isBulkWrite(documents) ? runWithoutTriggers(commit) : commit());
}

/** Deletes every document and account, then writes `documents`. */
export async function resetDatabase(documents = {}) {
  async function replaceContents() {
    await sendRequest('auth', 'DELETE', `${PROJECT_PATH}/accounts`);
    await retryOnLockTimeout(deleteAllDocuments);
    await commitDocuments(documents);
  }
  const isBulk = isBulkWrite(documents) || (await isBulkDelete());
  await (isBulk ? runWithoutTriggers(replaceContents) : replaceContents());
}

function convertSnapshot(snapshot) {
  const fields = mapTimestampFields(snapshot.data(), (timestamp) => timestamp.toMillis());
  return { id: snapshot.id, ...fields };
}

/** `{ id, ...fields }` with timestamps in epoch milliseconds, or null if there is no document. */
export async function readDocument(path) {
  const snapshot = await adminFirestore.doc(path).get();
  return snapshot.exists ? convertSnapshot(snapshot) : null;
}

/** The documents of a collection whose fields equal `filters`, in id order. */
export async function readCollection(path, filters = {}) {
  let query = adminFirestore.collection(path);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
  return (await query.get()).docs.map(convertSnapshot);
}
