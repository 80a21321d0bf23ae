import { ERROR_REASONS, RefusalError } from '../domain/errorReasons.js';

/** `caller.role` is null unless the token's claim and the staffUsers document both grant one. */
export function requireRole(caller, requiredRole) {
  if (caller.role === null) {
    throw new RefusalError(ERROR_REASONS.notStaff, `User ${caller.uid} has no role.`);
  }
  if (requiredRole === 'scorekeeper' && caller.role !== 'scorekeeper') {
    throw new RefusalError(
      ERROR_REASONS.notScorekeeper,
      `User ${caller.uid} has role ${caller.role}, expected scorekeeper.`,
    );
  }
}

export async function getRequiredDocument(reader, path) {
  const document = await reader.getDocument(path);
  if (!document) throw new RefusalError(ERROR_REASONS.recordNotFound, `${path} does not exist.`);
  return document;
}

export async function getOwnedDocument(reader, path, caller) {
  const document = await getRequiredDocument(reader, path);
  if (document.ownerUid !== caller.uid) {
    throw new RefusalError(ERROR_REASONS.notOwner, `User ${caller.uid} does not own ${path}.`);
  }
  return document;
}

/** Refuses with `reason` if the collection at `path` has a document that matches `filters`. */
export async function requireNoDocuments(reader, path, filters, reason) {
  if (await reader.hasDocuments(path, filters)) {
    throw new RefusalError(reason, `${path} has documents that match ${JSON.stringify(filters)}.`);
  }
}
