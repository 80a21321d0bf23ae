import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { MAX_DQ_REASON_LENGTH } from '@domain/limits';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Sheet } from '@src/ui/Sheet';
import { TextField } from '@src/ui/TextField';

const COMMON_REASONS = [
  'Out of bounds',
  'Illegal hitch',
  'Overweight',
  'Lost weights',
  'Safety violation',
  'Jerked the sled',
];
const LIMIT_MESSAGE = `A reason holds ${MAX_DQ_REASON_LENGTH} characters. Anything longer is left off.`;

/** A common reason takes one tap. What is typed goes into the form at once, so closing keeps it. */
export function DqReasonSheet({ form, dispatch, onClose }) {
  const setReason = (dqReason) => dispatch({ type: 'setDqReason', dqReason });

  function chooseReason(reason) {
    setReason(reason);
    onClose();
  }

  return (
    <Sheet isOpen title="Why the DQ?" subtitle="Fans see the reason." onClose={onClose}>
      <View style={styles.reasons}>
        {COMMON_REASONS.map((reason) => (
          <Button
            key={reason}
            title={reason}
            variant="secondary"
            isCompact
            onPress={() => chooseReason(reason)}
            style={styles.reason}
          />
        ))}
      </View>
      <TextField
        label="Another reason"
        Input={BottomSheetTextInput}
        defaultValue={form.dqReason}
        onChangeText={setReason}
        onSubmitEditing={onClose}
        maxLength={MAX_DQ_REASON_LENGTH}
        hint={form.dqReason.length >= MAX_DQ_REASON_LENGTH ? LIMIT_MESSAGE : undefined}
        returnKeyType="done"
      />
      <Button title="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reason: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', minHeight: 56 },
});
