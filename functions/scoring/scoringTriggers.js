import { info as logInfo } from 'firebase-functions/logger';

import { defineWriteTrigger, hasChangedFields } from '../common/defineTrigger.js';
import { HOOK_VALUE_FIELDS } from '../domain/hookValues.js';
import { refreshEntryCopies } from '../records/copiedFields.js';
import { recomputeIfClosed } from './recomputeEventClass.js';

const ENTRY_REFERENCE_FIELDS = ['competitorId', 'vehicleId'];
// Names are left out: a rename updates its results itself, once per class.
const ENTRY_RESULT_FIELDS = [...ENTRY_REFERENCE_FIELDS, 'hookOrder', 'exhibition', 'scratched'];

export const onHookWrite = defineWriteTrigger('hooks', async (before, after) => {
  if (!hasChangedFields(before, after, HOOK_VALUE_FIELDS)) return;

  const isClosed = await recomputeIfClosed(after ?? before);
  if (isClosed && after) {
    const { id: hookId, revision, operationId, recordedBy } = after;
    logInfo('Recomputed a closed class after a hook write.', {
      hookId,
      revision,
      operationId,
      recordedBy,
    });
  }
});

export const onEntryWrite = defineWriteTrigger('entries', async (before, after) => {
  if (after && hasChangedFields(before, after, ENTRY_REFERENCE_FIELDS)) {
    await refreshEntryCopies(after);
  }
  if (hasChangedFields(before, after, ENTRY_RESULT_FIELDS)) {
    await recomputeIfClosed(after ?? before);
  }
});
