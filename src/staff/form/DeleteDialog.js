import { useState } from 'react';

import { matchesConfirmationName } from '@domain/confirmationName';
import { ERROR_REASONS } from '@domain/errorReasons';
import { deleteRecord } from '@src/data/callables';
import { getErrorMessage } from '@src/data/errorMessages';
import { Button } from '@src/ui/Button';
import { Dialog } from '@src/ui/Dialog';
import { ErrorNotice } from '@src/ui/Notice';
import { TextField } from '@src/ui/TextField';

import { useServerAction } from './useServerAction';

const CONFIRMATION_REASONS = [
  ERROR_REASONS.confirmationRequired,
  ERROR_REASONS.confirmationMismatch,
];

/** A retry after a lost response finds the record gone, which is what was asked for. */
async function ensureDeleted(firebase, request) {
  try {
    await deleteRecord(firebase, request);
  } catch (error) {
    if (error.details?.reason !== ERROR_REASONS.recordNotFound) throw error;
  }
}

function RefusalDialog({ name, error, alternative, onClose }) {
  const isOffered = alternative?.reasons.includes(error.details.reason);
  const message = getErrorMessage(error);

  function acceptAlternative() {
    onClose();
    alternative.onPress();
  }

  return (
    <Dialog
      title={`${name} can’t be deleted`}
      message={isOffered ? `${message} ${alternative.message}` : message}
      onClose={onClose}
    >
      {isOffered && <Button title={alternative.title} onPress={acceptAlternative} />}
      <Button title={isOffered ? 'Cancel' : 'OK'} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

/**
 * Confirms a deletion and shows the server's answer. The record's `name` must be typed if
 * `isNameRequired` or the server asks for it. `alternative` (`{ reasons, title, message, onPress }`)
 * is offered when the server refuses with one of its `reasons`.
 */
export function DeleteDialog({
  recordType,
  recordId,
  name,
  message,
  isNameRequired,
  alternative,
  onDeleted,
  onClose,
}) {
  const deletion = useServerAction(ensureDeleted);
  const [hasServerAskedForName, setHasServerAskedForName] = useState(false);
  const [typedName, setTypedName] = useState('');
  const hasNameField = isNameRequired || hasServerAskedForName;
  const reason = deletion.error?.details?.reason;

  function handleError(error) {
    if (CONFIRMATION_REASONS.includes(error.details?.reason)) setHasServerAskedForName(true);
  }

  function sendDeletion() {
    const confirmationName = hasNameField ? typedName.trim() : null;
    deletion.run(
      { recordType, recordId, confirmationName },
      { onSuccess: onDeleted, onError: handleError },
    );
  }

  function closeUnlessPending() {
    if (!deletion.isPending) onClose();
  }

  if (reason && !CONFIRMATION_REASONS.includes(reason)) {
    return (
      <RefusalDialog
        name={name}
        error={deletion.error}
        alternative={alternative}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={`Delete ${name}?`}
      message={`${message} This can’t be undone.`}
      onClose={closeUnlessPending}
    >
      {deletion.error && <ErrorNotice message={getErrorMessage(deletion.error)} />}
      {hasNameField && (
        <TextField
          label={`Type the ${recordType}’s name to confirm`}
          value={typedName}
          autoCorrect={false}
          onChangeText={setTypedName}
        />
      )}
      <Button
        title="Delete"
        isBusy={deletion.isPending}
        disabled={hasNameField && !matchesConfirmationName(typedName, name)}
        onPress={sendDeletion}
      />
      <Button title="Cancel" variant="secondary" disabled={deletion.isPending} onPress={onClose} />
    </Dialog>
  );
}
