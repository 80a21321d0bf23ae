import { StyleSheet } from 'react-native';

import { capitalizeText } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { showSuccessToast } from '@src/ui/toast';
import { useDisclosure } from '@src/ui/useDisclosure';

import { DeleteDialog } from './DeleteDialog';
import { useRecordFormContext } from './RecordFormContext';

/** The last control of a stored record's form. It takes the wording props of DeleteDialog. */
export function DeleteButton(props) {
  const { recordType, recordId, isReadOnly, finish } = useRecordFormContext();
  const dialog = useDisclosure();

  function closeForm() {
    dialog.close();
    showSuccessToast(`${capitalizeText(recordType)} deleted`);
    finish();
  }

  return (
    <>
      {!isReadOnly && (
        <Button
          title={`Delete ${recordType}`}
          icon="trash-outline"
          variant="danger"
          onPress={dialog.open}
          style={styles.button}
        />
      )}
      {dialog.isOpen && (
        <DeleteDialog
          recordType={recordType}
          recordId={recordId}
          onDeleted={closeForm}
          onClose={dialog.close}
          {...props}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
