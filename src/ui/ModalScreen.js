import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConfirmProvider } from './ConfirmProvider';

/**
 * Covers the screen while mounted, for a task that needs the keyboard and a long list. iOS presents
 * a dialog only from the topmost modal, so this one has its own ConfirmProvider. It hides toasts.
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
