import { StyleSheet } from 'react-native';

import { radii } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';

/** Undoes the last change, for as long as that is possible. `actions` is from useConsoleActions. */
export function UndoButton({ actions: { undoName, undoLastChange } }) {
  if (!undoName) return null;
  return (
    <Button
      title={`Undo ${undoName}`}
      icon="arrow-undo"
      variant="link"
      isCompact
      onPress={undoLastChange}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', borderRadius: radii.card },
});
