import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConfirmProvider } from './ConfirmProvider';

/**
 * Covers the screen while mounted, for a task that needs the keyboard and a long list. It hides
 * toasts and sheets. It has its own ConfirmProvider, so an open question closes with it.
 */
export function ModalScreen({ onRequestClose, children }) {
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
