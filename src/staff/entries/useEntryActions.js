import { getFullName } from '@domain/competitorNames';
import { useStaffName } from '@src/auth/useStaffName';
import { deleteRecord, transferOwnership } from '@src/data/callables';
import { getErrorMessage } from '@src/data/errorMessages';
import { writeEntryChanges } from '@src/data/writes/scoringEntries';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { showErrorToast, showSuccessToast } from '@src/ui/toast';

import { useServerAction } from '../form/useServerAction';
import { buildOrderChanges, buildVehicleFields, drawOrder, moveEntry } from './entryList';
import { useConfirmRepeats } from './useConfirmRepeats';

async function saveChanges(firebase, uid, changes) {
  const { outcome } = await writeEntryChanges(firebase, { uid, payload: { changes } });
  if (outcome !== 'applied') {
    const error = new Error(`The entry changes were refused with outcome=${outcome}.`);
    throw Object.assign(error, { details: { reason: outcome } });
  }
}

async function takeOverAndWrite(firebase, { takeOverRequest, write }) {
  if (takeOverRequest) await transferOwnership(firebase, takeOverRequest);
  await write(firebase);
}

/** The changes to an entry list. Each one first offers to take over a colleague's entries. */
export function useEntryActions({ event, pullClass, entries, pulledEntryIds, uid }) {
  const confirm = useConfirm();
  const confirmRepeats = useConfirmRepeats(entries);
  const getStaffName = useStaffName();
  const action = useServerAction(takeOverAndWrite);

  async function runWrite(changedEntries, write, successMessage) {
    const otherOwnerUid = changedEntries.find((entry) => entry.ownerUid !== uid)?.ownerUid;
    if (otherOwnerUid && !(await confirmTakeOver(otherOwnerUid))) return;
    const takeOverRequest = otherOwnerUid && {
      recordType: 'classEntries',
      eventId: event.id,
      classId: pullClass.id,
    };
    action.run(
      { takeOverRequest, write },
      {
        onSuccess: () => successMessage && showSuccessToast(successMessage),
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  function confirmTakeOver(ownerUid) {
    return confirm({
      title: `Take over these entries from ${getStaffName(ownerUid)}?`,
      message: `You can then edit all of ${pullClass.name}. They can take it back the same way.`,
      confirmTitle: 'Take over',
    });
  }

  function updateEntry(entry, fields) {
    return runWrite([entry], (firebase) =>
      saveChanges(firebase, uid, [{ entryId: entry.id, ...fields }]),
    );
  }

  function saveOrder(orderedEntries, successMessage) {
    const changes = buildOrderChanges(orderedEntries);
    return runWrite(entries, (firebase) => saveChanges(firebase, uid, changes), successMessage);
  }

  return {
    isPending: action.isPending,
    updateEntry,

    moveToIndex: (entry, index) => saveOrder(moveEntry(entries, entry, index)),

    changeDriver: (entry, driver) =>
      updateEntry(entry, { competitorId: driver.id, driverName: getFullName(driver) }),

    async changeVehicle(entry, vehicle) {
      if (vehicle.id === entry.vehicleId) return;
      if (await confirmRepeats([vehicle])) await updateEntry(entry, buildVehicleFields(vehicle));
    },

    async drawRunningOrder() {
      const isConfirmed = await confirm({
        title: 'Draw a random order?',
        message: 'It replaces the current order. Anyone who has already pulled stays at the top.',
        confirmTitle: 'Draw',
      });
      if (isConfirmed) await saveOrder(drawOrder(entries, pulledEntryIds), 'Order drawn');
    },

    async removeEntry(entry) {
      const isConfirmed = await confirm({
        title: `Remove ${entry.driverName}?`,
        message: `${entry.vehicleName} leaves the entry list. To keep it listed, scratch it instead.`,
        confirmTitle: 'Remove',
      });
      const request = { recordType: 'entry', recordId: entry.id };
      if (isConfirmed)
        await runWrite([entry], (firebase) => deleteRecord(firebase, request), 'Entry removed');
    },
  };
}
