import { transferOwnership } from '@src/data/callables';
import { getErrorMessage } from '@src/data/errorMessages';
import { useStaffUsers } from '@src/data/staffUsers';
import { Button } from '@src/ui/Button';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { Notice } from '@src/ui/Notice';
import { showErrorToast } from '@src/ui/toast';

import { useServerAction } from './useServerAction';

/** Replaces Save on a colleague's record. The form unlocks when the listener reports the new owner. */
export function TakeOver({ recordType, record }) {
  const confirm = useConfirm();
  const transfer = useServerAction(transferOwnership);
  const ownerEmail = useStaffUsers().data?.find(({ id }) => id === record.ownerUid)?.email;

  async function takeOver() {
    const isConfirmed = await confirm({
      title: `Take over this ${recordType}?`,
      message: `You can then edit or delete it, and ${ownerEmail ?? 'your colleague'} can take it back the same way.`,
      confirmTitle: 'Take over',
    });
    if (!isConfirmed) return;
    transfer.run(
      { recordType, recordId: record.id },
      { onError: (error) => showErrorToast(getErrorMessage(error)) },
    );
  }

  return (
    <>
      <Notice
        tone="info"
        icon="lock-closed"
        message={`${ownerEmail ?? 'A colleague'} looks after this ${recordType}.`}
      />
      <Button title="Take over to edit" isBusy={transfer.isPending} onPress={takeOver} />
    </>
  );
}
